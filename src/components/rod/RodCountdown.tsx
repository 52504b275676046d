import type { ReactElement } from 'react';
import { colors } from '../../constants/theme';
import type { Rod } from '../../domain/records';
import {
  getOverdueSeconds,
  getTimerStatus,
  resolveTimer,
  type TimerStatus,
} from '../../domain/session/timer';
import { useClockValue } from '../../hooks/common/useClockValue';
import { useTimerStatus } from '../../hooks/session/useTimerStatus';
import { formatClock } from '../../i18n/formats/formatClock';
import { AppText } from '../common/AppText';

interface RodCountdownProps {
  rod: Rod;
  variant: 'countdown' | 'heading';
}

export function RodCountdown({ rod, variant }: RodCountdownProps): ReactElement {
  const status = useTimerStatus(rod);
  const text = useClockValue((now) => formatCountdown(rod, now));
  return (
    <AppText
      role="timer"
      variant={variant}
      color={getColor(rod, status)}
      numberOfLines={1}
      adjustsFontSizeToFit
      isTabular
    >
      {text}
    </AppText>
  );
}

function formatCountdown(rod: Rod, now: number): string {
  return getTimerStatus(rod, now) === 'expired'
    ? `+${formatClock(getOverdueSeconds(rod, now))}`
    : formatClock(resolveTimer(rod, now).remainingSec);
}

function getColor(rod: Rod, status: TimerStatus): string {
  if (status === 'expired') return rod.colour;
  return status === 'running' ? colors.textPrimary : colors.textSecondary;
}
