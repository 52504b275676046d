import { sort } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import type { Distance, DistanceUnit, MarkerPlan, RodPlan, SetupPlan } from '../../domain/records';
import { convertDistance } from '../../domain/units';

export const PLOT_HEIGHT = 144;
export const LABEL_HEIGHT = 16;

const TICK_COUNT = 4;

/** Keeps every tick a whole number when all distances are short. */
const MIN_AXIS_MAXIMUM = 4;

/** Every `y` and `labelTop` is in points from the top of the plot. */
interface DistanceChartLayout {
  ticks: { value: number; y: number }[];
  rodBars: { rod: RodPlan; y: number }[];
  /** In the order of `sortMarkers`. `labelTop` is null where no room is left for a label. */
  markerLines: { marker: MarkerPlan; y: number; labelTop: number | null }[];
}

/** Sorts farthest first, which is top to bottom on the chart. */
export function sortMarkers(markers: readonly MarkerPlan[]): MarkerPlan[] {
  return sort(markers, (marker) => -convertDistance(marker, 'm'));
}

export function calculateChartLayout(
  { rods, markers }: SetupPlan,
  unit: DistanceUnit,
): DistanceChartLayout {
  const distances = [...rods, ...markers].map((item) => convertDistance(item, unit));
  const scale = scaleLinear([0, Math.max(MIN_AXIS_MAXIMUM, ...distances)], [PLOT_HEIGHT, 0]).nice(
    TICK_COUNT,
  );
  const getY = (distance: Distance): number => scale(convertDistance(distance, unit));

  // A label sits below its line, or below the previous label if that is lower.
  let previousLabelBottom = 0;
  const markerLines = sortMarkers(markers).map((marker) => {
    const y = getY(marker);
    const labelTop = Math.max(y, previousLabelBottom);
    previousLabelBottom = labelTop + LABEL_HEIGHT;
    return { marker, y, labelTop: labelTop <= PLOT_HEIGHT ? labelTop : null };
  });

  return {
    ticks: scale.ticks(TICK_COUNT).map((value) => ({ value, y: scale(value) })),
    rodBars: rods.map((rod) => ({ rod, y: getY(rod) })),
    markerLines,
  };
}
