import { computeDestinationPoint } from 'geolib';
import { buildCast, buildCatch, buildMarker, buildSpot } from '../../../test/builders';
import { createTestContext, type TestContext } from '../../../test/createTestContext';
import { insertRecords } from '../../../test/logFixtures';
import { insertPastSession } from '../../../test/setupFixtures';
import { listSessionRods } from '../../db/tables/rods';
import { HOUR_MS } from '../../domain/time';
import { listLastMarkers, loadSetupSuggestion } from './spotHistory';

const spot = buildSpot();
let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
  await insertRecords(context, { spot: [spot] });
});

function insertSession(session: Parameters<typeof insertPastSession>[1] = {}) {
  return insertPastSession(context, { spotId: spot.id, ...session });
}

async function insertSessionAtDistance(metres: number) {
  const { latitude, longitude } = computeDestinationPoint(spot, metres, 0);
  const otherSpot = buildSpot({ lat: latitude, lon: longitude });
  await insertRecords(context, { spot: [otherSpot] });
  await insertSession({ spotId: otherSpot.id });
}

async function loadFirstSlot() {
  return (await loadSetupSuggestion(context, spot.id))?.slots[0];
}

describe('loadSetupSuggestion', () => {
  it('returns null for a single ended session', async () => {
    await insertSession();

    expect(await loadSetupSuggestion(context, spot.id)).toBeNull();
  });

  it('does not count a running session', async () => {
    await insertSession();
    await insertSession({ state: 'running', endedAt: null });

    expect(await loadSetupSuggestion(context, spot.id)).toBeNull();
  });

  it('counts a session at a spot 499 m away', async () => {
    await insertSession();
    await insertSessionAtDistance(499);

    expect(await loadFirstSlot()).toMatchObject({ sessionCount: 2 });
  });

  it('does not count a session at a spot 501 m away', async () => {
    await insertSession();
    await insertSessionAtDistance(501);

    expect(await loadSetupSuggestion(context, spot.id)).toBeNull();
  });

  it('prefers 2 catches in 4 rod-hours to 6 catches in 20', async () => {
    await insertSession({ rods: [{ rig: 'Ronnie', catchCount: 6, rodHours: 20 }] });
    await insertSession({ rods: [{ rig: 'Chod', catchCount: 2, rodHours: 4 }] });

    expect(await loadFirstSlot()).toMatchObject({
      setup: { rig: 'Chod' },
      catchCount: 2,
      rodHours: 4,
      sessionCount: 1,
    });
  });

  it('counts the rod-hours of a session with no catch', async () => {
    await insertSession({ rods: [{ rig: 'Ronnie', catchCount: 6, rodHours: 20 }] });
    await insertSession({ rods: [{ rig: 'Chod', catchCount: 2, rodHours: 4 }] });
    await insertSession({ rods: [{ rig: 'Chod', catchCount: 0, rodHours: 4 }] });

    expect((await loadFirstSlot())?.setup.rig).toBe('Ronnie');
  });

  it('breaks a tied score by rod-hours', async () => {
    await insertSession({ daysAgo: 9, rods: [{ rig: 'Ronnie', catchCount: 2, rodHours: 10 }] });
    await insertSession({ daysAgo: 2, rods: [{ rig: 'Chod', catchCount: 1, rodHours: 5 }] });

    expect((await loadFirstSlot())?.setup.rig).toBe('Ronnie');
  });

  it('breaks a tie in score and rod-hours by the most recent use', async () => {
    await insertSession({ daysAgo: 9, rods: [{ rig: 'Ronnie', catchCount: 2 }] });
    await insertSession({ daysAgo: 2, rods: [{ rig: 'Chod', catchCount: 2 }] });

    expect((await loadFirstSlot())?.setup.rig).toBe('Chod');
  });

  it('ranks each slot separately', async () => {
    await insertSession({ rods: [{ rig: 'Ronnie', catchCount: 3 }, { rig: 'Ronnie' }] });
    await insertSession({ rods: [{ rig: 'Zig' }, { rig: 'Zig', catchCount: 1 }] });

    const suggestion = await loadSetupSuggestion(context, spot.id);

    expect(suggestion?.slots.map((slot) => slot.setup.rig)).toEqual(['Ronnie', 'Zig']);
  });

  it('treats another stick mix as another setup', async () => {
    await insertSession({ rods: [{ stickMix: 'Krill', catchCount: 1 }] });
    await insertSession({ rods: [{ stickMix: 'Tuna' }] });

    expect(await loadFirstSlot()).toMatchObject({ setup: { stickMix: 'Krill' }, rodHours: 10 });
  });

  it('groups spellings that differ only in letter case and spacing', async () => {
    await insertSession({ rods: [{ hookBait: 'Żółty wafter' }] });
    await insertSession({ rods: [{ hookBait: ' żółty  Wafter' }] });

    expect(await loadFirstSlot()).toMatchObject({ sessionCount: 2, rodHours: 20 });
  });

  it('credits a catch to the bait of its cast after a mid-session change', async () => {
    await insertSession();
    const { id: sessionId, startedAt } = await insertSession();
    const [rod] = await listSessionRods(context.database, sessionId);
    const parentIds = { sessionId, rodId: rod.id };
    const cast = buildCast({
      ...parentIds,
      hookBait: 'Tiger nut',
      startedAt: startedAt + 20 * HOUR_MS,
    });
    await insertRecords(context, {
      cast: [cast],
      catch: [buildCatch({ ...parentIds, castId: cast.id })],
    });

    expect(await loadFirstSlot()).toMatchObject({
      setup: { hookBait: 'Tiger nut' },
      catchCount: 1,
      rodHours: 4,
    });
  });

  it('compares distances in metres: 18 wraps is the median of 50 m, 18 wraps and 70 m', async () => {
    await insertSession({ daysAgo: 9, rods: [{ distance: 50, distanceUnit: 'm' }] });
    await insertSession({ daysAgo: 5, rods: [{ distance: 70, distanceUnit: 'm' }] });
    await insertSession({ daysAgo: 2, rods: [{ distance: 18, distanceUnit: 'wraps' }] });

    expect((await loadFirstSlot())?.setup).toMatchObject({ distance: 18, distanceUnit: 'wraps' });
  });

  it('does not round a distance up past 500 m', async () => {
    await insertSession({ rods: [{ distance: 136.7, distanceUnit: 'wraps' }] });
    await insertSession({ rods: [{ distance: 136.7, distanceUnit: 'wraps' }] });

    expect((await loadFirstSlot())?.setup.distance).toBe(136.5);
  });

  it('rounds the median timer of two sessions to whole minutes', async () => {
    await insertSession({ rods: [{ timerMinutes: 30 }] });
    await insertSession({ rods: [{ timerMinutes: 45 }] });

    expect((await loadFirstSlot())?.setup.timerMinutes).toBe(38);
  });

  it('takes one timer value from a session with several', async () => {
    await insertSession({ rods: [{ timerMinutes: 60 }] });
    await insertSession({ rods: [{ timerMinutes: 90 }] });
    const { id: sessionId, startedAt } = await insertSession({ rods: [{ timerMinutes: 10 }] });
    const [rod] = await listSessionRods(context.database, sessionId);
    const recasts = [1, 2, 3].map((castNumber) =>
      buildCast({
        sessionId,
        rodId: rod.id,
        timerMinutes: castNumber,
        startedAt: startedAt + castNumber * HOUR_MS,
      }),
    );
    await insertRecords(context, { cast: recasts });

    expect((await loadFirstSlot())?.setup.timerMinutes).toBe(60);
  });

  it('proposes the most used groundbait, even if another caught more', async () => {
    await insertSession({ rods: [{ groundbait: 'Hemp' }] });
    await insertSession({ rods: [{ groundbait: 'Hemp' }] });
    await insertSession({ rods: [{ groundbait: 'Pellets', catchCount: 5 }] });

    expect((await loadFirstSlot())?.setup.groundbait).toBe('Hemp');
  });
});

describe('listLastMarkers', () => {
  async function insertMarkedSession(label: string, sector: string, daysAgo: number) {
    const session = await insertSession({ sector, daysAgo });
    await insertRecords(context, { marker: [buildMarker({ sessionId: session.id, label })] });
  }

  it('returns the markers of the latest session that has any', async () => {
    await insertMarkedSession('Silt', 'Peg 4', 9);
    await insertMarkedSession('Gravel bar', 'Peg 4', 5);
    await insertSession({ sector: 'Peg 4', daysAgo: 2 });

    const markers = await listLastMarkers(context, { spotId: spot.id, sector: 'Peg 4' });

    expect(markers).toMatchObject([{ label: 'Gravel bar' }]);
  });

  it('ignores the markers of another sector', async () => {
    await insertMarkedSession('Gravel bar', 'The Point', 2);

    expect(await listLastMarkers(context, { spotId: spot.id, sector: 'Peg 4' })).toEqual([]);
  });
});
