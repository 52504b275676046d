import { ROD_COLOURS } from '../../src/constants/rodColours';
import { HOUR_MS, MINUTE_MS } from '../../src/domain/time';
import { buildBite, buildCatch, buildRod, buildSession, buildSpot } from '../../test/builders';

/** An overnight session with two fish, and a running, an expired and a paused rod. */
export function buildRunningSession(now = Date.now()) {
  const spot = buildSpot({ name: 'Heron Lake', sectors: ['Peg 4'] });
  const session = buildSession({
    spotId: spot.id,
    sector: 'Peg 4',
    state: 'running',
    startedAt: now - 13.4 * HOUR_MS,
    endedAt: null,
  });
  const rods = (
    [
      {
        name: 'Left',
        colour: ROD_COLOURS.red,
        timerMinutes: 45,
        timerState: 'running',
        timerEndsAt: now + 15 * MINUTE_MS,
      },
      {
        name: 'Middle',
        colour: ROD_COLOURS.green,
        rig: 'Solid bag',
        hookBait: 'Wafter',
        distance: 53,
        timerState: 'running',
        timerEndsAt: now - 3 * MINUTE_MS,
      },
      {
        name: 'Right',
        colour: ROD_COLOURS.blue,
        rig: 'Chod',
        hookBait: 'Tiger nut',
        distance: 33,
        timerMinutes: 90,
        timerState: 'paused',
        remainingSec: 4110,
      },
    ] as const
  ).map((rod, slotIndex) => buildRod({ ...rod, slotIndex, sessionId: session.id }));
  const event = { sessionId: session.id, rodId: rods[0].id, at: now - HOUR_MS };
  const bites = [
    buildBite({ ...event, outcome: 'landed' }),
    buildBite({ ...event, outcome: 'landed' }),
  ];
  const catches = [12.4, 8.9].map((weightKg, index) =>
    buildCatch({ ...event, weightKg, biteId: bites[index].id }),
  );

  return { spot: [spot], session: [session], rod: rods, bite: bites, catch: catches };
}
