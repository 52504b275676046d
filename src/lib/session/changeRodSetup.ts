import { getRecord } from '../../db/records';
import { markSessionControlled } from '../../db/session/controlledSessions';
import { listOpenCasts } from '../../db/tables/casts';
import { listSessionRods } from '../../db/tables/rods';
import type { RodPlan } from '../../domain/records';
import { changeTimerDuration } from '../../domain/session/timer';
import { assertValidRod } from '../../domain/setup/rodRules';
import { pickRodPlan, pickRodSetup } from '../../domain/setup/rodSetup';
import type { AccountContext } from '../account/accountContext';
import { writeLog } from '../log/writeLog';
import { getRunningSession } from './runningSession';
import { changeTimer } from './timerChanges';

export interface RodSetupChange {
  rodId: string;
  plan: RodPlan;
  /** 'recast' opens a new cast with the setup. 'correct' rewrites the open cast, if any. */
  mode: 'recast' | 'correct';
}

export function changeRodSetup(
  context: AccountContext,
  { rodId, plan, mode }: RodSetupChange,
): Promise<void> {
  return writeLog(context, async (writer) => {
    const { transaction, now } = writer;
    const rod = await getRecord(transaction, 'rod', rodId);
    const session = await getRunningSession(transaction, rod.sessionId);
    const rods = await listSessionRods(transaction, session.id);
    // Rods added on two offline devices can share a colour, so a rod's own colour is always valid.
    const otherRods = rods.filter(({ colour }) => colour !== rod.colour);
    assertValidRod(plan, otherRods);

    const changedRod = { ...changeTimerDuration(rod, plan.timerMinutes), ...pickRodPlan(plan) };
    if (mode === 'recast') {
      await changeTimer(writer, changedRod, 'recast', now);
      await markSessionControlled(transaction, session.id);
      return;
    }
    await writer.saveRecords('rod', [changedRod]);
    const [openCast] = await listOpenCasts(transaction, rodId);
    if (openCast) await writer.saveRecords('cast', [{ ...openCast, ...pickRodSetup(plan) }]);
  });
}
