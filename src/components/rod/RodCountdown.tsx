import type { ReactElement } from 'react';
import { colors } from '../../constants/theme';
import type { Rod } from '../../domain/records';
import {
  getOverdueSeconds,
  getTimerStatus,
  resolveTimer,
  type TimerStatus,
} from '../../domain/session/timer';
import { SECOND_MS } from '../../domain/time';
import { useClockValue } from '../../hooks/common/useClockValue';
import { useFormatter } from '../../hooks/common/useFormatter';
import { useTimerStatus } from '../../hooks/session/useTimerStatus';
import { formatClock } from '../../i18n/formats/formatClock';
import type { Formatter } from '../../i18n/formatter';
import { AppText } from '../common/AppText';

interface RodCountdownProps {
  rod: Rod;
  variant: 'countdown' | 'heading';
}

/** A clock with a sign and two digits of hours does not fit a card on a small phone. */
const OVERDUE_CLOCK_LIMIT_SECONDS = 10 * 3600;

export function RodCountdown({ rod, variant }: RodCountdownProps): ReactElement {
  const status = useTimerStatus(rod);
  const formatter = useFormatter();
  const text = useClockValue((now) => formatCountdown(rod, now, formatter));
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

function formatCountdown(rod: Rod, now: number, { formatDuration }: Formatter): string {
  if (getTimerStatus(rod, now) !== 'expired')
    return formatClock(resolveTimer(rod, now).remainingSec);
  const seconds = getOverdueSeconds(rod, now);
  return `+${seconds < OVERDUE_CLOCK_LIMIT_SECONDS ? formatClock(seconds) : formatDuration(seconds * SECOND_MS)}`;
}

function getColor(rod: Rod, status: TimerStatus): string {
  if (status === 'expired') return rod.colour;
  return status === 'running' ? colors.textPrimary : colors.textSecondary;
}
