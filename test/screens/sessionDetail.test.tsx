import { screen } from 'expo-router/testing-library';
import { findRecord } from '../../src/db/records';
import { insertBite, insertCatch, RECAST_TIME } from '../catchFixtures';
import { createCatchEntryApp, createEndedSessionApp } from '../catchScreens';
import { createTestApp } from '../createTestApp';
import { confirmPicker, pressButton, pressRadio, typeText } from '../screenActions';
import { setSubscription } from '../setSubscription';

/** Opens a session whose only event is a bite on "Left" at 07:00. */
async function openSessionWithBite() {
  const app = await createEndedSessionApp();
  const bite = await insertBite(app.context, { rodId: app.rodId, outcome: 'missed' });
  await app.openSession();
  const readSession = () => findRecord(app.context.database, 'session', app.session.id);
  return { ...app, bite, readSession };
}

describe('the summary', () => {
  it('totals the weight of the catches', async () => {
    const { context, rodId, openSession } = await createEndedSessionApp();
    await insertCatch(context, { rodId, weightKg: 14.1 });
    await insertCatch(context, { rodId, weightKg: 9.8 });

    await openSession();

    expect(screen.getByLabelText('23.9 kg total')).toBeOnTheScreen();
  });

  it('shows the best weight unrounded', async () => {
    const { context, rodId, openSession } = await createEndedSessionApp();
    await insertCatch(context, { rodId, weightKg: 15.25 });

    await openSession();

    expect(screen.getByLabelText('15.25 kg best')).toBeOnTheScreen();
  });

  it('lists each setup that a rod was cast with', async () => {
    await openSessionWithBite();

    await pressButton(/^Left.*2 casts/);

    expect(screen.getByText('Pink pop-up')).toBeOnTheScreen();
    expect(screen.getByText('Tiger nut')).toBeOnTheScreen();
  });

  it('calls a session with no bite a blank', async () => {
    const { openSession } = await createEndedSessionApp();

    await openSession();

    expect(screen.getByText('A blank')).toBeOnTheScreen();
  });

  it('does not offer Delete for a running session', async () => {
    const { rod, launchApp } = await createCatchEntryApp();

    await launchApp(`/session/${rod.sessionId}`);

    expect(screen.getByText('This session is still running.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Delete session' })).not.toBeOnTheScreen();
  });

  it('offers no correction when the subscription has expired', async () => {
    const { context, openSession } = await createEndedSessionApp();
    await setSubscription(context, 'expired');

    await openSession();

    expect(screen.getByText(/read-only/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^(Add|Edit|Delete|Rate)/ })).not.toBeOnTheScreen();
  });

  it('says that a session which is not in the log has been deleted', async () => {
    const { launchApp } = await createTestApp();

    await launchApp('/session/deleted-id');

    expect(screen.getByText('This session is gone')).toBeOnTheScreen();
  });
});

describe('bite and catch corrections', () => {
  it('adds a catch on the chosen rod at the chosen time', async () => {
    const { services, rightCast, listCatches } = await openSessionWithBite();

    await pressButton('Add catch');
    await typeText('Weight in kg', '4');
    await pressRadio('Right');
    await pressButton('Change the time');
    await confirmPicker(services, '2026-10-09T11:00');
    await pressButton('Save catch');

    expect(await listCatches()).toMatchObject([{ castId: rightCast.id, at: RECAST_TIME }]);
  });

  it('adds a bite at a time picked in the time zone of the session', async () => {
    const { services, openSession } = await createEndedSessionApp({ utcOffsetMinutes: 120 });
    await openSession();

    await pressButton('Add bite');
    await pressButton('Change the time');
    await confirmPicker(services, '2026-10-09T09:30');
    await pressButton('Save');

    expect(screen.getByText('09:30')).toBeOnTheScreen();
  });

  it('changes the outcome of a bite', async () => {
    await openSessionWithBite();

    await pressButton(/Bite · missed/);
    await pressRadio('Lost');
    await pressButton('Save');

    expect(screen.getByText('Bite · lost')).toBeOnTheScreen();
  });

  it('logs a catch for a bite', async () => {
    const { bite, listCatches } = await openSessionWithBite();

    await pressButton(/Bite · missed/);
    await pressButton('Landed it? Log the catch');
    await typeText('Weight in kg', '4');
    await pressButton('Save catch');

    expect(await listCatches()).toMatchObject([{ biteId: bite.id }]);
  });

  it('deletes a bite', async () => {
    await openSessionWithBite();

    await pressButton(/Bite · missed/);
    await pressButton('Delete bite');

    expect(screen.getByText('A blank')).toBeOnTheScreen();
  });
});

describe('session corrections', () => {
  it('saves a rating', async () => {
    const { readSession } = await openSessionWithBite();

    await pressButton('Rate this session');
    await pressRadio('4 stars');

    expect(await readSession()).toMatchObject({ rating: 4 });
  });

  it('saves the fields of the edit form', async () => {
    const { services, readSession } = await openSessionWithBite();

    await pressButton('Edit session');
    await typeText('Title (optional)', ' Autumn day ');
    await pressRadio('Dam wall');
    await pressButton(/^End/);
    await confirmPicker(services, '2026-10-09T11:00');
    await pressButton('Save');

    const expected = { title: 'Autumn day', sector: 'Dam wall', endedAt: RECAST_TIME };
    expect(await readSession()).toMatchObject(expected);
  });

  it('explains why the start cannot move past a bite', async () => {
    const { services } = await openSessionWithBite();

    await pressButton('Edit session');
    await pressButton(/^Start/);
    await confirmPicker(services, '2026-10-09T08:00');

    expect(screen.getByRole('alert')).toHaveTextContent(/before its first bite/);
  });

  it('leaves the screen after deleting the session', async () => {
    const { readSession } = await openSessionWithBite();

    await pressButton('Delete session');

    expect(await readSession()).toBeNull();
    expect(screen).toHavePathname('/');
  });

  it('keeps the session when the deletion is cancelled', async () => {
    const { services, readSession } = await openSessionWithBite();
    services.dialogs.shouldConfirm = false;

    await pressButton('Delete session');

    expect(await readSession()).not.toBeNull();
  });
});

it('opens a clone in Rod Setup', async () => {
  await openSessionWithBite();

  await pressButton('Clone session');

  expect(screen).toHavePathname('/session/setup');
});
