import type { SpotWithLastVisit, WithDistance } from '../spots/spotSummary';

/**
 * Returns the nearest spot, or without a position the last fished one, or else the newest.
 * `spots` must be in the order of `summarizeSpots`.
 */
export function findDefaultForecastSpot<T extends WithDistance<SpotWithLastVisit>>(
  spots: readonly T[],
): T | undefined {
  return spots.find((spot) => spot.metresAway !== null || spot.lastFishedAt !== null) ?? spots[0];
}
