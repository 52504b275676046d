import { DAY_MS, HOUR_MS } from '../../src/domain/time';
import {
  buildBite,
  buildCast,
  buildCatch,
  buildRod,
  buildSession,
  buildSpot,
  NOW,
} from '../../test/builders';

const FISH = [
  { species: 'Fully scaled Leney strain mirror carp, known as The Warrior', weightKg: 24.385 },
  { species: 'common_carp', weightKg: 14.1 },
  { species: 'tench', weightKg: 3.2 },
];

/** A session with three fish, no photo and the longest texts, and a blank two weeks before it. */
export function buildLongNameLog() {
  const spot = buildSpot({ name: 'Lac de Saint-Cassien, bras ouest près de la réserve de Fondu' });
  const session = buildSession({
    spotId: spot.id,
    sector: 'The second swim past the old pump house on the far bank',
    title: 'Autumn birthday social with the whole syndicate',
    rating: 4,
  });
  const blankSession = buildSession({
    spotId: spot.id,
    startedAt: NOW - 15 * DAY_MS,
    endedAt: NOW - 14 * DAY_MS,
  });
  const rod = buildRod({ sessionId: session.id });
  const cast = buildCast({
    sessionId: session.id,
    rodId: rod.id,
    rig: 'Hinged stiff rig with a size 4 chod hook and a helicopter lead',
    hookBait: 'Washed-out pink squid and octopus pop-up',
    stickMix: 'Crushed boilie, micro pellet and tuna',
  });
  const bites = FISH.map((_, fishIndex) =>
    buildBite({
      sessionId: session.id,
      rodId: rod.id,
      castId: cast.id,
      at: cast.startedAt + (fishIndex + 1) * 1.25 * HOUR_MS,
      outcome: 'landed',
    }),
  );
  const catches = bites.map(({ id, outcome, ...event }, fishIndex) =>
    buildCatch({ ...event, ...FISH[fishIndex], biteId: id, lengthCm: 98.5 }),
  );
  const blankCast = buildCast({ sessionId: blankSession.id, startedAt: blankSession.startedAt });

  return {
    spot: [spot],
    session: [session, blankSession],
    rod: [rod],
    cast: [cast, blankCast],
    bite: bites,
    catch: catches,
  };
}
