import { buildMarker, buildRodPlan, NOW } from '../../../test/builders';
import { createRunningSession } from '../../../test/createRunningSession';
import { createTestContext } from '../../../test/createTestContext';
import { startTestSession } from '../../../test/logFixtures';
import { listSessionMarkers } from '../../db/tables/markers';
import { MINUTE_MS } from '../../domain/time';

it('runs the timer of each rod', async () => {
  const { rod } = await createRunningSession();

  expect(rod).toMatchObject({ timerState: 'running', timerEndsAt: NOW + 20 * MINUTE_MS });
});

it('opens a cast with a copy of the rod’s setup', async () => {
  const { rod, listCasts } = await createRunningSession();

  expect(await listCasts()).toMatchObject([
    { rodId: rod.id, rig: rod.rig, startedAt: NOW, endedAt: null },
  ]);
});

it('links a rod to the session’s own copy of its marker', async () => {
  const context = await createTestContext();
  const marker = buildMarker();

  const { session, rod } = await startTestSession(context, {
    markers: [marker],
    rods: [buildRodPlan({ markerId: marker.id })],
  });

  expect(rod.markerId).not.toBe(marker.id);
  expect(await listSessionMarkers(context.database, session.id)).toMatchObject([
    { id: rod.markerId },
  ]);
});

it('refuses a second running session', async () => {
  const { context } = await createRunningSession();

  await expect(startTestSession(context)).rejects.toMatchObject({ code: 'sessionAlreadyRunning' });
});

it.each([0, 7])('refuses %d rods', async (rodCount) => {
  const rods = Array.from({ length: rodCount }, () => buildRodPlan());

  await expect(startTestSession(await createTestContext(), { rods })).rejects.toThrow(
    `rodCount must be between 1 and 6, received ${rodCount}`,
  );
});

it('refuses two rods of one colour', async () => {
  const rods = [buildRodPlan(), buildRodPlan()];

  await expect(startTestSession(await createTestContext(), { rods })).rejects.toMatchObject({
    code: 'rodColourTaken',
  });
});
