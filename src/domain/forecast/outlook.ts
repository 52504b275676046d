import type { DaySummary } from './daySummaries';
import type { SpotTime } from './forecast';
import { isGoodHour, listRemainingHours } from './scoredHours';

export type Outlook =
  | { type: 'goodUntil' | 'goodLater' | 'goodTomorrow'; time: SpotTime }
  | { type: 'goodAllDay' | 'noGoodHours' };

/** Returns when the current Good hours end or the next ones start. `days` starts with today. */
export function getOutlook([today, tomorrow]: readonly DaySummary[], now: number): Outlook {
  const remainingHours = listRemainingHours(today?.hours ?? [], now);
  const nextGoodHour = remainingHours.find(isGoodHour);
  if (nextGoodHour === undefined) {
    const time = tomorrow?.hours.find(isGoodHour);
    return time ? { type: 'goodTomorrow', time } : { type: 'noGoodHours' };
  }
  if (nextGoodHour.at > now) return { type: 'goodLater', time: nextGoodHour };

  const time = remainingHours.find((hour) => !isGoodHour(hour));
  return time ? { type: 'goodUntil', time } : { type: 'goodAllDay' };
}
