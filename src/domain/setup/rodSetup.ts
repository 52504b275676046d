import type { RodPlan, RodSetup } from '../records';

/** Copies the setup fields of a rod, a plan or a cast. */
export function pickRodSetup(source: RodSetup): RodSetup {
  const { timerMinutes, distance, distanceUnit, rig, hookBait, stickMix, groundbait } = source;
  return { timerMinutes, distance, distanceUnit, rig, hookBait, stickMix, groundbait };
}

/** Copies the fields of a rod that do not belong to its session. */
export function pickRodPlan(source: RodPlan): RodPlan {
  const { name, colour, markerId } = source;
  return { ...pickRodSetup(source), name, colour, markerId };
}
