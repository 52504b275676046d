import { screen } from 'expo-router/testing-library';
import { buildCatch, buildSpot } from '../builders';
import { createTestApp } from '../createTestApp';
import { insertRecords } from '../logFixtures';
import { pressButton, pressRadio } from '../screenActions';
import { insertPastSession } from '../setupFixtures';

it('opens on the month of the latest session', async () => {
  const { context, launchApp } = await createTestApp();
  await insertPastSession(context, { daysAgo: 60 });

  await launchApp('/analytics');

  expect(screen.getByRole('heading', { name: 'August 2026' })).toBeOnTheScreen();
});

it('leads from an empty period to the nearest one with a session', async () => {
  const { context, launchApp } = await createTestApp();
  await insertPastSession(context, { daysAgo: 60 });
  await launchApp('/analytics');
  await pressButton('Later period');

  await pressButton('Show August 2026');

  expect(screen.getByLabelText('1 session')).toBeOnTheScreen();
});

it('covers the whole year when Year is selected', async () => {
  const { context, launchApp } = await createTestApp();
  await insertPastSession(context, { daysAgo: 2 });
  await insertPastSession(context, { daysAgo: 60 });
  await launchApp('/analytics');

  await pressRadio('Year');

  expect(screen.getByLabelText('2 sessions')).toBeOnTheScreen();
});

it.each([
  { chip: 'Spot: All spots', option: /Mill Pool/ },
  { chip: 'Fishing type: All types', option: /Feeder/ },
])('filters the sessions by $option', async ({ chip, option }) => {
  const { context, launchApp } = await createTestApp();
  const spot = buildSpot({ name: 'Mill Pool' });
  await insertRecords(context, { spot: [spot] });
  await insertPastSession(context, { spotId: spot.id, fishingType: 'feeder' });
  await insertPastSession(context, {});
  await launchApp('/analytics');

  await pressButton(chip);
  await pressRadio(option);

  expect(screen.getByLabelText('1 session')).toBeOnTheScreen();
});

it.each([
  { rodHours: 20, expected: '3 fish in 20 rod-hours' },
  { rodHours: 1.5, expected: '3 fish in 1.5 rod-hours (small sample)' },
])('shows "$expected" under a setup’s rate', async ({ rodHours, expected }) => {
  const { context, launchApp } = await createTestApp();
  await insertPastSession(context, { rods: [{ rodHours, catchCount: 3 }] });

  await launchApp('/analytics');

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('opens the catch of a personal best', async () => {
  const { context, launchApp } = await createTestApp();
  const session = await insertPastSession(context, {});
  const bestCatch = buildCatch({ sessionId: session.id, species: 'tench' });
  await insertRecords(context, { catch: [bestCatch] });
  await launchApp('/analytics');

  await pressButton(/Tench/);

  expect(screen).toHavePathname(`/catch/${bestCatch.id}`);
});
