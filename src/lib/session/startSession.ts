import { deleteSessionDraft } from '../../db/setup/sessionDraft';
import { listRunningSessions } from '../../db/tables/sessions';
import { RuleError } from '../../domain/errors';
import type { MarkerPlan, Session } from '../../domain/records';
import { assertRodCount } from '../../domain/setup/rodRules';
import type { SessionDraft } from '../../domain/setup/sessionDraft';
import { getUtcOffsetMinutes } from '../../domain/time';
import type { AccountContext } from '../account/accountContext';
import { assertFullAccess } from '../log/accessChecks';
import { writeLog, type LogWriter } from '../log/writeLog';
import { castNewRod } from './addRod';

/** Turns `draft` into a running session with every rod cast, and clears the stored draft. */
export function startSession(context: AccountContext, draft: SessionDraft): Promise<Session> {
  return writeLog(context, async (writer) => {
    await assertFullAccess(writer.transaction);
    await assertNoRunningSession(writer);
    assertRodCount(draft.rods.length);

    const session = buildSession(writer, draft);
    await writer.saveRecords('session', [session]);
    const markerIds = await copyMarkers(writer, session.id, draft.markers);
    for (const rod of draft.rods) {
      const plan = { ...rod, markerId: markerIds.get(rod.markerId) ?? null };
      await castNewRod(writer, { sessionId: session.id, plan });
    }
    await deleteSessionDraft(writer.transaction);
    return session;
  });
}

async function assertNoRunningSession({ transaction }: LogWriter): Promise<void> {
  const [runningSession] = await listRunningSessions(transaction);
  if (runningSession !== undefined) {
    throw new RuleError('sessionAlreadyRunning', `Session ${runningSession.id} is running`);
  }
}

function buildSession({ createId, now }: LogWriter, draft: SessionDraft): Session {
  return {
    id: createId(),
    spotId: draft.spotId,
    sector: draft.sector,
    fishingType: draft.fishingType,
    title: draft.title,
    overnight: draft.overnight,
    clonedFromId: draft.clonedFromId,
    state: 'running',
    startedAt: now,
    endedAt: null,
    utcOffsetMinutes: getUtcOffsetMinutes(now),
    rating: null,
  };
}

/** Returns each copy's id by the id of its source, which may be another session's marker. */
async function copyMarkers(
  writer: LogWriter,
  sessionId: string,
  markers: readonly MarkerPlan[],
): Promise<Map<string | null, string>> {
  const markerIds = new Map<string | null, string>();
  for (const marker of markers) {
    const id = writer.createId();
    await writer.saveRecords('marker', [{ ...marker, id, sessionId }]);
    markerIds.set(marker.id, id);
  }
  return markerIds;
}
