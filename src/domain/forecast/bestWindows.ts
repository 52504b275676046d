import { greatest, range, sum } from 'd3-array';
import type { SpotTime } from './forecast';
import { findBestHour, getHourScore, isGoodHour, type ScoredHour } from './scoredHours';

const MAX_WINDOW_HOURS = 5;
const SHORTENED_WINDOW_HOURS = 3;

export interface BestWindow {
  start: SpotTime;
  end: SpotTime;
  peakHour: ScoredHour;
}

/** Returns each run of Good hours. A run of more than 5 gives its best 3, the earliest on a tie. */
export function findBestWindows(hours: readonly ScoredHour[]): BestWindow[] {
  return listGoodRuns(hours)
    .map(shortenLongRun)
    .flatMap((run) => createWindow(run) ?? []);
}

function listGoodRuns(hours: readonly ScoredHour[]): ScoredHour[][] {
  const runs: ScoredHour[][] = [];
  for (const hour of hours.filter(isGoodHour)) {
    const lastRun = runs.at(-1);
    if (lastRun?.at(-1)?.end.at === hour.at) lastRun.push(hour);
    else runs.push([hour]);
  }
  return runs;
}

function shortenLongRun(run: ScoredHour[]): ScoredHour[] {
  if (run.length <= MAX_WINDOW_HOURS) return run;
  const candidates = range(run.length - SHORTENED_WINDOW_HOURS + 1).map((startIndex) =>
    run.slice(startIndex, startIndex + SHORTENED_WINDOW_HOURS),
  );
  return greatest(candidates, (candidate) => sum(candidate, getHourScore)) ?? run;
}

function createWindow(run: readonly ScoredHour[]): BestWindow | undefined {
  const start = run.at(0);
  const end = run.at(-1)?.end;
  const peakHour = findBestHour(run);
  return start && end && peakHour && { start, end, peakHour };
}
