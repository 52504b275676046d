import { RuleError } from '../errors';
import {
  assertInRange,
  DISTANCE_METRES_RANGE,
  MAX_ROD_COUNT,
  TIMER_MINUTES_RANGE,
} from '../limits';
import type { RodPlan } from '../records';
import { convertDistance } from '../units';

export function assertRodCount(rodCount: number): void {
  if (rodCount < 1 || rodCount > MAX_ROD_COUNT) {
    throw new RuleError(
      'rodCountOutOfRange',
      `rodCount must be between 1 and ${MAX_ROD_COUNT}, received ${rodCount}`,
    );
  }
}

export function assertValidRod(rod: RodPlan, otherRods: readonly RodPlan[]): void {
  assertInRange('timerMinutes', rod.timerMinutes, TIMER_MINUTES_RANGE);
  assertInRange('distance in metres', convertDistance(rod, 'm'), DISTANCE_METRES_RANGE);
  if (otherRods.some(({ colour }) => colour === rod.colour)) {
    throw new RuleError('rodColourTaken', `colour ${rod.colour} belongs to another rod`);
  }
}
