import { screen } from 'expo-router/testing-library';
import { readSessionDraft, writeSessionDraft } from '../../src/db/setup/sessionDraft';
import { listLiveSessions } from '../../src/lib/session/liveSessions';
import { saveDefaultSetup } from '../../src/lib/setup/defaultSetup';
import { buildRodPlan, buildSessionDraft, buildSpot } from '../builders';
import { createTestApp } from '../createTestApp';
import { insertRecords } from '../logFixtures';
import { pressButton } from '../screenActions';
import { insertPastSession } from '../setupFixtures';

const spot = buildSpot();

async function createAppWithPastSession() {
  const app = await createTestApp();
  await insertRecords(app.context, { spot: [spot] });
  await insertPastSession(app.context, {
    spotId: spot.id,
    rods: [{ rig: 'Chod' }, { rig: 'Zig' }],
  });
  return app;
}

describe('Clone last', () => {
  it('runs the timers of the last setup after two taps from Home', async () => {
    const { context, launchApp } = await createAppWithPastSession();
    await launchApp();

    await pressButton('Clone last');
    await pressButton('Start');

    const [liveSession] = await listLiveSessions(context);
    expect(liveSession.rods).toMatchObject([
      { rig: 'Chod', timerState: 'running' },
      { rig: 'Zig', timerState: 'running' },
    ]);
  });

  it('keeps a stored draft when its replacement is declined', async () => {
    const { context, services, launchApp } = await createAppWithPastSession();
    const draft = buildSessionDraft({ spotId: spot.id });
    await writeSessionDraft(context.database, draft);
    services.dialogs.shouldConfirm = false;
    await launchApp();

    await pressButton('Clone last');

    expect(await readSessionDraft(context.database)).toEqual(draft);
  });

  it('opens New Session when the spot has been deleted', async () => {
    const { context, launchApp } = await createAppWithPastSession();
    await insertRecords(context, { spot: [{ ...spot, deleted: true }] });
    await launchApp();

    await pressButton('Clone last');

    expect(screen).toHavePathname('/session/new');
  });
});

describe('a draft whose spot has been deleted', () => {
  async function resumeDraft() {
    const app = await createAppWithPastSession();
    const deletedSpot = buildSpot({ name: 'Mill Pool', deleted: true });
    await insertRecords(app.context, { spot: [deletedSpot] });
    await writeSessionDraft(app.context.database, buildSessionDraft({ spotId: deletedSpot.id }));
    await app.launchApp();
    await pressButton('Continue');
    return app;
  }

  it('cannot be started', async () => {
    await resumeDraft();

    expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
  });

  it('starts with its rods at another spot', async () => {
    const { context } = await resumeDraft();

    await pressButton('Pick a spot');
    await pressButton('Set up rods');
    await pressButton('Start');

    expect(await listLiveSessions(context)).toMatchObject([
      { session: { spotId: spot.id }, rods: [{ name: 'Left' }] },
    ]);
  });
});

describe('Use default', () => {
  it('sets up the default rods', async () => {
    const { context, launchApp } = await createAppWithPastSession();
    await saveDefaultSetup(context, { rods: [buildRodPlan({ name: 'Margin' })], markers: [] });
    await launchApp();

    await pressButton('Use default');
    await pressButton('Set up rods');

    expect(screen.getByRole('button', { name: /Margin/ })).toBeOnTheScreen();
  });

  it('is offered before the first session', async () => {
    const { context, launchApp } = await createTestApp();
    await saveDefaultSetup(context, { rods: [buildRodPlan()], markers: [] });

    await launchApp();

    expect(screen.getByRole('button', { name: 'Use default' })).toBeOnTheScreen();
  });

  it('explains how to save a default when there is none', async () => {
    const { services, launchApp } = await createAppWithPastSession();
    await launchApp();

    await pressButton('Use default');

    expect(services.dialogs.alerts).toMatchObject([{ title: 'No default setup yet' }]);
  });
});
