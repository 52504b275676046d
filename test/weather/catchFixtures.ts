import type { Catch, WeatherSnapshot } from '../../src/domain/records';
import type { AccountContext } from '../../src/lib/account/accountContext';
import { buildCatch, buildSession, buildSpot } from '../builders';
import { insertRecords } from '../logFixtures';
import { buildReadings } from './weatherBuilders';

/** Inserts a catch with no snapshot, with a session and a spot of its own. */
export async function insertPendingCatch(context: AccountContext, overrides: Partial<Catch> = {}) {
  const spot = buildSpot();
  const session = buildSession({ spotId: spot.id });
  const catchRecord = buildCatch({ sessionId: session.id, ...overrides });
  await insertRecords(context, { spot: [spot], session: [session], catch: [catchRecord] });
  return catchRecord;
}

export function buildSnapshot(catchRecord: Catch, readings = buildReadings()): WeatherSnapshot {
  const { id: catchId, weatherSnapshotId: id, sessionId, at } = catchRecord;
  return { id, catchId, sessionId, at, ...readings, credit: 'Test weather' };
}
