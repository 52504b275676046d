import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../../constants/theme';
import { useLogMutation } from '../../hooks/log/useLogMutation';
import { useConnectionState } from '../../hooks/sync/useSync';
import { requestFullSync } from '../../lib/sync/requestSync';
import { getSyncStatus, type SyncStatus, type UploadBacklog } from '../../lib/sync/syncStatus';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { Icon } from '../common/Icon';
import { SYNC_STATUS_ICONS } from './statusIcons';
import { SyncDetails } from './SyncDetails';

const ICON_COLORS: Partial<Record<SyncStatus, string>> = {
  upToDate: colors.good,
  rejected: colors.error,
};

export function SyncStatusCard({ backlog }: { backlog: UploadBacklog }): ReactElement {
  const { t } = useTranslation();
  const connection = useConnectionState();
  const syncMutation = useLogMutation(requestFullSync);
  const status = getSyncStatus(connection, backlog);

  return (
    <Card>
      <View accessible role="status" style={styles.summary}>
        <Icon
          name={SYNC_STATUS_ICONS[status]}
          size={sizes.iconLarge}
          color={ICON_COLORS[status] ?? colors.accent}
        />
        <View style={styles.text}>
          <AppText variant="bodyStrong">{t(`sync.status.${status}.title`)}</AppText>
          <AppText variant="caption">{t(`sync.status.${status}.message`)}</AppText>
        </View>
      </View>
      <Divider />
      <SyncDetails lastSyncedAt={connection.lastSyncedAt} backlog={backlog} />
      {status === 'signInRequired' ? (
        <Button
          label={t('sync.signIn')}
          isCompact
          onPress={() => router.navigate('/settings/sign-in')}
        />
      ) : (
        <Button
          label={t('sync.syncNow')}
          variant="tinted"
          isCompact
          isBusy={connection.isRunning}
          isDisabled={!connection.isOnline}
          onPress={() => syncMutation.mutate()}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The minimum height keeps the button still when a message of another length appears.
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: sizes.row },
  text: { flex: 1 },
});
