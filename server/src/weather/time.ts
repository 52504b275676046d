export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;

export function floorTime(time: number, unitMs: number): number {
  return Math.floor(time / unitMs) * unitMs;
}

/** Returns times one hour apart, from `startTime` inclusive to `endTime` exclusive. */
export function listHourTimes(startTime: number, endTime: number): number[] {
  const hourCount = Math.ceil((endTime - startTime) / HOUR_MS);
  return Array.from({ length: hourCount }, (_, index) => startTime + index * HOUR_MS);
}
