import type { SpotSummary } from '../spotSummary';

/**
 * Returns the nearest spot, or without a position the last fished one, or else the newest.
 * `spots` must be in the order of `summarizeSpots`.
 */
export function findDefaultForecastSpot(spots: readonly SpotSummary[]): SpotSummary | undefined {
  return spots.find((spot) => spot.metresAway !== null || spot.lastFishedAt !== null) ?? spots[0];
}
