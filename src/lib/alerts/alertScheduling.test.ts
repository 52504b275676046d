import { buildRod, buildSession, NOW } from '../../../test/builders';
import { createRunningSession, FIVE_MINUTES_LATER } from '../../../test/createRunningSession';
import { createTestContext, type TestContext } from '../../../test/createTestContext';
import { insertRecords } from '../../../test/logFixtures';
import { HOUR_MS, MINUTE_MS } from '../../domain/time';
import { applyRodCommand } from '../session/applyRodCommand';
import { reconcileAlerts } from './alertScheduling';

async function listReconciledAlerts(context: TestContext) {
  await reconcileAlerts(context);
  return context.services.notifier.listAlerts();
}

async function createScheduledSession() {
  const runningSession = await createRunningSession();
  await reconcileAlerts(runningSession.context);
  return runningSession;
}

it.each(['pause', 'stop', 'reelIn'] as const)('cancels the alert on %s', async (commandType) => {
  const { context, sendCommand } = await createScheduledSession();

  await sendCommand(commandType);

  expect(await listReconciledAlerts(context)).toEqual([]);
});

it('moves the alert on a recast', async () => {
  const { context, sendCommand } = await createScheduledSession();

  await sendCommand('recast');

  expect(await listReconciledAlerts(context)).toMatchObject([
    { firesAt: FIVE_MINUTES_LATER + 20 * MINUTE_MS },
  ]);
});

it('keeps the alert of an expired timer displayed', async () => {
  const { context } = await createScheduledSession();

  context.clock.now += HOUR_MS;

  expect(await listReconciledAlerts(context)).toHaveLength(1);
});

describe('for a session that another device started', () => {
  async function createPulledSession() {
    const context = await createTestContext();
    const session = buildSession({ state: 'running', endedAt: null });
    const rod = buildRod({
      sessionId: session.id,
      timerState: 'running',
      timerEndsAt: NOW + HOUR_MS,
    });
    await insertRecords(context, { session: [session], rod: [rod] });
    return { context, rod };
  }

  it('schedules no alert', async () => {
    const { context } = await createPulledSession();

    expect(await listReconciledAlerts(context)).toEqual([]);
  });

  it('schedules alerts once this device has sent a rod command', async () => {
    const { context, rod } = await createPulledSession();

    await applyRodCommand(context, { type: 'bite', rodId: rod.id });

    expect(await listReconciledAlerts(context)).toMatchObject([{ rodId: rod.id }]);
  });
});
