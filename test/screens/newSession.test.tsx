import { fireEvent, screen } from 'expo-router/testing-library';
import { readSessionDraft } from '../../src/db/setup/sessionDraft';
import { buildSpot } from '../builders';
import { createTestApp } from '../createTestApp';
import { insertRecords } from '../logFixtures';
import { pressButton, pressRadio, typeText } from '../screenActions';
import { insertPastSession } from '../setupFixtures';

const spot = buildSpot({ sectors: ['Peg 4'] });

type PastRods = Parameters<typeof insertPastSession>[1]['rods'];

/** Opens New Session with one spot, which has a past session for each element of `pastRods`. */
async function openNewSession(...pastRods: PastRods[]) {
  const app = await createTestApp();
  await insertRecords(app.context, { spot: [spot] });
  for (const rods of pastRods) await insertPastSession(app.context, { spotId: spot.id, rods });
  await app.launchApp('/session/new');
  return app;
}

describe('the spot', () => {
  const farSpot = buildSpot({
    name: 'Mill Pool',
    lat: spot.lat + 1,
    createdAt: spot.createdAt + 1,
  });

  it('defaults to the nearest', async () => {
    const { context, launchApp } = await createTestApp();
    await insertRecords(context, { spot: [farSpot, spot] });

    await launchApp('/session/new');

    expect(screen.getByRole('radio', { name: /North Bank/ })).toBeChecked();
  });

  it('follows the spotId parameter', async () => {
    const { context, launchApp } = await createTestApp();
    await insertRecords(context, { spot: [farSpot, spot] });

    await launchApp(`/session/new?spotId=${farSpot.id}`);

    expect(screen.getByRole('radio', { name: /Mill Pool/ })).toBeChecked();
  });

  it('is created by the main button while there is none', async () => {
    const { launchApp } = await createTestApp();
    await launchApp('/session/new');

    await pressButton('Add your first spot');

    expect(screen).toHavePathname('/spot/new');
  });
});

it('stores the entered details in the draft', async () => {
  const { context } = await openNewSession();

  await pressRadio('Peg 4');
  await pressRadio('Feeder');
  await typeText('Title (optional)', 'Club match');
  fireEvent.press(screen.getByRole('checkbox', { name: 'Overnight' }));
  await pressButton('Set up rods');

  expect(await readSessionDraft(context.database)).toMatchObject({
    spotId: spot.id,
    sector: 'Peg 4',
    fishingType: 'feeder',
    title: 'Club match',
    overnight: true,
  });
});

describe('after a new spot is saved', () => {
  async function createSpot() {
    await pressButton(/New spot here/);
    await typeText('Name', 'Heron Pit');
    await typeText('Sector 1', 'Dam wall');
    await pressButton('Save spot');
  }

  it('selects the spot and its sector', async () => {
    await openNewSession();

    await createSpot();

    expect(screen.getByRole('radio', { name: /Heron Pit/ })).toBeChecked();
    expect(screen.getByRole('radio', { name: 'Dam wall' })).toBeChecked();
  });

  it('keeps the title that was typed before', async () => {
    await openNewSession();
    await typeText('Title (optional)', 'Club match');

    await createSpot();

    expect(screen.getByLabelText('Title (optional)')).toHaveDisplayValue('Club match');
  });
});

it('selects a sector that has just been added', async () => {
  await openNewSession();

  await pressButton('Add sector');
  await typeText('Sector name', 'The Point');
  await pressButton('Save');

  expect(screen.getByRole('radio', { name: 'The Point' })).toBeChecked();
});

it('shows an error for a title of 61 characters', async () => {
  await openNewSession();

  await typeText('Title (optional)', 'x'.repeat(61));

  expect(screen.getByRole('alert')).toHaveTextContent(/60 characters/);
});

describe('the suggestion', () => {
  const rod = { rig: 'Chod', hookBait: 'Wafter', timerMinutes: 45, distance: 72, catchCount: 2 };

  it('states its evidence', async () => {
    await openNewSession([rod], [rod]);

    expect(
      screen.getByText('Chod + Wafter: 4 fish in 20 rod-hours, over 2 sessions'),
    ).toBeOnTheScreen();
  });

  it('marks less than 3 rod-hours as a small sample', async () => {
    await openNewSession([{ ...rod, rodHours: 1 }], [{ ...rod, rodHours: 1.5 }]);

    expect(screen.getByText(/2.5 rod-hours, over 2 sessions \(small sample\)/)).toBeOnTheScreen();
  });

  it('is titled "Most used here" when nothing was caught', async () => {
    await openNewSession([{ catchCount: 0 }], [{ catchCount: 0 }]);

    expect(screen.getByText('Most used here')).toBeOnTheScreen();
  });

  it('is absent after a single session', async () => {
    await openNewSession([rod]);

    expect(screen.queryByRole('button', { name: 'Apply' })).not.toBeOnTheScreen();
  });

  it('is reverted by Undo', async () => {
    const { context } = await openNewSession([rod, rod], [rod, rod]);
    await pressButton('Apply');

    await pressButton('Undo');

    expect((await readSessionDraft(context.database))?.rods).toMatchObject([
      { name: 'Rod 1', rig: '' },
    ]);
  });
});
