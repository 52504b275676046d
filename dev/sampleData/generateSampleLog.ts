import type { Spot } from '../../src/domain/records';
import { DAY_MS } from '../../src/domain/time';
import { listEndDays } from './generateSchedule';
import { generateSession, type SampleSession } from './generateSession';
import { createRandom } from './random';
import { VENUES } from './venues';

/** Chosen because its season ends on a good session, which is the one that Home shows. */
const DEFAULT_SEED = 24;
const DEFAULT_SESSION_COUNT = 40;

export interface SampleLogOptions {
  seed?: number;
  sessionCount?: number;
  /** Any instant in the UTC day on which the last session ends. The default is two days ago. */
  endDate?: number;
}

export interface SampleLog {
  spots: Spot[];
  /** Oldest first. Each session is generated on demand, so this can be iterated only once. */
  sessions: Generator<SampleSession>;
}

/** `seed` and `sessionCount` determine the log. `endDate` changes only dates and temperatures. */
export function generateSampleLog({
  seed = DEFAULT_SEED,
  sessionCount = DEFAULT_SESSION_COUNT,
  endDate = Date.now() - 2 * DAY_MS,
}: SampleLogOptions = {}): SampleLog {
  const random = createRandom(seed);
  const endDays = listEndDays(sessionCount, endDate);
  const createdAt = (endDays[0] ?? endDate) - DAY_MS;
  const destinations = VENUES.map((venue) => ({
    venue,
    spot: { ...venue.spot, id: random.createId(), createdAt, deleted: false },
  }));
  const weightedDestinations = destinations.flatMap((destination) =>
    Array.from({ length: destination.venue.visitWeight }, () => destination),
  );

  function* generateSessions(): Generator<SampleSession> {
    for (const endDay of endDays) {
      const { venue, spot } = random.pickItem(weightedDestinations);
      yield generateSession(venue, spot.id, endDay, random);
    }
  }

  return { spots: destinations.map(({ spot }) => spot), sessions: generateSessions() };
}
