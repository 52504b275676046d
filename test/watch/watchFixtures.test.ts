// main.swift checks the Swift models against the same three fixtures.
import { listSessionCatches } from '../../src/db/tables/catches';
import { listSessionRods } from '../../src/db/tables/rods';
import type { TimerState } from '../../src/domain/records';
import { HOUR_MS } from '../../src/domain/time';
import { convertKgToPoundsOunces } from '../../src/domain/units';
import { applyWatchCommands } from '../../src/lib/watch/applyWatchCommands';
import { buildRod, buildSession, NOW } from '../builders';
import { createTestContext } from '../createTestContext';
import { insertRecords } from '../logFixtures';
import { buildTestSnapshot } from '../widgets/snapshotBuilders';
import commands from './commands.json';
import watchContext from './context.json';
import timersAfterCommands from './timersAfterCommands.json';

const session = buildSession({ state: 'running', endedAt: null });
const rods = watchContext.snapshot.rods.map(({ alert, remainingText, ...fields }, slotIndex) =>
  buildRod({
    ...fields,
    timerState: fields.timerState as TimerState,
    sessionId: session.id,
    slotIndex,
  }),
);

async function applyFixtureCommands() {
  const context = await createTestContext();
  await insertRecords(context, { session: [session], rod: rods });
  context.clock.now = NOW + HOUR_MS;
  for (const command of commands) {
    context.services.watchConnection.receiveMessage(command.commandId, JSON.stringify(command));
  }
  await applyWatchCommands(context);
  return context.database;
}

it('builds the snapshot that the watch decodes', () => {
  const snapshot = buildTestSnapshot(
    { rods, recentSpecies: ['mirror_carp'] },
    { unitWeight: 'lb' },
  );

  const speciesOptions = snapshot.speciesOptions.slice(0, 2);
  expect({ ...snapshot, speciesOptions }).toEqual(watchContext.snapshot);
});

it('reaches the timers that the watch predicts for its commands', async () => {
  const database = await applyFixtureCommands();

  expect(await listSessionRods(database, session.id)).toMatchObject(timersAfterCommands);
});

it('reads back the pounds and ounces entered on the watch', async () => {
  const database = await applyFixtureCommands();

  const catches = await listSessionCatches(database, session.id);
  expect(catches.map(({ weightKg }) => convertKgToPoundsOunces(weightKg))).toEqual([
    { pounds: 27, ounces: 6 },
  ]);
});
