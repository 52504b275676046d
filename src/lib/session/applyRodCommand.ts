import { getRecord } from '../../db/records';
import { registerCommandId } from '../../db/session/appliedCommands';
import { markSessionControlled } from '../../db/session/controlledSessions';
import type { Bite, Rod } from '../../domain/records';
import type { TimerCommandType } from '../../domain/session/timerCommands';
import type { AccountContext } from '../account/accountContext';
import { createBite, findAttachableBite, landBite } from '../catches/rodEvents';
import { assertSessionEditable } from '../log/accessChecks';
import { writeLog, type LogWriter } from '../log/writeLog';
import { changeTimer, type TimerChange } from './timerChanges';

interface CatchAction {
  type: 'catch';
  species: string;
  weightKg: number;
}

export type RodCommand = ({ type: TimerCommandType } | { type: 'bite' } | CatchAction) & {
  rodId: string;
  /** Set by a notification or the watch, whose commands can arrive late or more than once. */
  delivery?: { commandId: string; sentAt: number };
};

export type RodCommandResult =
  | { status: 'timerChanged'; change: TimerChange }
  | { status: 'biteSaved'; bite: Bite }
  | { status: 'catchSaved' | 'ignored' };

/** Applies every rod action, whether it comes from a card, a notification or the watch. */
export function applyRodCommand(
  context: AccountContext,
  command: RodCommand,
): Promise<RodCommandResult> {
  return writeLog<RodCommandResult>(context, async (writer) => {
    const { transaction } = writer;
    const { delivery } = command;
    if (delivery && !(await registerCommandId(transaction, delivery.commandId))) {
      return { status: 'ignored' };
    }

    const at = Math.min(delivery?.sentAt ?? writer.now, writer.now);
    const rod = await getRecord(transaction, 'rod', command.rodId);
    const session = await getRecord(transaction, 'session', rod.sessionId);
    await assertSessionEditable(transaction, session, at);
    await markSessionControlled(transaction, session.id);

    if (command.type === 'bite') return saveBite(writer, rod, at);
    if (command.type === 'catch') return saveCatch(writer, rod, command, at);

    const isStale = delivery !== undefined && at < (rod.timerChangedAt ?? at);
    if (isStale || session.state === 'ended') return { status: 'ignored' };
    const change = await changeTimer(writer, rod, command.type, at);
    return change === null ? { status: 'ignored' } : { status: 'timerChanged', change };
  });
}

async function saveBite(writer: LogWriter, rod: Rod, at: number): Promise<RodCommandResult> {
  const bite = await createBite(writer, rod, at);
  await writer.saveRecords('bite', [bite]);
  return { status: 'biteSaved', bite };
}

async function saveCatch(
  writer: LogWriter,
  rod: Rod,
  { species, weightKg }: CatchAction,
  at: number,
): Promise<RodCommandResult> {
  const attachableBite = await findAttachableBite(writer.transaction, rod, at);
  const bite = attachableBite ?? (await createBite(writer, rod, at));
  await landBite(writer, bite, { species, weightKg, lengthCm: null, note: null });
  return { status: 'catchSaved' };
}
