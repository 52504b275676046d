import { getRecord } from '../../db/records';
import type { AccountContext } from '../account/accountContext';
import { writeLog } from '../log/writeLog';
import { getRunningSession } from './runningSession';
import { revertTimerChange, type TimerChange } from './timerChanges';

export function undoTimerChange(context: AccountContext, change: TimerChange): Promise<void> {
  return writeLog(context, async (writer) => {
    await getRunningSession(writer.transaction, change.previousRod.sessionId);
    await revertTimerChange(writer, change);
  });
}

/** Does nothing if a catch has been attached to the bite in the meantime. */
export function undoBite(context: AccountContext, biteId: string): Promise<void> {
  return writeLog(context, async (writer) => {
    const bite = await getRecord(writer.transaction, 'bite', biteId);
    await getRunningSession(writer.transaction, bite.sessionId);
    if (bite.outcome !== 'landed') await writer.deleteRecords('bite', [biteId]);
  });
}

/** Does nothing if a catch has been attached to the bite in the meantime. */
export function setBiteOutcome(
  context: AccountContext,
  { biteId, outcome }: { biteId: string; outcome: 'missed' | 'lost' },
): Promise<void> {
  return writeLog(context, async (writer) => {
    const bite = await getRecord(writer.transaction, 'bite', biteId);
    await getRunningSession(writer.transaction, bite.sessionId);
    if (bite.outcome !== 'landed') await writer.saveRecords('bite', [{ ...bite, outcome }]);
  });
}
