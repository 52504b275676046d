import { screen } from 'expo-router/testing-library';
import { NOW } from '../builders';
import { createTestApp } from '../createTestApp';
import { startTestSession } from '../logFixtures';
import { pressButton, returnToForeground } from '../screenActions';

const NOTICE_TITLE = 'Alerts may be late';

let app: Awaited<ReturnType<typeof createTestApp>>;
let rodId: string;

beforeEach(async () => {
  app = await createTestApp();
  rodId = (await startTestSession(app.context)).rod.id;
});

it('opens Live Session when a widget launches the app', async () => {
  await app.launchApp('/session/live');

  expect(screen).toHavePathname('/session/live');
});

it('shows a pause that the watch sent while the app was closed', async () => {
  app.services.watchConnection.receiveCommand({
    commandId: 'pause-1',
    type: 'pause',
    rodId,
    sentAt: NOW,
  });

  await app.launchApp('/session/live');

  expect(screen.getByText(/Paused/)).toBeOnTheScreen();
});

describe('while exact alarms are denied', () => {
  const exactAlarms = { isAllowed: jest.fn(), openSettings: jest.fn() };

  beforeEach(async () => {
    exactAlarms.isAllowed.mockResolvedValue(false);
    exactAlarms.openSettings.mockReset().mockResolvedValue(undefined);
    app.services.exactAlarms = exactAlarms;
    await app.launchApp('/session/live');
  });

  it('warns that alerts may be late', () => {
    expect(screen.getByText(NOTICE_TITLE)).toBeOnTheScreen();
  });

  it('opens the system switch', async () => {
    await pressButton('Allow');

    expect(exactAlarms.openSettings).toHaveBeenCalledTimes(1);
  });

  it('removes the warning when the app returns with the permission', async () => {
    exactAlarms.isAllowed.mockResolvedValue(true);

    await returnToForeground(app.services);

    expect(screen.queryByText(NOTICE_TITLE)).not.toBeOnTheScreen();
  });
});
