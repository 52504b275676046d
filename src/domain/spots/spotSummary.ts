import type { Coordinates, Spot } from '../records';
import { getMetresBetween } from './coordinates';

export type SpotWithLastVisit = Spot & { lastFishedAt: number | null };

export type SpotWithTotals = SpotWithLastVisit & {
  sessionCount: number;
  /** Null when no session has a rating. */
  averageRating: number | null;
};

/** `metresAway` is null while the device's position is unknown. */
export type WithDistance<T> = T & { metresAway: number | null };

export type SpotSummary = WithDistance<SpotWithTotals>;

export type RatingBand = 'low' | 'fair' | 'good';

/** Sorts nearest first, and without a `position`, most recently fished or created first. */
export function summarizeSpots<T extends SpotWithLastVisit>(
  spots: T[],
  position: Coordinates | null,
): WithDistance<T>[] {
  return spots
    .map((spot) => ({ ...spot, metresAway: position && getMetresBetween(position, spot) }))
    .sort(
      (first, second) =>
        (first.metresAway ?? 0) - (second.metresAway ?? 0) ||
        (second.lastFishedAt ?? second.createdAt) - (first.lastFishedAt ?? first.createdAt),
    );
}

/** Sorts best first and unrated last. Ties go to more sessions. */
export function sortByRating<T extends Pick<SpotWithTotals, 'averageRating' | 'sessionCount'>>(
  items: readonly T[],
): T[] {
  return [...items].sort(
    (first, second) =>
      (second.averageRating ?? 0) - (first.averageRating ?? 0) ||
      second.sessionCount - first.sessionCount,
  );
}

/** Compares the rating as displayed, to one decimal, so that every "4.0" has one colour. */
export function getRatingBand(averageRating: number): RatingBand {
  const displayedRating = Math.round(averageRating * 10) / 10;
  if (displayedRating >= 4) return 'good';
  return displayedRating >= 2.5 ? 'fair' : 'low';
}
