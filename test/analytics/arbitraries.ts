import fc from 'fast-check';
import type { AnalyticsFilter } from '../../src/domain/analytics/report';
import { createDateRange } from '../../src/domain/dateRange';
import type { Session } from '../../src/domain/records';
import { DAY_MS, HOUR_MS } from '../../src/domain/time';
import {
  buildBite,
  buildCast,
  buildCatch,
  buildPhoto,
  buildSession,
  buildSpot,
  NOW,
} from '../builders';

const DAY_COUNT = 6;
const LOG_START = Date.UTC(2026, 9, 3);
const MAX_SESSION_HOURS = 50;
const SPOTS = [
  buildSpot({ id: 'lake' }),
  buildSpot({ id: 'river' }),
  buildSpot({ id: 'deleted', deleted: true }),
];

/** Mostly whole hours ± 1 ms, so that instants often coincide or fall on a range boundary. */
function createDurationArbitrary(maxHours: number) {
  return fc
    .tuple(fc.nat(maxHours), fc.constantFrom(0, 0, -1, 1, 1_234_567))
    .map(([hours, extraMs]) => Math.max(0, hours * HOUR_MS + extraMs));
}

const spotId = fc.constantFrom('lake', 'river', 'deleted', 'not-synced');
const fishingType = fc.constantFrom('carp', 'feeder');
const elapsedMs = createDurationArbitrary(MAX_SESSION_HOURS);
/** A daylight-saving change during the session. */
const offsetChange = fc.constantFrom(0, 0, 60, -60);

const castValues = fc.record({
  elapsedMs,
  offsetChange,
  durationMs: fc.option(createDurationArbitrary(30), { freq: 2 }),
  rodIndex: fc.nat(1),
  rig: fc.constantFrom('Ronnie', 'RONNIE', ''),
  hookBait: fc.constantFrom('Żółty pop-up', ' żółty  Pop-up', 'Corn'),
  stickMix: fc.constantFrom(null, 'Pellet'),
});

const biteValues = fc.record({
  elapsedMs,
  offsetChange,
  /** An index beyond the session's casts stands for a deleted cast. */
  castIndex: fc.option(fc.nat(4)),
  outcome: fc.constantFrom(null, 'missed', 'lost', 'landed', 'landed'),
  species: fc.constantFrom('common_carp', 'tench', 'Ščuka', 'ščuka'),
  // Sums of quarters are exact in binary.
  weightKg: fc.integer({ min: 1, max: 12 }).map((quarterCount) => quarterCount / 4),
  photoCount: fc.nat(2),
});

const sessionValues = fc.record({
  spotId,
  fishingType,
  sector: fc.constantFrom(null, 'Peg 4', 'peg  4', 'Dam', 'Island'),
  rating: fc.option(fc.integer({ min: 1, max: 5 })),
  utcOffsetMinutes: fc.constantFrom(0, 60, 345, -720, 840),
  startedAt: createDurationArbitrary(DAY_COUNT * 24).map(
    (sinceStartMs) => LOG_START + sinceStartMs,
  ),
  durationMs: fc.option(elapsedMs),
  casts: fc.array(castValues, { maxLength: 8 }),
  bites: fc.array(biteValues, { maxLength: 8 }),
});

type ValuesOf<Arbitrary> = Arbitrary extends fc.Arbitrary<infer Values> ? Values : never;

function createCast(session: Session, values: ValuesOf<typeof castValues>, castIndex: number) {
  const { elapsedMs, offsetChange, durationMs, rodIndex, ...tackle } = values;
  const startedAt = session.startedAt + elapsedMs;
  return buildCast({
    ...tackle,
    id: `${session.id}-cast-${castIndex}`,
    sessionId: session.id,
    rodId: `${session.id}-rod-${rodIndex}`,
    startedAt,
    endedAt: durationMs === null ? null : startedAt + durationMs,
    utcOffsetMinutes: session.utcOffsetMinutes + offsetChange,
  });
}

function createBiteRecords(
  session: Session,
  values: ValuesOf<typeof biteValues>,
  biteIndex: number,
) {
  const { castIndex, outcome, species, weightKg, photoCount } = values;
  const event = {
    id: `${session.id}-event-${biteIndex}`,
    sessionId: session.id,
    castId: castIndex === null ? null : `${session.id}-cast-${castIndex}`,
    at: Math.min(session.startedAt + values.elapsedMs, session.endedAt ?? NOW),
    utcOffsetMinutes: session.utcOffsetMinutes + values.offsetChange,
  };
  const catches = outcome === 'landed' ? [buildCatch({ ...event, species, weightKg })] : [];
  const photos = catches.flatMap(({ id: catchId }) =>
    Array.from({ length: photoCount }, (_, sortIndex) =>
      buildPhoto({ sessionId: session.id, catchId, sortIndex }),
    ),
  );
  return { bite: buildBite({ ...event, outcome }), catches, photos };
}

function createSessionRecords(values: ValuesOf<typeof sessionValues>, sessionIndex: number) {
  const { durationMs, casts, bites, ...fields } = values;
  const session = buildSession({
    ...fields,
    id: `session-${sessionIndex}`,
    state: durationMs === null ? 'running' : 'ended',
    endedAt: durationMs === null ? null : fields.startedAt + durationMs,
  });
  return {
    session,
    casts: casts.map((cast, castIndex) => createCast(session, cast, castIndex)),
    events: bites.map((bite, biteIndex) => createBiteRecords(session, bite, biteIndex)),
  };
}

/** Logs with overnight and running sessions, overlapping casts, bait changes and travel. */
export const logArbitrary = fc.array(sessionValues, { maxLength: 10 }).map((values) => {
  const sessions = values.map(createSessionRecords);
  const events = sessions.flatMap((records) => records.events);
  return {
    spot: SPOTS,
    session: sessions.map(({ session }) => session),
    cast: sessions.flatMap(({ casts }) => casts),
    bite: events.map(({ bite }) => bite),
    catch: events.flatMap(({ catches }) => catches),
    photo: events.flatMap(({ photos }) => photos),
  };
});

export const filterArbitrary: fc.Arbitrary<AnalyticsFilter> = fc.record({
  range: fc.tuple(fc.nat(DAY_COUNT), fc.nat(DAY_COUNT)).map(([firstDayIndex, extraDayCount]) => {
    const firstDate = LOG_START + firstDayIndex * DAY_MS;
    return createDateRange(firstDate, firstDate + extraDayCount * DAY_MS);
  }),
  spotId: fc.constantFrom(null, null, 'lake'),
  fishingType: fc.constantFrom(null, null, 'carp'),
});
