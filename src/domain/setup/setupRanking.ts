/** The evidence behind a catch rate. */
export interface SetupSample {
  catchCount: number;
  rodHours: number;
  lastUsedAt: number;
}

const SMALL_SAMPLE_ROD_HOURS = 3;

/** Returns 0 when `rodHours` is 0. */
export function calculateRatePerRodHour(count: number, rodHours: number): number {
  return rodHours === 0 ? 0 : count / rodHours;
}

export function getCatchRate({
  catchCount,
  rodHours,
}: Pick<SetupSample, 'catchCount' | 'rodHours'>): number {
  return calculateRatePerRodHour(catchCount, rodHours);
}

export function isSmallSample(rodHours: number): boolean {
  return rodHours < SMALL_SAMPLE_ROD_HOURS;
}

/** Sorts by catches per rod-hour. Ties go to more rod-hours, then to the most recent use. */
export function rankSetups<T extends SetupSample>(samples: readonly T[]): T[] {
  return [...samples].sort(
    (first, second) =>
      getCatchRate(second) - getCatchRate(first) ||
      second.rodHours - first.rodHours ||
      second.lastUsedAt - first.lastUsedAt,
  );
}
