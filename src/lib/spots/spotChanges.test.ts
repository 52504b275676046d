import { buildSession, buildSessionDraft, buildSpot } from '../../../test/builders';
import { createTestContext } from '../../../test/createTestContext';
import { insertRecords } from '../../../test/logFixtures';
import { getRecord } from '../../db/records';
import { getSessionSummary } from '../../db/session/sessionSummaries';
import { readSessionDraft, writeSessionDraft } from '../../db/setup/sessionDraft';
import type { SpotInput } from '../../domain/spots/spotForm';
import { addSector, createSpot, deleteSpot, updateSpot } from './spotChanges';

/** `newNames` maps each sector that is kept to its new name. */
function buildInput(newNames: Record<string, string> = {}): SpotInput {
  const sectors = Object.entries(newNames).map(([originalName, name]) => ({ originalName, name }));
  return { name: 'North Bank', coordinates: { lat: 51.7, lon: -1.6 }, sectors };
}

/** A spot with the sectors Peg 4 and Peg 5, and one session in Peg 4. */
async function createFishedSpot() {
  const context = await createTestContext();
  const spot = buildSpot({ sectors: ['Peg 4', 'Peg 5'] });
  const session = buildSession({ spotId: spot.id, sector: 'Peg 4' });
  await insertRecords(context, { spot: [spot], session: [session] });
  return {
    context,
    spot,
    session,
    readSpot: () => getRecord(context.database, 'spot', spot.id),
    readSession: (id = session.id) => getRecord(context.database, 'session', id),
  };
}

describe('createSpot', () => {
  it('stores the spot', async () => {
    const context = await createTestContext();

    const { id } = await createSpot(context, buildInput());

    expect(await getRecord(context.database, 'spot', id)).toMatchObject({
      name: 'North Bank',
      lat: 51.7,
      lon: -1.6,
    });
  });
});

describe('updateSpot', () => {
  it('renames a sector in its sessions', async () => {
    const { context, spot, readSession } = await createFishedSpot();

    await updateSpot(context, spot.id, buildInput({ 'Peg 4': 'The Point' }));

    expect(await readSession()).toMatchObject({ sector: 'The Point' });
  });

  it('keeps two histories apart when their sectors swap names', async () => {
    const { context, spot, readSession } = await createFishedSpot();

    await updateSpot(context, spot.id, buildInput({ 'Peg 4': 'Peg 5', 'Peg 5': 'Peg 4' }));

    expect(await readSession()).toMatchObject({ sector: 'Peg 5' });
  });

  it("leaves another spot's sector of the same name", async () => {
    const { context, spot, readSession } = await createFishedSpot();
    const otherSession = buildSession({ sector: 'Peg 4' });
    await insertRecords(context, { session: [otherSession] });

    await updateSpot(context, spot.id, buildInput({ 'Peg 4': 'The Point' }));

    expect(await readSession(otherSession.id)).toEqual(otherSession);
  });

  it('renames a sector in the session draft', async () => {
    const { context, spot } = await createFishedSpot();
    await writeSessionDraft(
      context.database,
      buildSessionDraft({ spotId: spot.id, sector: 'Peg 4' }),
    );

    await updateSpot(context, spot.id, buildInput({ 'Peg 4': 'The Point' }));

    expect(await readSessionDraft(context.database)).toMatchObject({ sector: 'The Point' });
  });

  it("leaves a removed sector's sessions unchanged", async () => {
    const { context, spot, session, readSession } = await createFishedSpot();

    await updateSpot(context, spot.id, buildInput({ 'Peg 5': 'Peg 5' }));

    expect(await readSession()).toEqual(session);
  });
});

describe('addSector', () => {
  it('appends the sector', async () => {
    const { context, spot, readSpot } = await createFishedSpot();

    await addSector(context, { spotId: spot.id, name: 'Island' });

    expect(await readSpot()).toMatchObject({ sectors: ['Peg 4', 'Peg 5', 'Island'] });
  });

  it('returns the existing spelling of a sector that the spot has', async () => {
    const { context, spot } = await createFishedSpot();

    expect(await addSector(context, { spotId: spot.id, name: 'peg 4' })).toBe('Peg 4');
  });
});

describe('deleteSpot', () => {
  it('marks the spot as deleted', async () => {
    const { context, spot, readSpot } = await createFishedSpot();

    await deleteSpot(context, spot.id);

    expect(await readSpot()).toMatchObject({ deleted: true });
  });

  it("keeps the spot's name on its sessions", async () => {
    const { context, spot, session } = await createFishedSpot();

    await deleteSpot(context, spot.id);

    expect(await getSessionSummary(context.database, session.id)).toMatchObject({
      spotName: 'North Bank',
    });
  });
});
