import { randomUUID } from 'node:crypto';
import { NOW } from '../../../test/builders';
import { createTestContext, type TestContext } from '../../../test/createTestContext';
import { startTestSession } from '../../../test/logFixtures';
import { setSubscription } from '../../../test/setSubscription';
import { getRecord } from '../../db/records';
import { listSessionBites } from '../../db/tables/bites';
import { listSessionCatches } from '../../db/tables/catches';
import type { Rod } from '../../domain/records';
import { MINUTE_MS } from '../../domain/time';
import { applyRodCommand } from '../session/applyRodCommand';
import { endSession } from '../session/endSession';
import { applyWatchCommands } from './applyWatchCommands';

const TENCH_CATCH = { type: 'catch', species: 'tench', weightKg: 2.4 };

let context: TestContext;
let rod: Rod;

// The rod's 20-minute timer starts at minute 0, and the commands reach the phone at minute 10.
beforeEach(async () => {
  context = await createTestContext();
  ({ rod } = await startTestSession(context));
  context.clock.now = getTimeAtMinute(10);
});

function getTimeAtMinute(minute: number): number {
  return NOW + minute * MINUTE_MS;
}

function storeCommand(tapMinute: number, fields: object, commandId: string = randomUUID()): void {
  const command = { commandId, rodId: rod.id, sentAt: getTimeAtMinute(tapMinute), ...fields };
  context.services.watchConnection.receiveMessage(commandId, JSON.stringify(command));
}

const readRod = () => getRecord(context.database, 'rod', rod.id);
const listBites = () => listSessionBites(context.database, rod.sessionId);
const listCatches = () => listSessionCatches(context.database, rod.sessionId);

it('applies a late command at its tap time', async () => {
  storeCommand(5, { type: 'pause' });

  await applyWatchCommands(context);

  expect(await readRod()).toMatchObject({ timerState: 'paused', remainingSec: 15 * 60 });
});

it('removes a command after applying it', async () => {
  storeCommand(5, { type: 'bite' });

  await applyWatchCommands(context);

  expect(await context.services.watchConnection.listCommands()).toEqual([]);
});

it('applies a duplicate once', async () => {
  storeCommand(5, { type: 'bite' }, 'bite-1');
  await applyWatchCommands(context);
  storeCommand(5, { type: 'bite' }, 'bite-1');

  await applyWatchCommands(context);

  expect(await listBites()).toHaveLength(1);
});

it('returns the id of a duplicate, so that the watch stops resending it', async () => {
  storeCommand(5, { type: 'bite' }, 'bite-1');
  await applyWatchCommands(context);
  storeCommand(5, { type: 'bite' }, 'bite-1');

  expect(await applyWatchCommands(context)).toEqual(['bite-1']);
});

it('applies reordered commands in tap order', async () => {
  storeCommand(8, { type: 'start' });
  storeCommand(5, { type: 'pause' });

  await applyWatchCommands(context);

  expect(await readRod()).toMatchObject({
    timerState: 'running',
    timerEndsAt: getTimeAtMinute(23),
  });
});

it('does not let a stale pause undo a newer recast on the phone', async () => {
  await applyRodCommand(context, { type: 'recast', rodId: rod.id });
  storeCommand(5, { type: 'pause' });

  await applyWatchCommands(context);

  expect(await readRod()).toMatchObject({
    timerState: 'running',
    timerEndsAt: getTimeAtMinute(30),
  });
});

it('keeps a catch that arrives after the session has ended', async () => {
  await endSession(context, { sessionId: rod.sessionId, rating: null });
  storeCommand(5, TENCH_CATCH);

  await applyWatchCommands(context);

  expect(await listCatches()).toMatchObject([{ species: 'tench', at: getTimeAtMinute(5) }]);
});

it('refuses a catch made after the end when the subscription has expired', async () => {
  await endSession(context, { sessionId: rod.sessionId, rating: null });
  await setSubscription(context, 'expired');
  context.clock.now = getTimeAtMinute(12);
  storeCommand(11, TENCH_CATCH);

  await applyWatchCommands(context);

  expect(await listCatches()).toEqual([]);
});

it.each([
  ['an unknown type', { type: 'cast' }],
  ['an unknown rod', { type: 'bite', rodId: randomUUID() }],
  ['no tap time', { type: 'bite', sentAt: null }],
  ['no species', { ...TENCH_CATCH, species: '' }],
  ['a weight of 0 kg', { ...TENCH_CATCH, weightKg: 0 }],
  ['a weight of 75 kg', { ...TENCH_CATCH, weightKg: 75 }],
])('discards a command with %s', async (_description, fields) => {
  storeCommand(5, fields);

  await applyWatchCommands(context);

  expect(await listBites()).toEqual([]);
  expect(await context.services.watchConnection.listCommands()).toEqual([]);
  expect(context.services.reportedErrors).toHaveLength(1);
});

it('applies the commands that follow malformed JSON', async () => {
  context.services.watchConnection.receiveMessage('malformed-1', '{"type":');
  storeCommand(5, { type: 'bite' });

  await applyWatchCommands(context);

  expect(await listBites()).toHaveLength(1);
});

it('retries a command after a database failure', async () => {
  storeCommand(5, TENCH_CATCH);
  jest.spyOn(context.database, 'runTransaction').mockRejectedValueOnce(new Error('SQLITE_FULL'));
  await applyWatchCommands(context);

  await applyWatchCommands(context);

  expect(await listCatches()).toHaveLength(1);
});
