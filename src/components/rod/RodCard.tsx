import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { applyOpacity, colors, spacing } from '../../constants/theme';
import type { CardCommandType } from '../../hooks/session/useRodControls';
import { useTimerStatus } from '../../hooks/session/useTimerStatus';
import { PART_SEPARATOR } from '../../i18n/formats/joinParts';
import type { LiveRod } from '../../lib/session/liveSessions';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { RodActionButtons } from './RodActionButtons';
import { RodCardHeader } from './RodCardHeader';
import { RodCountdown } from './RodCountdown';
import { RodProgress } from './RodProgress';
import { TimerButtons } from './TimerButtons';

interface RodCardProps {
  rod: LiveRod;
  onCommand: (type: CardCommandType) => void;
  onCatch: () => void;
  onEdit: () => void;
}

const EXPIRED_TINT_OPACITY = 0.11;

export function RodCard({ rod, onCommand, onCatch, onEdit }: RodCardProps): ReactElement {
  const { t } = useTranslation();
  const status = useTimerStatus(rod);
  const isExpired = status === 'expired';
  const statusColor = isExpired || status === 'running' ? rod.colour : colors.textSecondary;
  const expiredStyle = {
    borderColor: rod.colour,
    backgroundColor: applyOpacity(rod.colour, EXPIRED_TINT_OPACITY),
  };

  return (
    <Card role="group" aria-label={rod.name} style={[styles.card, isExpired && expiredStyle]}>
      <RodCardHeader rod={rod} onPress={onEdit} />
      <View style={styles.timerRow}>
        <View style={styles.time}>
          <RodCountdown rod={rod} variant="countdown" />
          <AppText variant="caption" numberOfLines={1} adjustsFontSizeToFit>
            <AppText variant="captionStrong" color={statusColor}>
              {t(`live.status.${status}`)}
            </AppText>
            {PART_SEPARATOR}
            {t('common.biteCount', { count: rod.biteCount })}
          </AppText>
        </View>
        <TimerButtons rod={rod} status={status} onCommand={onCommand} />
      </View>
      <RodProgress rod={rod} />
      <RodActionButtons rod={rod} isExpired={isExpired} onCommand={onCommand} onCatch={onCatch} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md, paddingTop: 0 },
  timerRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  time: { flex: 1, pointerEvents: 'none' },
});
