import { findRecord, getRecord } from '../../db/records';
import { hasEditedFields } from '../../domain/editedFields';
import type { Bite } from '../../domain/records';
import type { AccountContext } from '../account/accountContext';
import { writeLog } from '../log/writeLog';
import { getEditableSession } from '../session/editableSession';
import { hasCatch, resolveRodEventFields } from './rodEvents';

export type BiteInput = Pick<Bite, 'rodId' | 'at' | 'outcome'>;

/** The form chooses `biteId`, so that a repeated submit writes nothing. */
export function addBite(
  context: AccountContext,
  { biteId, input }: { biteId: string; input: BiteInput },
): Promise<void> {
  return writeLog(context, async (writer) => {
    if ((await findRecord(writer.transaction, 'bite', biteId)) !== null) return;

    const rod = await getRecord(writer.transaction, 'rod', input.rodId);
    const session = await getEditableSession(writer, rod.sessionId);
    const eventFields = await resolveRodEventFields(writer, session, input);
    await writer.saveRecords('bite', [{ ...eventFields, id: biteId, outcome: input.outcome }]);
  });
}

/** Does nothing if the bite has a catch, because it then changes only with that catch. */
export function updateBite(
  context: AccountContext,
  { biteId, changes }: { biteId: string; changes: Partial<BiteInput> },
): Promise<void> {
  return writeLog(context, async (writer) => {
    const previous = await getRecord(writer.transaction, 'bite', biteId);
    const session = await getEditableSession(writer, previous.sessionId);
    let next = { ...previous, ...changes };
    if (!hasEditedFields(previous, next) || (await hasCatch(writer.transaction, previous))) return;

    if (next.at !== previous.at || next.rodId !== previous.rodId) {
      next = { ...next, ...(await resolveRodEventFields(writer, session, next)) };
    }
    await writer.saveRecords('bite', [next]);
  });
}

/** Does nothing if the bite has a catch, because every catch keeps exactly one bite. */
export function deleteBite(context: AccountContext, biteId: string): Promise<void> {
  return writeLog(context, async (writer) => {
    const bite = await getRecord(writer.transaction, 'bite', biteId);
    await getEditableSession(writer, bite.sessionId);
    if (!(await hasCatch(writer.transaction, bite))) await writer.deleteRecords('bite', [biteId]);
  });
}
