import { act, screen } from 'expo-router/testing-library';
import { ROD_COLOURS } from '../../src/constants/rodColours';
import { writeSessionDraft } from '../../src/db/setup/sessionDraft';
import { listSessionCasts } from '../../src/db/tables/casts';
import { MINUTE_MS } from '../../src/domain/time';
import type { AlertResponse } from '../../src/services/notifier';
import type { PermissionStatus } from '../../src/services/permissions';
import { buildRodPlan, buildSessionDraft, buildSpot, NOW } from '../builders';
import { advanceTime, createTestApp, killApp } from '../createTestApp';
import { insertRecords, startTestSession } from '../logFixtures';
import { pressButton, typeText } from '../screenActions';

async function launchWithOneMinuteLeft(permissionStatus: PermissionStatus = 'granted') {
  const app = await createTestApp();
  const { notifier } = app.services;
  const playAlarmSpy = jest.spyOn(app.services, 'playAlarm');
  notifier.permission.status = permissionStatus;
  const { session, rod } = await startTestSession(app.context, {
    rods: [buildRodPlan({ timerMinutes: 1 })],
  });
  await app.launchApp();

  async function sendResponse(action: AlertResponse['action']) {
    await act(async () => notifier.sendResponse({ responseId: 'response', rodId: rod.id, action }));
    await advanceTime(0);
  }

  return {
    ...app,
    rod,
    playAlarmSpy,
    sendResponse,
    listCasts: () => listSessionCasts(app.context.database, session.id),
  };
}

it('acceptance 3: with the app not running, the alert is due at zero and the rod is stopped', async () => {
  const { services, launchApp } = await launchWithOneMinuteLeft();
  await killApp();
  const scheduledAlerts = await services.notifier.listAlerts();

  jest.setSystemTime(NOW + MINUTE_MS);
  await launchApp('/session/live');

  expect(scheduledAlerts).toMatchObject([{ title: 'Left: time’s up', firesAt: NOW + MINUTE_MS }]);
  expect(screen.getByText('Stopped · time’s up')).toBeOnTheScreen();
});

describe('the notification permission', () => {
  async function openRodSetup() {
    const { context, services, launchApp } = await createTestApp();
    const spot = buildSpot();
    await insertRecords(context, { spot: [spot] });
    await writeSessionDraft(context.database, buildSessionDraft({ spotId: spot.id }));
    services.notifier.permission.status = 'undetermined';
    await launchApp('/session/setup');
    return services.notifier;
  }

  it('is not requested before the first Start', async () => {
    const notifier = await openRodSetup();

    expect(notifier.permission.promptCount).toBe(0);
  });

  it('once granted at the first Start, lets the alert be scheduled', async () => {
    const notifier = await openRodSetup();

    await pressButton('Start');

    expect(await notifier.listAlerts()).toHaveLength(1);
  });
});

describe('a notification', () => {
  it('opens Live Session when tapped', async () => {
    const { sendResponse } = await launchWithOneMinuteLeft();

    await sendResponse('open');

    expect(screen).toHavePathname('/session/live');
  });

  it('opens Live Session when it launches the app', async () => {
    const { services, rod, launchApp } = await launchWithOneMinuteLeft();
    await killApp();
    services.notifier.subscribeToResponses = (listener) => {
      listener({ responseId: 'response', rodId: rod.id, action: 'open' });
      return jest.fn();
    };

    await launchApp();

    expect(screen).toHavePathname('/session/live');
  });

  it.each(['Catch on Left', 'Continue the unsaved catch'])(
    'that interrupts Catch Entry returns to the same form after "%s"',
    async (buttonName) => {
      const { sendResponse } = await launchWithOneMinuteLeft();
      await sendResponse('open');
      await pressButton('Catch on Left');
      await typeText('Weight in kg', '12.4');
      await sendResponse('recast');

      await pressButton(buttonName);

      expect(screen.getByLabelText('Weight in kg')).toHaveDisplayValue('12.4');
      expect(
        screen.getAllByLabelText('Weight in kg', { includeHiddenElements: true }),
      ).toHaveLength(1);
    },
  );

  it('recasts once when its Recast action is delivered twice', async () => {
    const { sendResponse, listCasts } = await launchWithOneMinuteLeft();

    await sendResponse('recast');
    await sendResponse('recast');

    expect(await listCasts()).toHaveLength(2);
  });
});

describe('when a timer expires', () => {
  it('shows a banner on Home if notifications are denied', async () => {
    await launchWithOneMinuteLeft('denied');

    await advanceTime(MINUTE_MS + 1000);

    expect(screen.getByText('Left: time’s up')).toBeOnTheScreen();
  });

  it('plays the alarm once if notifications are denied', async () => {
    const { playAlarmSpy } = await launchWithOneMinuteLeft('denied');

    await advanceTime(2 * MINUTE_MS);

    expect(playAlarmSpy).toHaveBeenCalledTimes(1);
  });

  it('recasts one of two expired rods for a double tap on the banner', async () => {
    const { context, services, launchApp } = await createTestApp();
    services.notifier.permission.status = 'denied';
    const rods = [buildRodPlan(), buildRodPlan({ name: 'Right', colour: ROD_COLOURS.blue })];
    await startTestSession(context, { rods });
    jest.setSystemTime(NOW + 30 * MINUTE_MS);
    await launchApp();

    await pressButton('Recast');
    await pressButton('Recast');

    expect(screen.getByText('Right: time’s up')).toBeOnTheScreen();
  });

  it('leaves the sound to the notification if that is permitted', async () => {
    const { playAlarmSpy } = await launchWithOneMinuteLeft('granted');

    await advanceTime(2 * MINUTE_MS);

    expect(playAlarmSpy).not.toHaveBeenCalled();
  });
});
