import { applyOpacity, colors } from '../../constants/theme';
import type { Activity } from '../../domain/forecast/activityScore';
import { getHourScore, type ScoredHour } from '../../domain/forecast/scoredHours';

const BAR_COLORS = { Low: colors.low, Fair: colors.fair, Good: colors.good };
const PAST_BAR_OPACITY = 0.35;

export function getActivityTextColor(activity: Activity | null): string {
  return activity?.label === 'Good' ? colors.good : colors.textSecondary;
}

/** Returns the bars of an `HourBarChart`, with the hours that have ended dimmed. */
export function createActivityBars(
  hours: readonly ScoredHour[],
  now: number,
): { value: number; color: string }[] {
  return hours.map((hour) => {
    const color = hour.activity ? BAR_COLORS[hour.activity.label] : colors.fieldBorder;
    return {
      value: getHourScore(hour),
      color: hour.end.at > now ? color : applyOpacity(color, PAST_BAR_OPACITY),
    };
  });
}
