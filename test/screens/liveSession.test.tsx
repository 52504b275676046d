import { screen } from 'expo-router/testing-library';
import { ROD_COLOURS } from '../../src/constants/rodColours';
import { getRecord } from '../../src/db/records';
import { listSessionBites } from '../../src/db/tables/bites';
import { listRunningSessions } from '../../src/db/tables/sessions';
import type { SessionDraft } from '../../src/domain/setup/sessionDraft';
import { HOUR_MS, MINUTE_MS } from '../../src/domain/time';
import { buildRodPlan, buildSession, NOW } from '../builders';
import { advanceTime, createTestApp } from '../createTestApp';
import { insertRecords, startTestSession } from '../logFixtures';
import { pressButton, pressRadio, typeText } from '../screenActions';

async function openLiveSession(draft: Partial<SessionDraft> = {}) {
  const { context, services, launchApp } = await createTestApp();
  const { session } = await startTestSession(context, draft);
  await launchApp('/session/live');
  return {
    context,
    services,
    session,
    listBites: () => listSessionBites(context.database, session.id),
    readSession: () => getRecord(context.database, 'session', session.id),
  };
}

describe('a rod card', () => {
  it('counts down without reading the database', async () => {
    const { services } = await openLiveSession();
    const [sqlite] = services.databaseFiles.files.values();
    const prepareSpy = jest.spyOn(sqlite, 'prepare');

    await advanceTime(1000);

    expect(screen.getByText('19:59')).toBeOnTheScreen();
    expect(prepareSpy).not.toHaveBeenCalled();
  });

  it('counts up in whole hours from ten hours after expiry', async () => {
    await openLiveSession();
    jest.setSystemTime(NOW + 20 * MINUTE_MS + 12 * HOUR_MS);

    await advanceTime(1000);

    expect(screen.getByText('+12 h')).toBeOnTheScreen();
  });

  it('saves one bite for a double tap', async () => {
    const { listBites } = await openLiveSession();

    await pressButton('Bite on Left');
    await pressButton('Bite on Left');

    expect(await listBites()).toHaveLength(1);
  });

  it('stays paused after a double tap on Pause', async () => {
    await openLiveSession();

    await pressButton('Pause Left');
    await pressButton('Start Left');

    expect(screen.getByText('Paused')).toBeOnTheScreen();
  });

  it('runs again when Stop is undone', async () => {
    await openLiveSession();
    await pressButton('Stop Left');

    await pressButton('Undo');

    expect(screen.getByText('Running')).toBeOnTheScreen();
  });

  it('shows an error when its write fails', async () => {
    const { context, services } = await openLiveSession();
    await context.database.runScript('PRAGMA query_only = ON');

    await pressButton('Bite on Left');

    expect(services.dialogs.alerts).toMatchObject([{ title: 'That didn’t work' }]);
  });
});

describe('the bite panel', () => {
  async function openBitePanel() {
    const liveSession = await openLiveSession();
    await pressButton('Bite on Left');
    return liveSession;
  }

  it('saves the outcome', async () => {
    const { listBites } = await openBitePanel();

    await pressButton('Lost');

    expect(await listBites()).toMatchObject([{ outcome: 'lost' }]);
  });

  it('deletes the bite on Undo', async () => {
    const { listBites } = await openBitePanel();

    await pressButton('Undo');

    expect(await listBites()).toEqual([]);
  });

  it('stays open while the rod is paused', async () => {
    await openBitePanel();

    await pressButton('Pause Left');

    expect(screen.getByRole('button', { name: 'Lost' })).toBeOnTheScreen();
  });

  it('returns after the Undo panel of another rod', async () => {
    const rods = [buildRodPlan(), buildRodPlan({ name: 'Right', colour: ROD_COLOURS.blue })];
    await openLiveSession({ rods });
    await pressButton('Bite on Left');

    await pressButton('Stop Right');
    await pressButton('Close');

    expect(screen.getByText(/Bite on Left saved/)).toBeOnTheScreen();
  });

  it('does not return after its own rod is recast', async () => {
    await openBitePanel();

    await pressButton('Recast Left');
    await advanceTime(10_000);

    expect(screen.queryByText(/Bite on Left saved/)).not.toBeOnTheScreen();
  });

  it('takes the rod out of the water on "Reel in to recast"', async () => {
    await openBitePanel();

    await pressButton('Reel in to recast');

    expect(screen.getByText('Out of the water')).toBeOnTheScreen();
  });
});

describe('a catch', () => {
  async function logCatchAfterFiveMinutes(saveButtonName: string) {
    await openLiveSession();
    jest.setSystemTime(NOW + 5 * MINUTE_MS);
    await pressButton('Catch on Left');
    await typeText('Weight in kg', '2');
    await pressButton(saveButtonName);
  }

  it.each([
    ['Save catch', '15:00'],
    ['Save and recast', '20:00'],
  ])('after "%s" leaves the timer at %s', async (saveButtonName, expectedCountdown) => {
    await logCatchAfterFiveMinutes(saveButtonName);

    expect(screen.getByText(expectedCountdown)).toBeOnTheScreen();
  });

  it('can be corrected without leaving the session', async () => {
    await logCatchAfterFiveMinutes('Save catch');

    await pressButton(/Last catch/);
    await pressButton('Edit catch');
    await typeText('Weight in kg', '3');
    await pressButton('Save catch');
    await pressButton('Back');

    expect(screen.getByRole('button', { name: /Last catch/ })).toHaveTextContent(/3.0 kg/);
  });
});

it('opens the timeline of the running session', async () => {
  const { session } = await openLiveSession();

  await pressButton(/Timeline/);

  expect(screen).toHavePathname(`/session/${session.id}`);
});

describe('ending the session', () => {
  it('opens Session Detail', async () => {
    const { session } = await openLiveSession();

    await pressButton('End session');
    await pressButton('End and save');

    expect(screen).toHavePathname(`/session/${session.id}`);
  });

  it('saves the rating', async () => {
    const { readSession } = await openLiveSession();

    await pressButton('End session');
    await pressRadio('4 stars');
    await pressButton('End and save');

    expect((await readSession()).rating).toBe(4);
  });

  it('proposes the last action as the end time after over 12 hours', async () => {
    const { readSession } = await openLiveSession();
    jest.setSystemTime(NOW + 12 * HOUR_MS + MINUTE_MS);

    await pressButton('End session');
    await pressButton('End and save');

    expect((await readSession()).endedAt).toBe(NOW);
  });
});

it('ends only the chosen one of two running sessions', async () => {
  const { context, launchApp } = await createTestApp();
  const { session, spot } = await startTestSession(context);
  const otherSession = buildSession({
    spotId: spot.id,
    sector: 'Dam',
    state: 'running',
    endedAt: null,
  });
  await insertRecords(context, { session: [otherSession] });
  await launchApp();

  await pressButton(/^End the session at North Bank · Dam/);
  await pressButton('End and save');

  expect(await listRunningSessions(context.database)).toEqual([session]);
});
