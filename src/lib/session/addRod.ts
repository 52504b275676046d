import { markSessionControlled } from '../../db/session/controlledSessions';
import { listSessionRods } from '../../db/tables/rods';
import type { Rod, RodPlan } from '../../domain/records';
import { createIdleTimer } from '../../domain/session/timer';
import { assertRodCount, assertValidRod } from '../../domain/setup/rodRules';
import { pickRodPlan } from '../../domain/setup/rodSetup';
import type { AccountContext } from '../account/accountContext';
import { writeLog, type LogWriter } from '../log/writeLog';
import { getRunningSession } from './runningSession';
import { changeTimer } from './timerChanges';

interface NewRod {
  sessionId: string;
  plan: RodPlan;
}

/** Adds a rod to a running session and casts it. */
export function addRod(context: AccountContext, newRod: NewRod): Promise<void> {
  return writeLog(context, async (writer) => {
    await getRunningSession(writer.transaction, newRod.sessionId);
    await castNewRod(writer, newRod);
  });
}

/** Writes a rod in the session's next slot, with a running timer and an open cast. */
export async function castNewRod(writer: LogWriter, { sessionId, plan }: NewRod): Promise<void> {
  const otherRods = await listSessionRods(writer.transaction, sessionId);
  assertRodCount(otherRods.length + 1);
  assertValidRod(plan, otherRods);

  const rod: Rod = {
    ...pickRodPlan(plan),
    ...createIdleTimer(plan.timerMinutes),
    id: writer.createId(),
    sessionId,
    slotIndex: otherRods.length,
    timerChangedAt: null,
  };
  await changeTimer(writer, rod, 'start', writer.now);
  await markSessionControlled(writer.transaction, sessionId);
}
