import { deleteCatchDraft } from '../../db/catches/catchDrafts';
import { findRecord, getRecord } from '../../db/records';
import { markSessionControlled } from '../../db/session/controlledSessions';
import type { CatchInput } from '../../domain/catches/catchForm';
import { hasEditedFields, pickEditedFields } from '../../domain/editedFields';
import type { Bite, Catch, Session } from '../../domain/records';
import type { AccountContext } from '../account/accountContext';
import { writeLog, type LogWriter } from '../log/writeLog';
import { getEditableSession } from '../session/editableSession';
import { changeTimer } from '../session/timerChanges';
import { saveCatchPhotos } from './catchPhotos';
import { assertCatchDetails, hasCatch, landBite, resolveRodEventFields } from './rodEvents';

interface CatchCreation {
  /** Chosen by the form, so that a repeated submit writes nothing. */
  catchId: string;
  /** The id of the form's target, whose draft is deleted. */
  targetId: string;
  input: CatchInput;
  /** Also recasts the catch's rod, unless the session has ended. */
  shouldRecast?: boolean;
}

interface CatchUpdate {
  catchId: string;
  /** What the form opened with. Only the fields of `input` that differ from it are saved. */
  initialInput: CatchInput;
  input: CatchInput;
}

export function createCatch(
  context: AccountContext,
  { catchId, targetId, input, shouldRecast = false }: CatchCreation,
): Promise<void> {
  return writeLog(context, async (writer) => {
    if ((await findRecord(writer.transaction, 'catch', catchId)) !== null) return;

    const rod = await getRecord(writer.transaction, 'rod', input.rodId);
    const session = await getEditableSession(writer, rod.sessionId);
    const bite = await resolveBite(writer, session, input);
    const { species, weightKg, lengthCm, note, photoIds } = input;
    const catchRecord = await landBite(
      writer,
      bite,
      { species, weightKg, lengthCm, note },
      catchId,
    );
    await saveCatchPhotos(writer, catchRecord, { initialPhotoIds: [], photoIds });
    await deleteCatchDraft(writer.transaction, targetId);

    if (shouldRecast && session.state === 'running') {
      await changeTimer(writer, rod, 'recast', writer.now);
      await markSessionControlled(writer.transaction, session.id);
    }
  });
}

export function updateCatch(
  context: AccountContext,
  { catchId, initialInput, input }: CatchUpdate,
): Promise<void> {
  const { photoIds: initialPhotoIds, ...initialFields } = initialInput;
  const { photoIds, ...fields } = input;

  return writeLog(context, async (writer) => {
    const previous = await getRecord(writer.transaction, 'catch', catchId);
    const session = await getEditableSession(writer, previous.sessionId);
    let next = { ...previous, ...pickEditedFields(initialFields, fields) };
    assertCatchDetails(next);

    if (next.at !== previous.at) next = { ...next, weatherSnapshotId: writer.createId() };
    if (next.at !== previous.at || next.rodId !== previous.rodId) {
      const eventFields = await resolveRodEventFields(writer, session, next);
      next = { ...next, ...eventFields };
      await updateBiteOfCatch(writer, previous, eventFields);
    }
    if (hasEditedFields(previous, next)) await writer.saveRecords('catch', [next]);
    await saveCatchPhotos(writer, next, { initialPhotoIds, photoIds });
    await deleteCatchDraft(writer.transaction, catchId);
  });
}

/** Also deletes the catch's photos and weather. Its bite stays, with an unknown outcome. */
export function deleteCatch(context: AccountContext, catchId: string): Promise<void> {
  return writeLog(context, async (writer) => {
    const catchRecord = await getRecord(writer.transaction, 'catch', catchId);
    await getEditableSession(writer, catchRecord.sessionId);
    await updateBiteOfCatch(writer, catchRecord, { outcome: null });
    await writer.deleteRecords('catch', [catchId]);
  });
}

/**
 * Returns the chosen bite at the time of `input`, or else a new one. The chosen bite can be
 * deleted, or get a catch from the watch, while the form is open.
 */
async function resolveBite(writer: LogWriter, session: Session, input: CatchInput): Promise<Bite> {
  const bite = await findBite(writer, input.biteId);
  const isAttachable = bite !== null && !(await hasCatch(writer.transaction, bite));
  if (isAttachable && bite.at === input.at) return bite;

  const eventFields = await resolveRodEventFields(writer, session, input);
  return { ...eventFields, id: isAttachable ? bite.id : writer.createId(), outcome: null };
}

async function updateBiteOfCatch(
  writer: LogWriter,
  catchRecord: Catch,
  changes: Partial<Bite>,
): Promise<void> {
  const bite = await findBite(writer, catchRecord.biteId);
  if (bite !== null) await writer.saveRecords('bite', [{ ...bite, ...changes }]);
}

async function findBite(writer: LogWriter, biteId: string | null): Promise<Bite | null> {
  return biteId === null ? null : findRecord(writer.transaction, 'bite', biteId);
}
