import { max } from 'd3-array';
import { colors } from '../../constants/theme';
import {
  calculateBiteMetric,
  findBestHours,
  type BiteMetric,
} from '../../domain/analytics/bestHours';
import type { BiteSample } from '../../domain/analytics/report';
import { isSmallSample } from '../../domain/setup/setupRanking';

/**
 * Highlights the best hours. The rate of a small sample is faint and is capped at the highest
 * other rate, so that one bite in five minutes cannot flatten the chart.
 */
export function createBiteHourBars(
  hours: readonly BiteSample[],
  metric: BiteMetric,
): { value: number; color: string }[] {
  const bestHours = findBestHours(hours, metric)?.hourIndexes ?? [];
  const bars = hours.map((sample, hour) => {
    const isBest = bestHours.includes(hour);
    const isFaint = !isBest && metric === 'rate' && isSmallSample(sample.rodHours);
    return { value: calculateBiteMetric(sample, metric), isBest, isFaint };
  });
  const maxValue = max(bars, ({ value, isFaint }) => (isFaint ? undefined : value)) ?? Infinity;
  return bars.map(({ value, isBest, isFaint }) =>
    isFaint
      ? { value: Math.min(value, maxValue), color: colors.border }
      : { value, color: isBest ? colors.accent : colors.chartBar },
  );
}
