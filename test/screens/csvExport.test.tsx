import { screen } from 'expo-router/testing-library';
import { createTestApp } from '../createTestApp';
import { pressButton } from '../screenActions';
import { setSubscription } from '../setSubscription';
import { insertPastSession } from '../setupFixtures';

it.each(['catches', 'sessions'])(
  'exports %s after the subscription has expired',
  async (tableName) => {
    const { context, services, launchApp } = await createTestApp();
    await insertPastSession(context, { rods: [{ catchCount: 1 }] });
    await setSubscription(context, 'expired');
    await launchApp('/settings');

    await pressButton(new RegExp(`Export ${tableName}`));

    expect(services.sharing.csvFiles).toMatchObject([
      { fileName: `bankstick-${tableName}-2026-10-10.csv` },
    ]);
  },
);

it('says that there is nothing to export from an empty log', async () => {
  const { launchApp } = await createTestApp();
  await launchApp('/settings');

  await pressButton(/Export catches/);

  expect(screen.getByText('There is nothing to export yet.')).toBeOnTheScreen();
});
