import type { SqlExecutor } from '../../db/database';
import { getRecord } from '../../db/records';
import { RuleError } from '../../domain/errors';
import type { Session } from '../../domain/records';

/** A running session can be changed without a subscription, so its use cases check only this. */
export async function getRunningSession(
  executor: SqlExecutor,
  sessionId: string,
): Promise<Session> {
  const session = await getRecord(executor, 'session', sessionId);
  if (session.state !== 'running') {
    throw new RuleError('sessionEnded', `Session ${sessionId} has state ${session.state}`);
  }
  return session;
}
