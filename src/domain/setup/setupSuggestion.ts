import { groups, median, sort, sum } from 'd3-array';
import { DISTANCE_METRES_RANGE, MAX_ROD_COUNT } from '../limits';
import type { Distance, DistanceUnit, RodSetup } from '../records';
import { createGroupingKey } from '../text';
import { HOUR_MS } from '../time';
import { convertDistance } from '../units';
import { rankSetups, type SetupSample } from './setupRanking';

export const SUGGESTION_RADIUS_METRES = 500;
const MIN_SESSION_COUNT = 2;

/** A suggested distance is rounded to tenths of a metre or to quarter wraps. */
const STEPS_PER_UNIT: Record<DistanceUnit, number> = { m: 10, wraps: 4 };

/** The totals of the casts that one rod made with one exact setup in one session. */
export interface SetupUsage extends RodSetup {
  sessionId: string;
  slotIndex: number;
  rodName: string;
  durationMs: number;
  catchCount: number;
  lastUsedAt: number;
}

export interface SlotSuggestion extends SetupSample {
  setup: RodSetup;
  rodName: string;
  sessionCount: number;
}

export interface SetupSuggestion {
  /** In slot order. */
  slots: SlotSuggestion[];
  bestSlot: SlotSuggestion;
}

interface UsageGroup extends SetupSample {
  usages: SetupUsage[];
  latestUsage: SetupUsage;
}

/** Proposes the top rig, bait and stick mix of each rod slot. Null with fewer than 2 sessions. */
export function suggestSetup(usages: readonly SetupUsage[]): SetupSuggestion | null {
  if (groupBySession(usages).length < MIN_SESSION_COUNT) return null;

  const usagesBySlot = groups(usages, (usage) => usage.slotIndex);
  const slots = sort(usagesBySlot, ([slotIndex]) => slotIndex)
    .slice(0, MAX_ROD_COUNT)
    .map(([, slotUsages]) => suggestSlot(slotUsages));
  return { slots, bestSlot: getTopRanked(slots) };
}

function suggestSlot(slotUsages: readonly SetupUsage[]): SlotSuggestion {
  const { usages, latestUsage, ...sample } = getTopRanked(groupUsages(slotUsages, createSetupKey));
  const sessions = groupBySession(usages);
  const timerMinutes = calculateSessionMedian(sessions, (usage) => usage.timerMinutes);
  const distanceMetres = calculateSessionMedian(sessions, (usage) => convertDistance(usage, 'm'));
  const { groundbait } = findMostUsed(usages, (usage) => createGroupingKey(usage.groundbait));
  const { rig, hookBait, stickMix, rodName, distanceUnit } = latestUsage;

  return {
    ...sample,
    rodName,
    sessionCount: sessions.length,
    setup: {
      rig,
      hookBait,
      stickMix,
      groundbait,
      timerMinutes: Math.round(timerMinutes),
      ...roundDistance(distanceMetres, distanceUnit),
    },
  };
}

/** Each session contributes one value: the one that it used for the most rod-hours. */
function calculateSessionMedian(
  sessions: readonly SetupUsage[][],
  getValue: (usage: SetupUsage) => number,
): number {
  return median(sessions, (usages) => getValue(findMostUsed(usages, getValue))) ?? 0;
}

/** Returns the latest usage of the key that has the most rod-hours. */
function findMostUsed(
  usages: readonly SetupUsage[],
  getKey: (usage: SetupUsage) => string | number,
): SetupUsage {
  const groupsWithoutCatches = groupUsages(usages, getKey).map((group) => ({
    ...group,
    catchCount: 0,
  }));
  return getTopRanked(groupsWithoutCatches).latestUsage;
}

function groupUsages(
  usages: readonly SetupUsage[],
  getKey: (usage: SetupUsage) => string | number,
): UsageGroup[] {
  return groups(usages, getKey).map(([, members]) => {
    const latestUsage = members.reduce((latest, usage) =>
      usage.lastUsedAt > latest.lastUsedAt ? usage : latest,
    );
    return {
      usages: members,
      latestUsage,
      catchCount: sum(members, (usage) => usage.catchCount),
      rodHours: sumRodHours(members),
      lastUsedAt: latestUsage.lastUsedAt,
    };
  });
}

/** Adds whole milliseconds, so that floating-point error cannot break a tie. */
function sumRodHours(usages: readonly SetupUsage[]): number {
  return sum(usages, (usage) => usage.durationMs) / HOUR_MS;
}

function groupBySession(usages: readonly SetupUsage[]): SetupUsage[][] {
  return groups(usages, (usage) => usage.sessionId).map(([, sessionUsages]) => sessionUsages);
}

function createSetupKey({ rig, hookBait, stickMix }: RodSetup): string {
  return [rig, hookBait, stickMix].map(createGroupingKey).join('\n');
}

function getTopRanked<Sample extends SetupSample>(samples: readonly Sample[]): Sample {
  const [topSample] = rankSetups(samples);
  if (topSample === undefined) throw new RangeError('samples must not be empty');
  return topSample;
}

function roundDistance(metres: number, distanceUnit: DistanceUnit): Distance {
  const stepsPerUnit = STEPS_PER_UNIT[distanceUnit];
  const countSteps = (distance: number): number =>
    convertDistance({ distance, distanceUnit: 'm' }, distanceUnit) * stepsPerUnit;
  const maxStepCount = Math.floor(countSteps(DISTANCE_METRES_RANGE.max));
  const stepCount = Math.min(Math.round(countSteps(metres)), maxStepCount);
  return { distance: stepCount / stepsPerUnit, distanceUnit };
}
