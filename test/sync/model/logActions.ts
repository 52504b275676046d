import type { Random } from '../../../dev/sampleData/random';
import { getRecord } from '../../../src/db/records';
import { RECORD_TABLES } from '../../../src/db/recordTables';
import { listSessionRods } from '../../../src/db/tables/rods';
import { listRunningSessions } from '../../../src/db/tables/sessions';
import { RuleError } from '../../../src/domain/errors';
import { WEIGHT_UNITS, type Catch, type RecordType } from '../../../src/domain/records';
import type { AccountContext } from '../../../src/lib/account/accountContext';
import { deleteBite } from '../../../src/lib/catches/biteChanges';
import { createCatch, deleteCatch, updateCatch } from '../../../src/lib/catches/catchChanges';
import { applyRodCommand } from '../../../src/lib/session/applyRodCommand';
import { changeRodSetup } from '../../../src/lib/session/changeRodSetup';
import { endSession } from '../../../src/lib/session/endSession';
import { deleteSession, updateSession } from '../../../src/lib/session/sessionChanges';
import { startSession } from '../../../src/lib/session/startSession';
import { undoTimerChange } from '../../../src/lib/session/undoTimerChange';
import { updateSettings } from '../../../src/lib/settings/updateSettings';
import { createSpot, deleteSpot } from '../../../src/lib/spots/spotChanges';
import { buildRodPlan, buildSessionDraft } from '../../builders';
import { createJpeg } from '../syncFixtures';
import type { LogModel } from './logModel';

export type ActionContext = AccountContext & { model: LogModel; random: Random };

/** What an angler does, through the app's use cases. Each throws a `RuleError` if it cannot apply. */
export const LOG_ACTIONS = {
  async startSession(context) {
    const coordinates = { lat: 51.69, lon: -1.69 };
    const spot = await createSpot(context, { name: 'North Bank', coordinates, sectors: [] });
    const rods = [buildRodPlan(), buildRodPlan({ name: 'Right', colour: '#66A3FF' })];
    await startSession(context, buildSessionDraft({ spotId: spot.id, rods }));
  },

  async sendRodCommand(context) {
    const rod = await pickRunningRod(context);
    const type = context.random.pickItem(['start', 'pause', 'stop', 'recast', 'bite'] as const);
    const result = await applyRodCommand(context, { type, rodId: rod.id });
    if (result.status === 'timerChanged' && context.random.getBoolean(0.25)) {
      await undoTimerChange(context, result.change);
    }
  },

  async changeBait(context) {
    const rod = await pickRunningRod(context);
    const plan = { ...rod, hookBait: `Boilie ${context.random.getInteger(10, 24)} mm` };
    await changeRodSetup(context, { rodId: rod.id, plan, mode: 'correct' });
  },

  async logCatch(context) {
    const rod = await pickRecord(context, 'rod');
    const session = await getRecord(context.database, 'session', rod.sessionId);
    const catchId = context.random.createId();
    const details = { species: 'tench', weightKg: 3, lengthCm: null, note: null };
    const input = { ...details, rodId: rod.id, at: session.startedAt, biteId: null, photoIds: [] };
    await createCatch(context, { catchId, targetId: rod.id, input });
    context.model.catches.push({ id: catchId, parentIds: [session.id] });
  },

  async editCatch(context) {
    const catchRecord = await pickRecord(context, 'catch');
    const initialInput = convertToCatchInput(catchRecord, []);
    const input = { ...initialInput, weightKg: context.random.getInteger(1, 30) };
    await updateCatch(context, { catchId: catchRecord.id, initialInput, input });
  },

  async addPhoto(context) {
    const catchRecord = await pickRecord(context, 'catch');
    const photoId = context.random.createId();
    await context.photoStore.writeFile(photoId, await createJpeg());
    await replacePhotos(context, catchRecord, [], [photoId]);
    context.model.photos.push({ id: photoId, parentIds: [catchRecord.id, catchRecord.sessionId] });
  },

  async deletePhoto(context) {
    const photo = await pickRecord(context, 'photo');
    const catchRecord = await getRecord(context.database, 'catch', photo.catchId);
    await replacePhotos(context, catchRecord, [photo.id], []);
    context.model.deletedIds.add(photo.id);
  },

  async deleteCatch(context) {
    const { id } = await pickRecord(context, 'catch');
    await deleteCatch(context, id);
    context.model.deletedIds.add(id);
  },

  async deleteBite(context) {
    await deleteBite(context, (await pickRecord(context, 'bite')).id);
  },

  async endSession(context) {
    const { sessionId } = await pickRunningRod(context);
    await endSession(context, { sessionId, rating: null });
  },

  async rateSession(context) {
    const { id: sessionId } = await pickRecord(context, 'session');
    await updateSession(context, {
      sessionId,
      changes: { rating: context.random.getInteger(1, 5) },
    });
  },

  async deleteSession(context) {
    const { id } = await pickRecord(context, 'session');
    await deleteSession(context, id);
    context.model.deletedIds.add(id);
  },

  async deleteSpot(context) {
    await deleteSpot(context, (await pickRecord(context, 'spot')).id);
  },

  async changeSettings(context) {
    await updateSettings(context, { unitWeight: context.random.pickItem(WEIGHT_UNITS) });
  },
} satisfies Record<string, (context: ActionContext) => Promise<void>>;

export type LogActionName = keyof typeof LOG_ACTIONS;

function pickItem<Item>({ random }: ActionContext, items: Item[]): Item {
  if (items.length === 0) throw new RuleError('recordNotFound', 'items is empty');
  return random.pickItem(items);
}

async function pickRecord<Type extends RecordType>(context: ActionContext, type: Type) {
  const rows = await context.database.getAll<{ id: string }>(
    `SELECT id FROM ${RECORD_TABLES[type].name} ORDER BY id`,
  );
  return getRecord(context.database, type, pickItem(context, rows).id);
}

async function pickRunningRod(context: ActionContext) {
  const session = pickItem(context, await listRunningSessions(context.database));
  return pickItem(context, await listSessionRods(context.database, session.id));
}

function convertToCatchInput(catchRecord: Catch, photoIds: string[]) {
  const { rodId, at, biteId, species, weightKg, lengthCm, note } = catchRecord;
  return { rodId, at, biteId, species, weightKg, lengthCm, note, photoIds };
}

function replacePhotos(
  context: ActionContext,
  catchRecord: Catch,
  removedIds: string[],
  addedIds: string[],
) {
  return updateCatch(context, {
    catchId: catchRecord.id,
    initialInput: convertToCatchInput(catchRecord, removedIds),
    input: convertToCatchInput(catchRecord, addedIds),
  });
}
