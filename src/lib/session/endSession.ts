import { listSessionRods } from '../../db/tables/rods';
import { RuleError } from '../../domain/errors';
import { assertInRange, RATING_RANGE } from '../../domain/limits';
import { STOPPED_TIMER } from '../../domain/session/timer';
import type { AccountContext } from '../account/accountContext';
import { writeLog } from '../log/writeLog';
import { getRunningSession } from './runningSession';
import { closeOpenCasts } from './timerChanges';

interface SessionEnd {
  sessionId: string;
  rating: number | null;
  /** Defaults to the current time. */
  endedAt?: number;
}

export function endSession(context: AccountContext, end: SessionEnd): Promise<void> {
  return writeLog(context, async (writer) => {
    const session = await getRunningSession(writer.transaction, end.sessionId);
    // startedAt is in the future when it came from a device whose clock runs ahead.
    const endedAt = end.endedAt ?? Math.max(writer.now, session.startedAt);
    if (endedAt < session.startedAt) {
      throw new RuleError(
        'timeOutsideSession',
        `endedAt must be at least ${session.startedAt}, received ${endedAt}`,
      );
    }
    if (end.rating !== null) assertInRange('rating', end.rating, RATING_RANGE);

    await writer.saveRecords('session', [
      { ...session, state: 'ended', endedAt, rating: end.rating },
    ]);
    for (const rod of await listSessionRods(writer.transaction, session.id)) {
      await writer.saveRecords('rod', [{ ...rod, ...STOPPED_TIMER, timerChangedAt: writer.now }]);
      await closeOpenCasts(writer, rod.id, endedAt);
    }
  });
}
