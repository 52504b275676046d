import { setImmediate as flushPromises } from 'node:timers/promises';
import { buildCatch, NOW } from '../../../test/builders';
import { createTestContext } from '../../../test/createTestContext';
import { insertRecords, startTestSession } from '../../../test/logFixtures';
import { applyRodCommand } from '../session/applyRodCommand';
import { endSession } from '../session/endSession';
import { clearRodSnapshot, startSnapshotPublishing } from './snapshotPublishing';

async function startPublishedSession() {
  const context = await createTestContext();
  const { session, rod } = await startTestSession(context);
  const stopPublishing = startSnapshotPublishing(context);
  await flushPromises();

  const { rodWidgets, watchConnection } = context.services;
  async function getPublishedState() {
    await flushPromises();
    const widgetContent = rodWidgets.publishedTimelines.at(-1)?.[0].content;
    return { widgetContent, ...watchConnection.publishedContexts.at(-1) };
  }
  return { context, session, rod, stopPublishing, getPublishedState };
}

const IDLE_STATE = {
  widgetContent: { title: 'Bankstick', rows: [] },
  snapshot: { title: 'Bankstick', rods: [], speciesOptions: [] },
};

it('publishes the running session to the widgets and the watch at launch', async () => {
  const { getPublishedState } = await startPublishedSession();

  expect(await getPublishedState()).toMatchObject({
    widgetContent: { title: 'North Bank', rows: [{ name: 'Left', status: 'running' }] },
    snapshot: { rods: [{ name: 'Left', timerState: 'running' }] },
  });
});

it('publishes a timer change', async () => {
  const { context, rod, getPublishedState } = await startPublishedSession();

  await applyRodCommand(context, { type: 'pause', rodId: rod.id });

  const { widgetContent } = await getPublishedState();
  expect(widgetContent?.rows).toMatchObject([{ status: 'paused' }]);
});

it('publishes the idle state when the session ends', async () => {
  const { context, session, getPublishedState } = await startPublishedSession();

  await endSession(context, { sessionId: session.id, rating: null });

  expect(await getPublishedState()).toMatchObject(IDLE_STATE);
});

it('leaves the timers on the lock screen when the app closes', async () => {
  const { stopPublishing, getPublishedState } = await startPublishedSession();

  await stopPublishing();

  const { widgetContent } = await getPublishedState();
  expect(widgetContent?.rows).toHaveLength(1);
});

it('publishes the idle state when it is cleared at sign-out', async () => {
  const { context, getPublishedState } = await startPublishedSession();

  await clearRodSnapshot(context);

  expect(await getPublishedState()).toMatchObject(IDLE_STATE);
});

it('acknowledges a watch command together with its effect', async () => {
  const { context, rod, getPublishedState } = await startPublishedSession();

  context.services.watchConnection.receiveCommand({
    commandId: 'pause-1',
    type: 'pause',
    rodId: rod.id,
    sentAt: NOW,
  });

  expect(await getPublishedState()).toMatchObject({
    acknowledgedCommandIds: ['pause-1'],
    snapshot: { rods: [{ timerState: 'paused' }] },
  });
});

it('offers the watch the last caught species first', async () => {
  const { context, getPublishedState } = await startPublishedSession();
  const catches = ['tench', 'pike', 'tench'].map((species, index) =>
    buildCatch({ species, at: NOW + index }),
  );

  await insertRecords(context, { catch: catches });

  const { snapshot } = await getPublishedState();
  expect(snapshot?.speciesOptions.slice(0, 2)).toMatchObject([
    { value: 'tench' },
    { value: 'pike' },
  ]);
});

it('publishes to the watch even when the widgets fail', async () => {
  const { context, rod, getPublishedState } = await startPublishedSession();
  jest
    .spyOn(context.services.rodWidgets, 'publishTimeline')
    .mockRejectedValue(new Error('I/O error'));

  await applyRodCommand(context, { type: 'pause', rodId: rod.id });

  const { snapshot } = await getPublishedState();
  expect(snapshot?.rods).toMatchObject([{ timerState: 'paused' }]);
});
