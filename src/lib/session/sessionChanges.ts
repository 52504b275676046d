import { listSessionBites } from '../../db/tables/bites';
import { listSessionCasts } from '../../db/tables/casts';
import { hasEditedFields } from '../../domain/editedFields';
import { RuleError } from '../../domain/errors';
import { assertInRange, RATING_RANGE } from '../../domain/limits';
import type { Session } from '../../domain/records';
import { findSessionTimeIssue, moveCastWithSession } from '../../domain/session/sessionTimes';
import type { AccountContext } from '../account/accountContext';
import { writeLog, type LogWriter } from '../log/writeLog';
import { getEditableSession } from './editableSession';

interface SessionUpdate {
  sessionId: string;
  changes: Partial<Pick<Session, 'title' | 'sector' | 'rating' | 'startedAt' | 'endedAt'>>;
}

export function updateSession(
  context: AccountContext,
  { sessionId, changes }: SessionUpdate,
): Promise<void> {
  return writeLog(context, async (writer) => {
    const previous = await getEditableSession(writer, sessionId);
    const next = { ...previous, ...changes };
    if (!hasEditedFields(previous, next)) return;

    if (next.rating !== null) assertInRange('rating', next.rating, RATING_RANGE);
    if (next.endedAt !== previous.endedAt) assertSessionEnded(previous);
    if (next.startedAt !== previous.startedAt || next.endedAt !== previous.endedAt) {
      await assertSessionTimes(writer, previous, next);
      await moveCasts(writer, previous, next);
    }
    await writer.saveRecords('session', [next]);
  });
}

/** Also deletes the session's rods, markers, casts, bites, catches, photos and weather. */
export function deleteSession(context: AccountContext, sessionId: string): Promise<void> {
  return writeLog(context, async (writer) => {
    assertSessionEnded(await getEditableSession(writer, sessionId));
    await writer.deleteRecords('session', [sessionId]);
  });
}

function assertSessionEnded({ id, state }: Session): void {
  if (state !== 'ended') {
    throw new RuleError('sessionStillRunning', `Session ${id} has state ${state}`);
  }
}

async function assertSessionTimes(
  writer: LogWriter,
  previous: Session,
  next: Session,
): Promise<void> {
  const bites = await listSessionBites(writer.transaction, previous.id);
  const issue = findSessionTimeIssue({ previous, next }, bites, writer.now);
  if (issue !== null) {
    throw new RuleError(
      'timeOutsideSession',
      `startedAt ${next.startedAt} and endedAt ${next.endedAt} are invalid: ${issue}`,
    );
  }
}

async function moveCasts(writer: LogWriter, previous: Session, next: Session): Promise<void> {
  for (const cast of await listSessionCasts(writer.transaction, previous.id)) {
    const movedCast = moveCastWithSession(cast, { previous, next });
    if (hasEditedFields(cast, movedCast)) await writer.saveRecords('cast', [movedCast]);
  }
}
