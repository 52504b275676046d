import { randomUUID } from 'node:crypto';
import { ROD_COLOURS } from '../src/constants/rodColours';
import { getRecord } from '../src/db/records';
import type { CatchInput } from '../src/domain/catches/catchForm';
import type { Session } from '../src/domain/records';
import { DAY_MS, HOUR_MS } from '../src/domain/time';
import type { AccountContext } from '../src/lib/account/accountContext';
import { addBite, type BiteInput } from '../src/lib/catches/biteChanges';
import { createCatch } from '../src/lib/catches/catchChanges';
import { buildCast, buildRod, buildSession, buildSpot, NOW } from './builders';
import { insertRecords } from './logFixtures';

/** Friday 9 October 2026, at 06:00, 11:00 and 16:00 UTC. */
export const SESSION_START = NOW - DAY_MS;
export const RECAST_TIME = SESSION_START + 5 * HOUR_MS;
export const SESSION_END = SESSION_START + 10 * HOUR_MS;

/** Inserts an ended session. "Left" changes bait at `RECAST_TIME`, when "Right" is first cast. */
export async function insertEndedSession(
  context: AccountContext,
  overrides: Partial<Session> = {},
) {
  const spot = buildSpot({ sectors: ['Peg 4', 'Dam wall'] });
  const times = { startedAt: SESSION_START, endedAt: SESSION_END };
  const session = buildSession({ ...times, spotId: spot.id, ...overrides });
  const sessionId = session.id;
  const leftRod = buildRod({ sessionId, hookBait: 'Tiger nut' });
  const rightRod = buildRod({ sessionId, name: 'Right', slotIndex: 1, colour: ROD_COLOURS.blue });
  const afterRecast = { sessionId, startedAt: RECAST_TIME, endedAt: SESSION_END };
  const firstCast = buildCast({ ...times, sessionId, rodId: leftRod.id, endedAt: RECAST_TIME });
  const secondCast = buildCast({ ...afterRecast, rodId: leftRod.id, hookBait: 'Tiger nut' });
  const rightCast = buildCast({ ...afterRecast, rodId: rightRod.id });

  await insertRecords(context, {
    spot: [spot],
    session: [session],
    rod: [leftRod, rightRod],
    cast: [firstCast, secondCast, rightCast],
  });
  return { session, leftRod, rightRod, firstCast, secondCast, rightCast };
}

/** By default, a 10 kg common carp an hour after `SESSION_START`. */
export function buildCatchInput(overrides: Partial<CatchInput> & { rodId: string }): CatchInput {
  return {
    species: 'common_carp',
    weightKg: 10,
    lengthCm: null,
    note: null,
    at: SESSION_START + HOUR_MS,
    biteId: null,
    photoIds: [],
    ...overrides,
  };
}

export async function insertCatch(
  context: AccountContext,
  overrides: Parameters<typeof buildCatchInput>[0],
) {
  const catchId = randomUUID();
  const input = buildCatchInput(overrides);
  await createCatch(context, { catchId, targetId: input.rodId, input });
  return getRecord(context.database, 'catch', catchId);
}

/** By default, a bite of unknown outcome an hour after `SESSION_START`. */
export async function insertBite(
  context: AccountContext,
  overrides: Partial<BiteInput> & { rodId: string },
) {
  const biteId = randomUUID();
  const input = { at: SESSION_START + HOUR_MS, outcome: null, ...overrides };
  await addBite(context, { biteId, input });
  return getRecord(context.database, 'bite', biteId);
}
