import { sort } from 'd3-array';
import type { SqlExecutor } from '../../db/database';
import { listControlledSessions } from '../../db/session/controlledSessions';
import { getLastActionTime } from '../../db/session/lastAction';
import { getSessionSummary } from '../../db/session/sessionSummaries';
import { listSessionBites } from '../../db/tables/bites';
import { findLastCatch } from '../../db/tables/catches';
import { listSessionMarkers } from '../../db/tables/markers';
import { listSessionRods } from '../../db/tables/rods';
import { listRunningSessions } from '../../db/tables/sessions';
import type { Catch, Marker, Rod, Session } from '../../domain/records';
import type { SessionSummary } from '../../domain/session/sessionSummary';
import type { AccountContext } from '../account/accountContext';

export type LiveRod = Rod & { biteCount: number };

export interface LiveSession {
  session: Session;
  summary: SessionSummary;
  rods: LiveRod[];
  markers: Marker[];
  lastCatch: Catch | null;
  lastActionAt: number;
}

/**
 * Returns the running sessions, those that this device controls first. One transaction keeps the
 * read from queueing behind the background tasks that a rod command also triggers.
 */
export function listLiveSessions({ database }: AccountContext): Promise<LiveSession[]> {
  return database.runTransaction(async (transaction) => {
    const sessions = await listRunningSessions(transaction);
    const controlledIds = (await listControlledSessions(transaction)).map(({ id }) => id);
    const sortedSessions = sort(sessions, ({ id }) => (controlledIds.includes(id) ? 0 : 1));
    return Promise.all(sortedSessions.map((session) => loadLiveSession(transaction, session)));
  });
}

async function loadLiveSession(executor: SqlExecutor, session: Session): Promise<LiveSession> {
  const rods = await listSessionRods(executor, session.id);
  const bites = await listSessionBites(executor, session.id);
  return {
    session,
    summary: await getSessionSummary(executor, session.id),
    rods: rods.map((rod) => ({
      ...rod,
      biteCount: bites.filter(({ rodId }) => rodId === rod.id).length,
    })),
    markers: await listSessionMarkers(executor, session.id),
    lastCatch: await findLastCatch(executor, session.id),
    lastActionAt: await getLastActionTime(executor, session),
  };
}
