import { screen } from 'expo-router/testing-library';
import { listSpotsWithTotals } from '../../src/db/spots/spotSummaries';
import { buildSpot } from '../builders';
import { advanceTime, createTestApp } from '../createTestApp';
import { insertRecords } from '../logFixtures';
import { layOutMap, moveMap, pressButton, typeText } from '../screenActions';

const DEVICE_POSITION = { lat: 51.69, lon: -1.69 };
const BALATON = { lat: 46.83, lon: 17.73 };

async function createSpotFormApp() {
  const app = await createTestApp();
  async function openForm() {
    await app.launchApp('/map');
    await pressButton('Add spot');
  }
  return { ...app, openForm, listSpots: () => listSpotsWithTotals(app.context.database) };
}

it('creates a spot at the current location with a name and one tap', async () => {
  const { openForm, listSpots } = await createSpotFormApp();
  await openForm();

  await typeText('Name', 'North Bank');
  await pressButton('Save spot');

  expect(await listSpots()).toMatchObject([{ name: 'North Bank', ...DEVICE_POSITION }]);
});

it('keeps pasted coordinates when a slow position fix arrives', async () => {
  const { services, openForm } = await createSpotFormApp();
  services.locator.getPosition = () =>
    new Promise((resolve) => setTimeout(() => resolve(DEVICE_POSITION), 5000));
  await openForm();

  await typeText('Coordinates', '46.83, 17.73');
  await advanceTime(5000);

  expect(screen.getByLabelText('Coordinates')).toHaveDisplayValue('46.83, 17.73');
});

it('says so when the device finds no position', async () => {
  const { services, openForm } = await createSpotFormApp();
  services.locator.getPosition = () => Promise.reject(new Error('Position timeout'));

  await openForm();

  expect(screen.getByText(/couldn’t find your position/)).toBeOnTheScreen();
});

it('shows an error for a missing name', async () => {
  const { openForm } = await createSpotFormApp();
  await openForm();

  await pressButton('Save spot');

  expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
});

it('closes without a question when only the position has been filled in', async () => {
  const { services, openForm } = await createSpotFormApp();
  await openForm();

  await pressButton('Close');

  expect(services.dialogs.confirmations).toEqual([]);
});

it('asks before discarding a typed name', async () => {
  const { services, openForm } = await createSpotFormApp();
  await openForm();

  await typeText('Name', 'North Bank');
  await pressButton('Close');

  expect(services.dialogs.confirmations).toMatchObject([{ title: 'Discard your changes?' }]);
});

describe('with location denied', () => {
  async function openNamedForm() {
    const app = await createSpotFormApp();
    app.services.locator.permission.status = 'denied';
    await app.openForm();
    await typeText('Name', 'Balaton');
    return app;
  }

  it('offers Settings', async () => {
    await openNamedForm();

    expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  });

  it('saves pasted coordinates', async () => {
    const { listSpots } = await openNamedForm();

    await typeText('Coordinates', '46,83 17,73');
    await pressButton('Save spot');

    expect(await listSpots()).toMatchObject([BALATON]);
  });

  it('saves the position under the crosshair', async () => {
    const { listSpots } = await openNamedForm();
    await pressButton('Choose on map');
    await layOutMap();

    moveMap({ ...BALATON, zoom: 10 });
    await pressButton('Use this position');
    await pressButton('Save spot');

    expect(await listSpots()).toMatchObject([BALATON]);
  });
});

describe('Pick on map', () => {
  async function openPicker() {
    const { context, launchApp } = await createTestApp();
    await insertRecords(context, {
      spot: [buildSpot(), buildSpot({ name: 'Mill Pool', lat: 52 })],
    });
    await launchApp('/session/new');
    await pressButton('Pick on map');
    await layOutMap();
  }

  it('selects the spot of a pressed pin in New Session', async () => {
    await openPicker();

    await pressButton(/^Mill Pool pin/);

    expect(screen.getByRole('radio', { name: /^Mill Pool/ })).toBeChecked();
  });

  it('selects a spot created at the crosshair in New Session', async () => {
    await openPicker();

    moveMap({ ...BALATON, zoom: 10 });
    await pressButton('New spot here');
    await typeText('Name', 'Balaton');
    await pressButton('Save spot');

    expect(screen.getByRole('radio', { name: /^Balaton/ })).toBeChecked();
  });
});
