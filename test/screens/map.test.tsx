import { screen } from 'expo-router/testing-library';
import type { Spot } from '../../src/domain/records';
import { buildSession, buildSpot } from '../builders';
import { createTestApp } from '../createTestApp';
import { insertRecords } from '../logFixtures';
import { layOutMap, pressButton } from '../screenActions';
import { setSubscription } from '../setSubscription';

const DEGREES_PER_METRE = 1 / 111_320;
const northBank = buildSpot({ name: 'North Bank' });

function buildNeighbour(metresAway: number): Spot {
  return buildSpot({ name: 'Mill Pool', lat: northBank.lat + metresAway * DEGREES_PER_METRE });
}

async function createAppWithSpots(...spots: Spot[]) {
  const app = await createTestApp();
  await insertRecords(app.context, { spot: spots });
  async function openMap() {
    await app.launchApp('/map');
    await layOutMap();
  }
  return { ...app, openMap };
}

it('labels a pin with its average rating', async () => {
  const { context, openMap } = await createAppWithSpots(northBank);
  await insertRecords(context, {
    session: [4, 5].map((rating) => buildSession({ spotId: northBank.id, rating })),
  });

  await openMap();

  expect(screen.getByRole('button', { name: /^North Bank pin/ })).toHaveTextContent(/4\.5/);
});

it('opens Spot Detail from a pin', async () => {
  const { openMap } = await createAppWithSpots(northBank);
  await openMap();

  await pressButton('North Bank pin, not rated');

  expect(screen).toHavePathname(`/spot/${northBank.id}`);
});

it('zooms in to separate the pins of spots 300 m apart', async () => {
  const { openMap } = await createAppWithSpots(northBank, buildNeighbour(300));
  await openMap();

  await pressButton('2 spots here');

  expect(screen.getAllByRole('button', { name: / pin, not rated$/ })).toHaveLength(2);
});

it('offers Settings when the position is requested with location denied', async () => {
  const { services, openMap } = await createAppWithSpots();
  services.locator.permission.status = 'denied';
  await openMap();

  await pressButton('Show my position');

  expect(services.dialogs.confirmations).toMatchObject([{ confirmLabel: 'Open Settings' }]);
});

it('does not prompt for the location permission when it opens', async () => {
  const { services, openMap } = await createAppWithSpots(northBank);
  services.locator.permission.status = 'undetermined';

  await openMap();

  expect(services.locator.permission.promptCount).toBe(0);
});

it('unpacks the tiles again after a failure', async () => {
  const { services, openMap } = await createAppWithSpots(northBank);
  jest.spyOn(services.maps, 'openArchive').mockRejectedValueOnce(new Error('Disk full'));
  await openMap();

  await pressButton('Try again');

  expect(screen.queryByText(/^The map didn’t load/)).not.toBeOnTheScreen();
});

it('opens a spot from the list in a build with no map', async () => {
  const { services, launchApp } = await createAppWithSpots(northBank);
  services.maps.TileMap = null;
  await launchApp('/map');

  await pressButton(/^North Bank/);

  expect(screen.getByRole('button', { name: 'Fish here' })).toBeOnTheScreen();
});

it('opens the Paywall from Add spot when the subscription has expired', async () => {
  const { context, openMap } = await createAppWithSpots(northBank);
  await setSubscription(context, 'expired');
  await openMap();

  await pressButton('Add spot');

  expect(screen).toHavePathname('/paywall');
});
