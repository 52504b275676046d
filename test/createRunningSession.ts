import { getRecord } from '../src/db/records';
import { listSessionBites } from '../src/db/tables/bites';
import { listSessionCasts } from '../src/db/tables/casts';
import { listSessionCatches } from '../src/db/tables/catches';
import type { TimerCommandType } from '../src/domain/session/timerCommands';
import { MINUTE_MS } from '../src/domain/time';
import { applyRodCommand } from '../src/lib/session/applyRodCommand';
import { NOW } from './builders';
import { createTestContext } from './createTestContext';
import { startTestSession } from './logFixtures';

export const FIVE_MINUTES_LATER = NOW + 5 * MINUTE_MS;

/** A session with one 20-minute rod that started at `NOW`. The clock is at `FIVE_MINUTES_LATER`. */
export async function createRunningSession() {
  const context = await createTestContext();
  const { database } = context;
  const { session, rod } = await startTestSession(context);
  context.clock.now = FIVE_MINUTES_LATER;

  return {
    context,
    session,
    rod,
    sendCommand: (type: TimerCommandType | 'bite') =>
      applyRodCommand(context, { type, rodId: rod.id }),
    sendCatch: () =>
      applyRodCommand(context, { type: 'catch', rodId: rod.id, species: 'tench', weightKg: 2 }),
    readRod: () => getRecord(database, 'rod', rod.id),
    listCasts: () => listSessionCasts(database, session.id),
    listBites: () => listSessionBites(database, session.id),
    listCatches: () => listSessionCatches(database, session.id),
  };
}
