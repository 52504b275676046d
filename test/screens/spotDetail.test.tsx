import { screen } from 'expo-router/testing-library';
import { buildCast, buildCatch, buildSession, buildSpot } from '../builders';
import { createTestApp } from '../createTestApp';
import { insertRecords } from '../logFixtures';
import { pressButton, typeText } from '../screenActions';
import { setSubscription } from '../setSubscription';

/** North Bank has one session in Peg 4, with one fish in 10 rod-hours. */
async function createAppWithFishedSpot() {
  const app = await createTestApp();
  const spot = buildSpot({ name: 'North Bank', sectors: ['Peg 4'] });
  const session = buildSession({ spotId: spot.id, sector: 'Peg 4' });
  await insertRecords(app.context, {
    spot: [spot],
    session: [session],
    cast: [buildCast({ sessionId: session.id })],
    catch: [buildCatch({ sessionId: session.id })],
  });
  async function openSpot() {
    await app.launchApp('/map');
    await pressButton(/^North Bank/);
  }
  return { ...app, spot, openSpot };
}

it("shows a sector's fish per rod-hour", async () => {
  const { openSpot } = await createAppWithFishedSpot();

  await openSpot();

  expect(screen.getByText('0.10 fish per rod-hour · 1 session')).toBeOnTheScreen();
});

it('opens New Session at the spot from Fish here', async () => {
  const { spot, openSpot } = await createAppWithFishedSpot();
  await openSpot();

  await pressButton('Fish here');

  expect(screen).toHavePathnameWithParams(`/session/new?spotId=${spot.id}`);
});

it('shows a renamed sector in the comparison and on its session', async () => {
  const { openSpot } = await createAppWithFishedSpot();
  await openSpot();

  await pressButton('Edit spot');
  await typeText('Sector 1', 'The Point');
  await pressButton('Save spot');

  expect(screen.getAllByText('The Point')).toHaveLength(2);
});

it('asks before deleting a spot that has sessions', async () => {
  const { services, openSpot } = await createAppWithFishedSpot();
  await openSpot();

  await pressButton('Delete spot');

  expect(services.dialogs.confirmations).toMatchObject([
    { title: 'Delete North Bank?', message: expect.stringContaining('stays in History') },
  ]);
});

it('returns to a map without the spot after deleting it', async () => {
  const { openSpot } = await createAppWithFishedSpot();
  await openSpot();

  await pressButton('Delete spot');

  expect(screen.getByText('No spots yet')).toBeOnTheScreen();
});

it('explains a link to a spot that does not exist', async () => {
  const { launchApp } = await createTestApp();

  await launchApp('/spot/unknown');

  expect(screen.getByText('Spot not found')).toBeOnTheScreen();
});

it.each(['Fish here', 'Edit spot', 'Delete spot'])(
  'opens the Paywall from %s when the subscription has expired',
  async (buttonName) => {
    const { context, openSpot } = await createAppWithFishedSpot();
    await setSubscription(context, 'expired');
    await openSpot();

    await pressButton(buttonName);

    expect(screen).toHavePathname('/paywall');
  },
);
