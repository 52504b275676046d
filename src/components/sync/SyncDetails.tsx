import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useClockValue } from '../../hooks/common/useClockValue';
import { useFormatter } from '../../hooks/common/useFormatter';
import type { UploadBacklog } from '../../lib/sync/syncStatus';
import { AppText } from '../common/AppText';

interface SyncDetailsProps {
  lastSyncedAt: number | null;
  backlog: UploadBacklog;
}

export function SyncDetails({ lastSyncedAt, backlog }: SyncDetailsProps): ReactElement {
  const { t } = useTranslation();
  const { formatAge, formatNumber } = useFormatter();
  const lastSyncedText = useClockValue((now) =>
    lastSyncedAt === null ? t('sync.neverSynced') : formatAge(lastSyncedAt, now),
  );
  const details = [
    { label: t('sync.lastSynced'), value: lastSyncedText },
    { label: t('sync.pendingChanges'), value: formatNumber(backlog.pendingRecordCount) },
    { label: t('sync.pendingPhotos'), value: formatNumber(backlog.pendingPhotoCount) },
  ];

  return (
    <View style={styles.details}>
      {details.map(({ label, value }) => (
        <View key={label} accessible style={styles.row}>
          <AppText variant="caption">{label}</AppText>
          <AppText variant="captionStrong">{value}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.sm, paddingBottom: spacing.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
