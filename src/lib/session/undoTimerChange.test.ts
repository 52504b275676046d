import assert from 'node:assert/strict';
import { NOW } from '../../../test/builders';
import { createRunningSession } from '../../../test/createRunningSession';
import type { TimerCommandType } from '../../domain/session/timerCommands';
import { undoTimerChange } from './undoTimerChange';

async function createSessionAfter(commandType: TimerCommandType) {
  const runningSession = await createRunningSession();
  const result = await runningSession.sendCommand(commandType);
  assert(result.status === 'timerChanged');
  return {
    ...runningSession,
    undoCommand: () => undoTimerChange(runningSession.context, result.change),
  };
}

describe.each(['recast', 'stop', 'reelIn'] as const)('undoing %s', (commandType) => {
  it('restores the timer', async () => {
    const { rod, undoCommand, readRod } = await createSessionAfter(commandType);

    await undoCommand();

    expect(await readRod()).toMatchObject({ timerState: 'running', timerEndsAt: rod.timerEndsAt });
  });

  it('leaves only the first cast, open', async () => {
    const { undoCommand, listCasts } = await createSessionAfter(commandType);

    await undoCommand();

    expect(await listCasts()).toMatchObject([{ startedAt: NOW, endedAt: null }]);
  });
});

it('moves a catch from an undone cast to the reopened one', async () => {
  const { undoCommand, sendCatch, listCasts, listCatches } = await createSessionAfter('recast');
  await sendCatch();

  await undoCommand();

  const [cast] = await listCasts();
  expect(await listCatches()).toMatchObject([{ castId: cast.id }]);
});

it('does not undo a command that a newer one has followed', async () => {
  const { context, undoCommand, sendCommand, readRod } = await createSessionAfter('recast');
  context.clock.now += 1000;
  await sendCommand('pause');

  await undoCommand();

  expect((await readRod()).timerState).toBe('paused');
});
