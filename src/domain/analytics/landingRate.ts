import type { BiteOutcome } from '../records';
import type { Totals } from './report';

export interface LandingSummary {
  biteCount: number;
  outcomeCounts: Record<BiteOutcome, number>;
  landingRate: number;
}

/**
 * Returns null if there was no bite. After conflicting edits on two devices a catch can lack its
 * bite, so each catch counts as one landed bite and the rate never exceeds 1.
 */
export function summarizeLanding({
  biteCount: recordedBiteCount,
  catchCount,
  lostCount,
}: Pick<Totals, 'biteCount' | 'catchCount' | 'lostCount'>): LandingSummary | null {
  const biteCount = Math.max(recordedBiteCount, catchCount + lostCount);
  if (biteCount === 0) return null;
  return {
    biteCount,
    outcomeCounts: {
      landed: catchCount,
      lost: lostCount,
      missed: biteCount - catchCount - lostCount,
    },
    landingRate: catchCount / biteCount,
  };
}
