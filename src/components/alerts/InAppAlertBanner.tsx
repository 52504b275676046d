import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import { useInAppAlert } from '../../hooks/alerts/useInAppAlert';
import { useAnnouncement } from '../../hooks/common/useAnnouncement';
import { useDoubleTapFilter } from '../../hooks/common/useDoubleTapFilter';
import { useLogMutation } from '../../hooks/log/useLogMutation';
import { applyRodCommand } from '../../lib/session/applyRodCommand';
import { TopOverlay } from '../app/TopOverlay';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';

/** Replaces the system's notification while that is not permitted. */
export function InAppAlertBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { alert, dismissAlert } = useInAppAlert();
  const commandMutation = useLogMutation(applyRodCommand);
  const isDoubleTap = useDoubleTapFilter();
  useAnnouncement(alert?.title);
  function recastRod(rodId: string): void {
    // The second tap would press the banner of the next expired rod.
    if (!isDoubleTap('recast')) commandMutation.mutate({ type: 'recast', rodId });
  }

  if (alert === undefined) return null;

  return (
    <TopOverlay>
      <Card style={styles.banner}>
        <AppPressable style={styles.text} onPress={() => router.navigate('/session/live')}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {alert.title}
          </AppText>
          <AppText variant="caption" numberOfLines={1}>
            {alert.body}
          </AppText>
        </AppPressable>
        <Button
          label={t('alerts.recast')}
          isCompact
          isBusy={commandMutation.isPending}
          onPress={() => recastRod(alert.rodId)}
        />
        <IconButton icon="close" label={t('alerts.dismiss')} onPress={dismissAlert} />
      </Card>
    </TopOverlay>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    borderColor: colors.accent,
    backgroundColor: colors.raised,
  },
  text: { flex: 1, paddingVertical: spacing.xs, paddingLeft: spacing.md },
});
