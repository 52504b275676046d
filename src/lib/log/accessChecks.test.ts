import {
  buildBite,
  buildCatch,
  buildRod,
  buildSession,
  buildSessionDraft,
  buildSpot,
} from '../../../test/builders';
import { createRunningSession } from '../../../test/createRunningSession';
import { createTestContext, type TestContext } from '../../../test/createTestContext';
import { insertRecords } from '../../../test/logFixtures';
import { setSubscription } from '../../../test/setSubscription';
import { ROD_DEFAULTS } from '../../../test/setupFixtures';
import { getRecord } from '../../db/records';
import { getSettings } from '../../db/tables/settings';
import { addBite, deleteBite, updateBite } from '../catches/biteChanges';
import { createCatch, deleteCatch, updateCatch } from '../catches/catchChanges';
import { applyRodCommand } from '../session/applyRodCommand';
import { endSession } from '../session/endSession';
import { deleteSession, updateSession } from '../session/sessionChanges';
import { startSession } from '../session/startSession';
import { updateSettings } from '../settings/updateSettings';
import { saveDefaultSetup } from '../setup/defaultSetup';
import { changeSessionDraft, cloneSession, saveSessionDraft } from '../setup/sessionDrafts';
import { addSector, createSpot, deleteSpot, updateSpot } from '../spots/spotChanges';

describe.each(['expired', 'none'] as const)('in the subscription state %s', (subscription) => {
  const spot = buildSpot();
  const session = buildSession({ spotId: spot.id });
  const rod = buildRod({ sessionId: session.id });
  const bite = buildBite({ sessionId: session.id, rodId: rod.id });
  const catchRecord = buildCatch({ sessionId: session.id, rodId: rod.id });
  const draft = buildSessionDraft({ spotId: spot.id });
  const spotInput = { name: 'Mill Pool', coordinates: spot, sectors: [] };
  const catchInput = { ...catchRecord, photoIds: [] };
  let context: TestContext;

  const writeUseCases = {
    createSpot: () => createSpot(context, spotInput),
    updateSpot: () => updateSpot(context, spot.id, spotInput),
    addSector: () => addSector(context, { spotId: spot.id, name: 'Peg 4' }),
    deleteSpot: () => deleteSpot(context, spot.id),
    saveSessionDraft: () =>
      saveSessionDraft(context, { details: draft, rodDefaults: ROD_DEFAULTS }),
    changeSessionDraft: () => changeSessionDraft(context, () => draft),
    cloneSession: () => cloneSession(context, session.id),
    saveDefaultSetup: () => saveDefaultSetup(context, draft),
    startSession: () => startSession(context, draft),
    updateSession: () => updateSession(context, { sessionId: session.id, changes: { rating: 5 } }),
    deleteSession: () => deleteSession(context, session.id),
    applyRodCommand: () => applyRodCommand(context, { type: 'bite', rodId: rod.id }),
    addBite: () => addBite(context, { biteId: 'new-bite', input: bite }),
    updateBite: () => updateBite(context, { biteId: bite.id, changes: { outcome: 'lost' } }),
    deleteBite: () => deleteBite(context, bite.id),
    createCatch: () =>
      createCatch(context, { catchId: 'new-catch', targetId: rod.id, input: catchInput }),
    updateCatch: () =>
      updateCatch(context, {
        catchId: catchRecord.id,
        initialInput: catchInput,
        input: { ...catchInput, weightKg: 11 },
      }),
    deleteCatch: () => deleteCatch(context, catchRecord.id),
  };

  beforeEach(async () => {
    context = await createTestContext();
    await insertRecords(context, {
      spot: [spot],
      session: [session],
      rod: [rod],
      bite: [bite],
      catch: [catchRecord],
    });
    await setSubscription(context, subscription);
  });

  it.each(Object.entries(writeUseCases))('refuses %s', async (_name, runUseCase) => {
    await expect(runUseCase()).rejects.toMatchObject({ code: 'subscriptionRequired' });
  });

  it('accepts updateSettings', async () => {
    await updateSettings(context, { unitWeight: 'lb' });

    expect(await getSettings(context.database)).toMatchObject({ unitWeight: 'lb' });
  });
});

describe('a session that is running when the subscription expires', () => {
  async function expireDuringSession() {
    const runningSession = await createRunningSession();
    await setSubscription(runningSession.context, 'expired');
    return runningSession;
  }

  it('accepts a timer command', async () => {
    const { sendCommand, readRod } = await expireDuringSession();

    await sendCommand('pause');

    expect(await readRod()).toMatchObject({ timerState: 'paused' });
  });

  it('accepts a catch', async () => {
    const { sendCatch, listCatches } = await expireDuringSession();

    await sendCatch();

    expect(await listCatches()).toHaveLength(1);
  });

  it('can be ended', async () => {
    const { context, session } = await expireDuringSession();

    await endSession(context, { sessionId: session.id, rating: null });

    expect(await getRecord(context.database, 'session', session.id)).toMatchObject({
      state: 'ended',
    });
  });

  it('is read-only once it has ended', async () => {
    const { context, session, sendCatch } = await expireDuringSession();

    await endSession(context, { sessionId: session.id, rating: null });

    await expect(sendCatch()).rejects.toMatchObject({ code: 'subscriptionRequired' });
  });
});
