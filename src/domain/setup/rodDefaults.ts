import { ROD_COLOURS } from '../../constants/rodColours';
import { MAX_ROD_COUNT } from '../limits';
import type { DistanceUnit, FishingType, RodPlan, RodSetup } from '../records';
import { pickRodSetup } from './rodSetup';

export interface RodDefaults {
  fishingType: FishingType;
  distanceUnit: DistanceUnit;
  /** Returns the translated name of a rod that the angler has not named. The first is number 1. */
  formatRodName: (rodNumber: number) => string;
}

const DEFAULT_TIMER_MINUTES: Record<FishingType, number> = {
  carp: 60,
  feeder: 10,
  match: 5,
  predator: 30,
  float: 15,
  other: 30,
};

const DEFAULT_DISTANCE: Record<DistanceUnit, number> = { m: 40, wraps: 10 };

/** Returns a valid plan for one more rod. It copies the setup of the last rod. */
export function createRodPlan(otherRods: readonly RodPlan[], defaults: RodDefaults): RodPlan {
  const lastRod = otherRods.at(-1);
  return {
    ...(lastRod ? pickRodSetup(lastRod) : createBlankSetup(defaults)),
    name: findUnusedName(otherRods, defaults),
    colour: findUnusedColour(otherRods),
    markerId: null,
  };
}

function createBlankSetup({ fishingType, distanceUnit }: RodDefaults): RodSetup {
  return {
    timerMinutes: DEFAULT_TIMER_MINUTES[fishingType],
    distance: DEFAULT_DISTANCE[distanceUnit],
    distanceUnit,
    rig: '',
    hookBait: '',
    stickMix: null,
    groundbait: null,
  };
}

/**
 * Makes a past session's rods valid for a new one. Two offline devices that each add a rod can
 * leave a session with a repeated colour, or with more than `MAX_ROD_COUNT` rods.
 */
export function normalizeRodPlans(rods: readonly RodPlan[]): RodPlan[] {
  const validRods: RodPlan[] = [];
  for (const rod of rods.slice(0, MAX_ROD_COUNT)) {
    const isColourUsed = validRods.some(({ colour }) => colour === rod.colour);
    validRods.push(isColourUsed ? { ...rod, colour: findUnusedColour(validRods) } : rod);
  }
  return validRods;
}

function findUnusedName(otherRods: readonly RodPlan[], { formatRodName }: RodDefaults): string {
  const usedNames = new Set(otherRods.map((rod) => rod.name));
  let rodNumber = otherRods.length + 1;
  while (usedNames.has(formatRodName(rodNumber))) rodNumber += 1;
  return formatRodName(rodNumber);
}

function findUnusedColour(otherRods: readonly RodPlan[]): string {
  const usedColours = new Set(otherRods.map((rod) => rod.colour));
  return Object.values(ROD_COLOURS).find((colour) => !usedColours.has(colour)) ?? ROD_COLOURS.white;
}
