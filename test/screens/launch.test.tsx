import { screen } from 'expo-router/testing-library';
import { buildSpot } from '../builders';
import { createTestApp, renderApp } from '../createTestApp';
import { createTestServices } from '../createTestServices';
import { insertRecords } from '../logFixtures';
import { pressButton } from '../screenActions';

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
    await insertRecords(app.context, { spot: [buildSpot()] });
    const [sqlite] = app.services.databaseFiles.files.values();
    const schemaVersion = Number(sqlite.pragma('user_version', { simple: true }));
    sqlite.pragma(`user_version = ${schemaVersion + 1}`);
    await app.launchApp();
    return { ...app, restoreSchemaVersion: () => sqlite.pragma(`user_version = ${schemaVersion}`) };
  }

  it('shows the recovery screen', async () => {
    await launchWithNewerSchema();

    expect(screen.getByText('Your log didn’t open')).toBeOnTheScreen();
  });

  it('keeps the log', async () => {
    const { context } = await launchWithNewerSchema();

    expect(await context.database.getAll('SELECT id FROM spots')).toHaveLength(1);
  });

  it('opens the log on a retry that succeeds', async () => {
    const { restoreSchemaVersion } = await launchWithNewerSchema();
    restoreSchemaVersion();

    await pressButton('Try again');

    expect(await screen.findByText(EMPTY_HOME_TEXT)).toBeOnTheScreen();
  });
});
