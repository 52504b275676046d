import { listSessionRods } from '../src/db/tables/rods';
import type { Catch, RecordByType, RecordType } from '../src/domain/records';
import type { SessionDraft } from '../src/domain/setup/sessionDraft';
import type { AccountContext } from '../src/lib/account/accountContext';
import { writeLog } from '../src/lib/log/writeLog';
import { startSession } from '../src/lib/session/startSession';
import { buildCatch, buildSession, buildSessionDraft, buildSpot } from './builders';

export type RecordsByType = { [Type in RecordType]?: RecordByType[Type][] };

/** Writes records as local changes: `insertRecords(context, { spot: [buildSpot()] })`. */
export function insertRecords(context: AccountContext, recordsByType: RecordsByType) {
  return writeLog(context, async (writer) => {
    for (const [type, records] of Object.entries(recordsByType)) {
      await writer.saveRecords(type as RecordType, records);
    }
  });
}

/** Starts a session at a new spot. By default it has one rod, "Left", with a 20-minute timer. */
export async function startTestSession(context: AccountContext, draft: Partial<SessionDraft> = {}) {
  const spot = buildSpot();
  await insertRecords(context, { spot: [spot] });
  const session = await startSession(context, buildSessionDraft({ spotId: spot.id, ...draft }));
  const rods = await listSessionRods(context.database, session.id);
  return { spot, session, rods, rod: rods[0] };
}

/** Inserts a catch that has no weather snapshot, with a session and a spot of its own. */
export async function insertCatchWithParents(
  context: AccountContext,
  overrides: Partial<Catch> = {},
) {
  const spot = buildSpot();
  const session = buildSession({ spotId: spot.id });
  const catchRecord = buildCatch({ sessionId: session.id, ...overrides });
  await insertRecords(context, { spot: [spot], session: [session], catch: [catchRecord] });
  return { session, catchRecord };
}
