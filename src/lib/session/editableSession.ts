import { getRecord } from '../../db/records';
import type { Session } from '../../domain/records';
import { assertSessionEditable } from '../log/accessChecks';
import type { LogWriter } from '../log/writeLog';

/** Throws a `RuleError` if the session has been deleted or is read-only. */
export async function getEditableSession(writer: LogWriter, sessionId: string): Promise<Session> {
  const session = await getRecord(writer.transaction, 'session', sessionId);
  await assertSessionEditable(writer.transaction, session, writer.now);
  return session;
}
