import type { SessionDetail } from '../../domain/session/sessionDetail';
import type { Formatter } from '../formatter';

export interface Stat {
  value: string;
  label: string;
}

const COUNT_LABEL_KEYS = {
  sessions: 'analytics.totals.sessions',
  fish: 'sessionDetail.totals.fish',
  bites: 'sessionDetail.totals.bites',
  casts: 'sessionDetail.totals.casts',
} as const;

export function formatCountStat(
  name: keyof typeof COUNT_LABEL_KEYS,
  count: number,
  { t, formatNumber }: Formatter,
): Stat {
  return { value: formatNumber(count), label: t(COUNT_LABEL_KEYS[name], { count }) };
}

export function formatDurationStat(
  { session, loadedAt }: SessionDetail,
  { t, formatDuration }: Formatter,
): Stat {
  return {
    value: formatDuration((session.endedAt ?? loadedAt) - session.startedAt),
    label: t('sessionDetail.totals.duration'),
  };
}
