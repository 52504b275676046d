import type { DateRange } from '../dateRange';
import type { Catch, FishingType, RodSetup } from '../records';
import type { SetupSample } from '../setup/setupRanking';

/** A null `spotId` or `fishingType` matches every session. */
export interface AnalyticsFilter {
  range: DateRange;
  spotId: string | null;
  fishingType: FishingType | null;
}

export interface Totals {
  sessionCount: number;
  catchCount: number;
  totalWeightKg: number;
  biteCount: number;
  lostCount: number;
}

export interface BiteSample {
  biteCount: number;
  rodHours: number;
}

export type SetupTotals = SetupSample & Pick<RodSetup, 'rig' | 'hookBait' | 'stickMix'>;

/** The number of bites that came `minutes` after their cast, rounded up to at least 1. */
export interface BiteDelay {
  minutes: number;
  biteCount: number;
}

export interface SpeciesTotals {
  species: string;
  catchCount: number;
  totalWeightKg: number;
  bestWeightKg: number;
}

export interface SpotRating {
  spotId: string;
  spotName: string;
  /** Null for the rating of a whole spot. */
  sector: string | null;
  averageRating: number;
  ratingCount: number;
}

export type PersonalBest = Pick<
  Catch,
  'id' | 'species' | 'weightKg' | 'at' | 'utcOffsetMinutes'
> & {
  photoId: string | null;
};

export interface AnalyticsReport {
  filter: AnalyticsFilter;
  totals: Totals;
  /** Indexed by the local hour of the day, 0 to 23. */
  hours: BiteSample[];
  /** Every setup that was in the water, in the order of `rankSetups`. */
  setups: SetupTotals[];
  /** Shortest first. */
  biteDelays: BiteDelay[];
  /** Most caught first. */
  species: SpeciesTotals[];
  topSpots: SpotRating[];
  topSectors: SpotRating[];
  /** Heaviest first. These cover the whole log, whatever `filter` is. */
  personalBests: PersonalBest[];
}

/** The length of each "top" list. */
export const TOP_COUNT = 5;
