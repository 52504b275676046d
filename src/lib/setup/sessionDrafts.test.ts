import { buildMarker, buildRodPlan, buildSpot } from '../../../test/builders';
import { createTestContext, type TestContext } from '../../../test/createTestContext';
import { insertRecords } from '../../../test/logFixtures';
import { insertPastSession, ROD_DEFAULTS } from '../../../test/setupFixtures';
import { ROD_COLOURS } from '../../constants/rodColours';
import { readSessionDraft } from '../../db/setup/sessionDraft';
import { appendRod } from '../../domain/setup/draftChanges';
import { findDefaultSetup, saveDefaultSetup } from './defaultSetup';
import {
  changeSessionDraft,
  cloneSession,
  saveSessionDraft,
  type DraftRequest,
} from './sessionDrafts';

const spot = buildSpot();
const request: DraftRequest = {
  details: { spotId: spot.id, sector: null, fishingType: 'carp', title: null, overnight: false },
  rodDefaults: ROD_DEFAULTS,
};
let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
  await insertRecords(context, { spot: [spot] });
});

function addRodToDraft() {
  return changeSessionDraft(context, (draft) => appendRod(draft, ROD_DEFAULTS));
}

describe('saveSessionDraft', () => {
  it('starts a new draft with one rod', async () => {
    const draft = await saveSessionDraft(context, request);

    expect(draft.rods).toMatchObject([{ name: 'Rod 1' }]);
  });

  it('keeps the stored rods when the details change', async () => {
    await saveSessionDraft(context, request);
    await addRodToDraft();

    const draft = await saveSessionDraft(context, {
      ...request,
      details: { ...request.details, overnight: true },
    });

    expect(draft.rods).toHaveLength(2);
  });

  it('takes the rods and markers of the default setup on request', async () => {
    const defaultSetup = { rods: [buildRodPlan({ rig: 'Zig' })], markers: [buildMarker()] };
    await saveDefaultSetup(context, defaultSetup);

    const draft = await saveSessionDraft(context, { ...request, shouldUseDefaultSetup: true });

    expect(draft).toMatchObject(defaultSetup);
  });
});

describe('changeSessionDraft', () => {
  it('keeps both of two concurrent changes', async () => {
    await saveSessionDraft(context, request);

    await Promise.all([addRodToDraft(), addRodToDraft()]);

    expect((await readSessionDraft(context.database))?.rods).toHaveLength(3);
  });
});

describe('saveDefaultSetup', () => {
  it('overwrites the existing template', async () => {
    await saveDefaultSetup(context, { rods: [buildRodPlan({ rig: 'Zig' })], markers: [] });
    const firstTemplate = await findDefaultSetup(context.database);

    await saveDefaultSetup(context, { rods: [buildRodPlan({ rig: 'Chod' })], markers: [] });

    expect(await findDefaultSetup(context.database)).toMatchObject({
      id: firstTemplate?.id,
      rods: [{ rig: 'Chod' }],
    });
  });
});

describe('cloneSession', () => {
  it('copies the details apart from the title', async () => {
    const details = {
      spotId: spot.id,
      sector: 'Peg 4',
      fishingType: 'feeder',
      overnight: true,
    } as const;
    const session = await insertPastSession(context, { ...details, title: 'Birthday' });

    await cloneSession(context, session.id);

    expect(await readSessionDraft(context.database)).toMatchObject({
      ...details,
      title: null,
      clonedFromId: session.id,
    });
  });

  it('copies each rod with its marker', async () => {
    const marker = buildMarker();
    const session = await insertPastSession(context, {
      id: marker.sessionId,
      rods: [{ markerId: marker.id }],
    });
    await insertRecords(context, { marker: [marker] });

    await cloneSession(context, session.id);

    expect(await readSessionDraft(context.database)).toMatchObject({
      rods: [{ markerId: marker.id }],
      markers: [{ id: marker.id }],
    });
  });

  it('replaces a colour that two rods share', async () => {
    const session = await insertPastSession(context, {
      rods: [{ colour: ROD_COLOURS.red }, { colour: ROD_COLOURS.red }],
    });

    await cloneSession(context, session.id);

    expect((await readSessionDraft(context.database))?.rods).toMatchObject([
      { colour: ROD_COLOURS.red },
      { colour: ROD_COLOURS.green },
    ]);
  });

  it('reports a deleted spot as unavailable', async () => {
    await insertRecords(context, { spot: [{ ...spot, deleted: true }] });
    const session = await insertPastSession(context, { spotId: spot.id });

    expect(await cloneSession(context, session.id)).toEqual({ isSpotAvailable: false });
  });
});
