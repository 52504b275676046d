import { fireEvent, screen } from 'expo-router/testing-library';
import { advanceTime, createTestApp, renderApp } from '../createTestApp';
import { createTestServices } from '../createTestServices';

const EMPTY_HOME_TEXT = 'No sessions yet – start your first';

it('opens Sign-in when no credentials are stored', async () => {
  await renderApp(createTestServices());

  expect(screen).toHavePathname('/sign-in');
});

it('opens Home with no network when credentials are stored', async () => {
  const { launchApp } = await createTestApp();

  await launchApp();

  expect(await screen.findByText(EMPTY_HOME_TEXT)).toBeOnTheScreen();
});

describe('when the migration fails', () => {
  async function launchWithNewerSchema() {
    const app = await createTestApp();
    await app.context.database.runScript('PRAGMA user_version = 99');
    await app.launchApp();
    return app;
  }

  it('shows the recovery screen', async () => {
    await launchWithNewerSchema();

    expect(screen.getByText('Your log didn’t open')).toBeOnTheScreen();
  });

  it('keeps the database file', async () => {
    const { services } = await launchWithNewerSchema();

    expect(services.databaseFiles.files.size).toBe(1);
  });

  it('opens the log on a retry that succeeds', async () => {
    const { context } = await launchWithNewerSchema();
    await context.database.runScript('PRAGMA user_version = 1');

    fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
    await advanceTime(0);

    expect(await screen.findByText(EMPTY_HOME_TEXT)).toBeOnTheScreen();
  });
});
