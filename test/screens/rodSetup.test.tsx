import { screen } from 'expo-router/testing-library';
import { Modal } from 'react-native';
import { ROD_COLOURS } from '../../src/constants/rodColours';
import { readSessionDraft, writeSessionDraft } from '../../src/db/setup/sessionDraft';
import type { SessionDraft } from '../../src/domain/setup/sessionDraft';
import { listLiveSessions } from '../../src/lib/session/liveSessions';
import { findDefaultSetup } from '../../src/lib/setup/defaultSetup';
import { buildMarker, buildRodPlan, buildSession, buildSessionDraft, buildSpot } from '../builders';
import { createTestApp, killApp } from '../createTestApp';
import { insertRecords } from '../logFixtures';
import { pressButton, pressButtonsAtOnce, pressRadio, typeText } from '../screenActions';
import { setSubscription } from '../setSubscription';
import { insertPastSession } from '../setupFixtures';

const spot = buildSpot();

async function createAppWithDraft(draft: Partial<SessionDraft> = {}) {
  const app = await createTestApp();
  await insertRecords(app.context, { spot: [spot] });
  await writeSessionDraft(app.context.database, buildSessionDraft({ spotId: spot.id, ...draft }));
  return { ...app, readDraft: () => readSessionDraft(app.context.database) };
}

async function openRodSetup(draft: Partial<SessionDraft> = {}) {
  const app = await createAppWithDraft(draft);
  await app.launchApp('/session/setup');
  return app;
}

async function openRodEditor(draft: Partial<SessionDraft> = {}) {
  const app = await openRodSetup(draft);
  await pressButton(/Left/);
  return app;
}

it('resumes the draft from Home after an app kill', async () => {
  const { launchApp } = await openRodSetup();
  await pressButton('Add rod');
  await killApp();

  await launchApp();
  await pressButton('Continue');

  expect(screen.getByRole('button', { name: /Rod 2/ })).toBeOnTheScreen();
});

it('starts with a rod that was added but has not been rendered yet', async () => {
  const { context } = await openRodSetup();

  await pressButtonsAtOnce('Add rod', 'Start');

  const [liveSession] = await listLiveSessions(context);
  expect(liveSession.rods).toHaveLength(2);
});

it('shows no error after a double tap on Start', async () => {
  const { services } = await openRodSetup();

  await pressButtonsAtOnce('Start', 'Start');

  expect(services.dialogs.alerts).toEqual([]);
});

it('disables Start while another session is running', async () => {
  const { context, launchApp } = await createAppWithDraft();
  await insertRecords(context, { session: [buildSession({ state: 'running', endedAt: null })] });

  await launchApp('/session/setup');

  expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
});

it('disables Add rod at six rods', async () => {
  const colours = Object.values(ROD_COLOURS).slice(0, 6);

  await openRodSetup({ rods: colours.map((colour) => buildRodPlan({ colour })) });

  expect(screen.getByRole('button', { name: 'Add rod' })).toBeDisabled();
});

it('saves the rods as the default setup', async () => {
  const { context } = await openRodSetup();

  await pressButton('Save as default');

  expect((await findDefaultSetup(context.database))?.rods).toEqual([buildRodPlan()]);
});

it('deletes the draft when it is discarded', async () => {
  const { readDraft } = await openRodSetup();

  await pressButton('Discard this setup');

  expect(await readDraft()).toBeNull();
});

describe('the rod editor', () => {
  it('fills a field from a quick pick', async () => {
    const { readDraft } = await openRodEditor();

    await pressRadio('Chod');
    await pressButton('Save');

    expect((await readDraft())?.rods).toMatchObject([{ rig: 'Chod' }]);
  });

  it('clears a field when its quick pick is pressed again', async () => {
    await openRodEditor({ rods: [buildRodPlan({ stickMix: 'Krill' })] });

    await pressRadio('Krill');

    expect(screen.getByLabelText('PVA stick mix')).toHaveDisplayValue('');
  });

  it('disables the colour of another rod', async () => {
    await openRodEditor({
      rods: [buildRodPlan(), buildRodPlan({ name: 'Right', colour: ROD_COLOURS.blue })],
    });

    expect(screen.getByRole('radio', { name: 'Blue, used by Right' })).toBeDisabled();
  });

  it('shows an inline error for a timer of 601 minutes', async () => {
    await openRodEditor();

    await typeText('Timer', '601');
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter whole minutes from 1 to 600.');
  });

  it('keeps the value and unit of an unedited distance', async () => {
    const distance = { distance: 14.5, distanceUnit: 'wraps' } as const;
    const { readDraft } = await openRodEditor({ rods: [buildRodPlan(distance)] });

    await pressButton('Save');

    expect((await readDraft())?.rods).toMatchObject([distance]);
  });

  it('applies a unit that is picked after the distance was typed', async () => {
    const { readDraft } = await openRodEditor();

    await typeText('Distance', '18');
    await pressRadio('wraps');
    await pressButton('Save');

    expect((await readDraft())?.rods).toMatchObject([{ distance: 18, distanceUnit: 'wraps' }]);
  });

  it('takes the distance of the picked marker', async () => {
    const marker = buildMarker({ distance: 18, distanceUnit: 'wraps' });
    const { readDraft } = await openRodEditor({ markers: [marker] });

    await pressRadio('Gravel bar');
    await pressButton('Save');

    expect((await readDraft())?.rods).toMatchObject([
      { markerId: marker.id, distance: 18, distanceUnit: 'wraps' },
    ]);
  });

  it('keeps typed text when discarding is declined', async () => {
    const { services } = await openRodEditor();
    services.dialogs.shouldConfirm = false;

    await typeText('Name', 'Margin');
    await pressButton('Close');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Margin');
  });

  it('keeps typed text when the write fails', async () => {
    const { context } = await openRodEditor();
    await context.database.runScript('PRAGMA query_only = ON');

    await typeText('Name', 'Margin');
    await pressButton('Save');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Margin');
  });
});

describe('an expiry while the rod editor is open', () => {
  async function saveAfterExpiry() {
    const { context } = await openRodEditor();
    await typeText('Rig', 'Slip D');
    await setSubscription(context, 'expired');
    await pressButton('Save');
  }

  it('hides the modal, which would cover the Paywall', async () => {
    await saveAfterExpiry();

    expect(screen).toHavePathname('/paywall');
    expect(screen.UNSAFE_getByType(Modal).props.visible).toBe(false);
  });

  it('keeps the typed text until the Paywall closes', async () => {
    await saveAfterExpiry();

    await pressButton('Close');

    expect(screen.getByLabelText('Rig')).toHaveDisplayValue('Slip D');
  });
});

describe('markers', () => {
  it('adds a marker to the distance chart', async () => {
    await openRodSetup();

    await pressButton('Add marker');
    await typeText('Name', 'Silt');
    await typeText('Distance', '52,5');
    await pressButton('Save');

    expect(screen.getByLabelText('Left at 60 m. Silt at 52.5 m.')).toBeOnTheScreen();
  });

  it('copies the last markers of the sector', async () => {
    const { context, launchApp, readDraft } = await createAppWithDraft({ sector: 'Peg 4' });
    const session = await insertPastSession(context, { spotId: spot.id, sector: 'Peg 4' });
    await insertRecords(context, { marker: [buildMarker({ sessionId: session.id })] });
    await launchApp('/session/setup');

    await pressButton('Use markers from last time');

    expect((await readDraft())?.markers).toMatchObject([{ label: 'Gravel bar' }]);
  });
});
