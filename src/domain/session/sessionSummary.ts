import type { Session } from '../records';

export type SessionSummary = Pick<
  Session,
  'id' | 'sector' | 'title' | 'rating' | 'startedAt' | 'endedAt' | 'utcOffsetMinutes'
> & {
  /** Null while a first sync has delivered the session but not yet its spot. */
  spotName: string | null;
  biteCount: number;
  catchCount: number;
  totalWeightKg: number;
  bestWeightKg: number | null;
  /** The first photo of the heaviest catch that has one. */
  coverPhotoId: string | null;
};
