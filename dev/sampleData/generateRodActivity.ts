import assert from 'node:assert/strict';
import type { Bite, BiteOutcome, Cast, Marker, Rod } from '../../src/domain/records';
import { STOPPED_TIMER } from '../../src/domain/session/timer';
import { pickRodSetup } from '../../src/domain/setup/rodSetup';
import { HOUR_MS, MINUTE_MS } from '../../src/domain/time';
import type { FishingStyle, Tactic } from './fishingStyles';
import type { Schedule } from './generateSchedule';
import { getLocalHour } from './localTime';
import type { Random } from './random';

const SIMULATION_STEP_MS = 7 * MINUTE_MS;
const OVERNIGHT_TIMER_MINUTES = [90, 120, 120, 180];
/** The chance, at each recast, that a rod with no bite so far gets another setup. */
const TACTIC_CHANGE_PROBABILITY = 0.06;
const LANDED_PROBABILITY = 0.78;

interface RodConditions {
  slotIndex: number;
  marker: Marker;
  schedule: Schedule;
  style: FishingStyle;
  biteRateFactor: number;
}

interface RodActivity {
  rod: Rod;
  casts: Cast[];
  bites: Bite[];
}

type ClosedCast = Cast & { endedAt: number };

/** Fish feed most at dawn, then at dusk, and least in the middle of the day. */
function getHourFactor(localHour: number): number {
  const dawnPeak = 2.6 * Math.exp(-((localHour - 6) ** 2) / 3);
  const duskPeak = 1.8 * Math.exp(-((localHour - 20) ** 2) / 4);
  return 0.45 + dawnPeak + duskPeak;
}

function generateOutcome(random: Random): BiteOutcome {
  return random.getBoolean(LANDED_PROBABILITY) ? 'landed' : random.pickItem(['lost', 'missed']);
}

/** Returns the first bite during `cast`, or null without one. */
function generateBite(cast: ClosedCast, bitesPerHour: number, random: Random): Bite | null {
  const { id: castId, sessionId, rodId, utcOffsetMinutes } = cast;
  const bitesPerStep = (bitesPerHour * SIMULATION_STEP_MS) / HOUR_MS;

  for (let at = cast.startedAt + SIMULATION_STEP_MS; at < cast.endedAt; at += SIMULATION_STEP_MS) {
    if (random.getBoolean(bitesPerStep * getHourFactor(getLocalHour(at, utcOffsetMinutes)))) {
      const outcome = generateOutcome(random);
      return { id: random.createId(), sessionId, rodId, castId, at, utcOffsetMinutes, outcome };
    }
  }
  return null;
}

/** Returns a cast that lasts until a few minutes after its timer expires, or the session ends. */
function generateCast(rod: Rod, startedAt: number, schedule: Schedule, random: Random): ClosedCast {
  const recastAt = startedAt + (rod.timerMinutes + random.getInteger(0, 6)) * MINUTE_MS;
  return {
    ...pickRodSetup(rod),
    id: random.createId(),
    sessionId: rod.sessionId,
    rodId: rod.id,
    startedAt,
    endedAt: Math.min(recastAt, schedule.endedAt),
    utcOffsetMinutes: schedule.utcOffsetMinutes,
  };
}

function generateStoppedRod(conditions: RodConditions, tactic: Tactic, random: Random): Rod {
  const { slotIndex, marker, schedule, style } = conditions;
  const nameAndColour = style.rods[slotIndex];
  assert(nameAndColour, `style.rods has no rod for slotIndex ${slotIndex}`);

  return {
    ...nameAndColour,
    ...tactic.setup,
    ...STOPPED_TIMER,
    id: random.createId(),
    sessionId: marker.sessionId,
    slotIndex,
    markerId: marker.id,
    distance: marker.distance,
    distanceUnit: marker.distanceUnit,
    timerMinutes: random.pickItem(
      schedule.overnight ? OVERNIGHT_TIMER_MINUTES : style.dayTimerMinutes,
    ),
    timerChangedAt: schedule.endedAt,
  };
}

/** Simulates one rod for a whole session. It is recast after each bite and each timer expiry. */
export function generateRodActivity(conditions: RodConditions, random: Random): RodActivity {
  const { schedule, style, biteRateFactor } = conditions;
  const casts: Cast[] = [];
  const bites: Bite[] = [];
  let tactic = random.pickItem(style.tactics);
  let rod = generateStoppedRod(conditions, tactic, random);
  let nextCastAt = schedule.startedAt;

  while (nextCastAt < schedule.endedAt) {
    if (bites.length === 0 && random.getBoolean(TACTIC_CHANGE_PROBABILITY)) {
      tactic = random.pickItem(style.tactics);
      rod = { ...rod, ...tactic.setup };
    }
    const cast = generateCast(rod, nextCastAt, schedule, random);
    const bite = generateBite(cast, tactic.bitesPerHour * biteRateFactor, random);

    if (bite === null) {
      casts.push(cast);
      nextCastAt = cast.endedAt;
    } else {
      casts.push({ ...cast, endedAt: Math.min(bite.at + MINUTE_MS, cast.endedAt) });
      bites.push(bite);
      nextCastAt = bite.at + random.getInteger(4, 18) * MINUTE_MS;
    }
  }
  return { rod, casts, bites };
}
