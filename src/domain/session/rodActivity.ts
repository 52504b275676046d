import { sum } from 'd3-array';
import { hasEditedFields } from '../editedFields';
import type { Bite, Catch, Rod, RodSetup } from '../records';
import { pickRodSetup } from '../setup/rodSetup';
import type { CountedCast, SessionDetail } from './sessionDetail';

export interface RodActivity {
  rod: Rod;
  casts: CountedCast[];
  bites: Bite[];
  catches: Catch[];
}

export interface TimeSpan {
  startAt: number;
  endAt: number;
}

interface CastGroup {
  setup: RodSetup;
  casts: CountedCast[];
}

export function listRodActivities({ rods, casts, bites, catches }: SessionDetail): RodActivity[] {
  return rods.map((rod) => ({
    rod,
    casts: casts.filter(({ rodId }) => rodId === rod.id),
    bites: bites.filter(({ rodId }) => rodId === rod.id),
    catches: catches.filter(({ rodId }) => rodId === rod.id),
  }));
}

export function sumCastDurations(casts: readonly CountedCast[]): number {
  return sum(casts, ({ startedAt, countedUntil }) => countedUntil - startedAt);
}

/** Returns the periods that one rod was in the water, ignoring gaps of up to `maxGapMs`. */
export function mergeCastSpans(casts: readonly CountedCast[], maxGapMs: number): TimeSpan[] {
  const spans: TimeSpan[] = [];
  for (const { startedAt, countedUntil } of casts) {
    const lastSpan = spans.at(-1);
    if (lastSpan && startedAt - lastSpan.endAt <= maxGapMs) {
      lastSpan.endAt = Math.max(lastSpan.endAt, countedUntil);
    } else {
      spans.push({ startAt: startedAt, endAt: countedUntil });
    }
  }
  return spans;
}

/** Starts a new group at each change of one rod's setup. */
export function groupCastsBySetup(casts: readonly CountedCast[]): CastGroup[] {
  const groups: CastGroup[] = [];
  for (const cast of casts) {
    const setup = pickRodSetup(cast);
    const lastGroup = groups.at(-1);
    if (lastGroup && !hasEditedFields(lastGroup.setup, setup)) lastGroup.casts.push(cast);
    else groups.push({ setup, casts: [cast] });
  }
  return groups;
}
