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
