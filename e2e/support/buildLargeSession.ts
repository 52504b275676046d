import { ROD_COLOURS } from '../../src/constants/rodColours';
import { MAX_ROD_COUNT } from '../../src/domain/limits';
import { MINUTE_MS } from '../../src/domain/time';
import {
  buildBite,
  buildCast,
  buildCatch,
  buildRod,
  buildSession,
  buildSpot,
} from '../../test/builders';

const CASTS_PER_ROD = 25;
const CAST_DURATION_MS = 24 * MINUTE_MS;

/** A feeder session with six rods, 150 casts, 60 bream and names near the maximum length. */
export function buildLargeSession() {
  const spot = buildSpot({ name: 'Upper Thames Valley Angling Society’s Old Gravel Pit No. 3' });
  const session = buildSession({
    spotId: spot.id,
    fishingType: 'feeder',
    title: 'Autumn league, round four: the day the bream would not stop',
  });
  const sessionId = session.id;
  const rods = Object.values(ROD_COLOURS)
    .slice(0, MAX_ROD_COUNT)
    .map((colour, slotIndex) => {
      const name = `Rod ${slotIndex + 1}, on the far shelf below the overhanging willow`;
      return buildRod({ sessionId, slotIndex, colour, name });
    });
  const casts = rods.flatMap(({ id: rodId }) =>
    Array.from({ length: CASTS_PER_ROD }, (_, castIndex) => {
      const startedAt = session.startedAt + castIndex * CAST_DURATION_MS;
      return buildCast({ sessionId, rodId, startedAt, endedAt: startedAt + CAST_DURATION_MS });
    }),
  );
  const bites = casts
    .filter((_, castIndex) => castIndex % 5 < 2)
    .map(({ id: castId, rodId, startedAt }, biteIndex) => {
      const at = startedAt + (1 + (biteIndex % 23)) * MINUTE_MS;
      return buildBite({ sessionId, rodId, castId, at, outcome: 'landed' });
    });
  const catches = bites.map(({ id: biteId, rodId, castId, at }) =>
    buildCatch({ sessionId, rodId, castId, at, biteId, species: 'bream', weightKg: 2.15 }),
  );

  return { spot: [spot], session: [session], rod: rods, cast: casts, bite: bites, catch: catches };
}
