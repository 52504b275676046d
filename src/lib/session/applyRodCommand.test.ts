import { NOW } from '../../../test/builders';
import { createRunningSession, FIVE_MINUTES_LATER } from '../../../test/createRunningSession';
import { insertRecords } from '../../../test/logFixtures';
import { endSession } from './endSession';

it('replaces the open cast on a recast', async () => {
  const { sendCommand, listCasts } = await createRunningSession();

  await sendCommand('recast');

  expect(await listCasts()).toMatchObject([
    { startedAt: NOW, endedAt: FIVE_MINUTES_LATER },
    { startedAt: FIVE_MINUTES_LATER, endedAt: null },
  ]);
});

it('keeps the cast open through a pause and a resume', async () => {
  const { sendCommand, listCasts } = await createRunningSession();

  await sendCommand('pause');
  await sendCommand('start');

  expect(await listCasts()).toMatchObject([{ startedAt: NOW, endedAt: null }]);
});

it.each(['stop', 'reelIn'] as const)('closes the cast on %s', async (commandType) => {
  const { sendCommand, listCasts } = await createRunningSession();

  await sendCommand(commandType);

  expect(await listCasts()).toMatchObject([{ endedAt: FIVE_MINUTES_LATER }]);
});

it('ignores a start while the timer is running', async () => {
  const { sendCommand } = await createRunningSession();

  expect(await sendCommand('start')).toEqual({ status: 'ignored' });
});

it('ignores a timer command after the session has ended', async () => {
  const { context, session, sendCommand } = await createRunningSession();
  await endSession(context, { sessionId: session.id, rating: null });

  expect(await sendCommand('recast')).toEqual({ status: 'ignored' });
});

it('saves a bite in the current cast, with no outcome', async () => {
  const { sendCommand, listBites, listCasts } = await createRunningSession();
  const [cast] = await listCasts();

  await sendCommand('bite');

  expect(await listBites()).toMatchObject([
    { castId: cast.id, at: FIVE_MINUTES_LATER, outcome: null },
  ]);
});

it('leaves the timer running on a bite', async () => {
  const { rod, sendCommand, readRod } = await createRunningSession();

  await sendCommand('bite');

  expect(await readRod()).toEqual(rod);
});

it('attaches no second catch to a bite whose outcome a sync conflict has reset', async () => {
  const { context, sendCatch, listBites } = await createRunningSession();
  await sendCatch();
  const [bite] = await listBites();
  await insertRecords(context, { bite: [{ ...bite, outcome: null }] });

  await sendCatch();

  expect(await listBites()).toHaveLength(2);
});
