import { greatest, group, groups, index, max, mean, range, rollup, sort, sum } from 'd3-array';
import {
  TOP_COUNT,
  type AnalyticsFilter,
  type AnalyticsReport,
  type SetupTotals,
} from '../../src/domain/analytics/report';
import { rankSetups } from '../../src/domain/setup/setupRanking';
import { createGroupingKey } from '../../src/domain/text';
import { HOUR_MS, MINUTE_MS } from '../../src/domain/time';
import type { LogRecords } from './loadLogRecords';
import { getLocalTime, selectRecords, type SelectedRecords } from './selectRecords';

type CastsById = Map<string | null, LogRecords['casts'][number]>;

/** The report in plain JavaScript: the property test's oracle and the benchmark's baseline. */
export function recomputeReport(
  log: LogRecords,
  filter: AnalyticsFilter,
  now: number,
): AnalyticsReport {
  const selected = selectRecords(log, filter, now);
  const { sessions, bites, catches } = selected;
  const castsById: CastsById = index(log.casts, ({ id }) => id);
  return {
    filter,
    totals: {
      sessionCount: sessions.length,
      catchCount: catches.length,
      totalWeightKg: sum(catches, ({ weightKg }) => weightKg),
      biteCount: bites.length,
      lostCount: bites.filter(({ outcome }) => outcome === 'lost').length,
    },
    hours: recomputeHours(selected),
    setups: rankSetups(recomputeSetups(selected, castsById)),
    biteDelays: recomputeBiteDelays(selected, castsById),
    species: recomputeSpecies(selected),
    topSpots: recomputeRatings(
      log,
      sessions.map((session) => ({ ...session, sector: null })),
    ),
    topSectors: recomputeRatings(
      log,
      sessions.filter(({ sector }) => sector !== null),
    ),
    personalBests: recomputePersonalBests(log),
  };
}

export function createSetupKey(setup: Pick<SetupTotals, 'rig' | 'hookBait' | 'stickMix'>) {
  return [setup.rig, setup.hookBait, setup.stickMix].map(createGroupingKey).join('\n');
}

function recomputeHours({ bites, clippedCasts }: SelectedRecords) {
  const hours = range(24).map(() => ({ biteCount: 0, rodHours: 0 }));
  const getHour = (localTime: number) => hours[new Date(localTime).getUTCHours()];
  for (const bite of bites) getHour(getLocalTime(bite.at, bite)).biteCount += 1;
  for (const { localStart, localEnd } of clippedCasts) {
    let sliceStart = localStart;
    while (sliceStart < localEnd) {
      const sliceEnd = Math.min(localEnd, (Math.floor(sliceStart / HOUR_MS) + 1) * HOUR_MS);
      getHour(sliceStart).rodHours += (sliceEnd - sliceStart) / HOUR_MS;
      sliceStart = sliceEnd;
    }
  }
  return hours;
}

function recomputeSetups({ clippedCasts, catches }: SelectedRecords, castsById: CastsById) {
  const catchCasts = catches.flatMap(({ castId }) => castsById.get(castId) ?? []);
  const catchCounts = rollup(catchCasts, (casts) => casts.length, createSetupKey);
  return groups(clippedCasts, ({ cast }) => createSetupKey(cast)).map(([setupKey, setupCasts]) => {
    const { cast } = greatest(setupCasts, ({ cast }) => cast.startedAt) ?? setupCasts[0];
    const durationMs = sum(setupCasts, ({ localStart, localEnd }) => localEnd - localStart);
    return {
      rig: cast.rig,
      hookBait: cast.hookBait,
      stickMix: cast.stickMix,
      rodHours: durationMs / HOUR_MS,
      lastUsedAt: cast.startedAt,
      catchCount: catchCounts.get(setupKey) ?? 0,
    };
  });
}

function recomputeBiteDelays({ bites }: SelectedRecords, castsById: CastsById) {
  const delayMinutes = bites.flatMap(({ at, castId }) => {
    const cast = castsById.get(castId);
    return cast ? Math.max(1, Math.ceil((at - cast.startedAt) / MINUTE_MS)) : [];
  });
  const delays = groups(delayMinutes, (minutes) => minutes).map(([minutes, equalDelays]) => ({
    minutes,
    biteCount: equalDelays.length,
  }));
  return sort(delays, ({ minutes }) => minutes);
}

function recomputeSpecies({ catches }: SelectedRecords) {
  const speciesTotals = groups(catches, ({ species }) => createGroupingKey(species)).map(
    ([, speciesCatches]) => ({
      species: speciesCatches[0].species,
      catchCount: speciesCatches.length,
      totalWeightKg: sum(speciesCatches, ({ weightKg }) => weightKg),
      bestWeightKg: max(speciesCatches, ({ weightKg }) => weightKg) ?? 0,
    }),
  );
  return sort(
    speciesTotals,
    ({ catchCount }) => -catchCount,
    ({ bestWeightKg }) => -bestWeightKg,
    ({ species }) => createGroupingKey(species),
  );
}

/** Groups the rated `sessions` by spot and sector. */
function recomputeRatings({ spots }: LogRecords, sessions: LogRecords['sessions']) {
  const ratings = spots.flatMap((spot) => {
    const ratedSessions = sessions.filter(
      ({ spotId, rating }) => spotId === spot.id && rating !== null,
    );
    return groups(ratedSessions, ({ sector }) => createGroupingKey(sector)).map(
      ([, sectorSessions]) => ({
        spotId: spot.id,
        spotName: spot.name,
        sector: sectorSessions[0].sector,
        averageRating: mean(sectorSessions, ({ rating }) => rating) ?? 0,
        ratingCount: sectorSessions.length,
      }),
    );
  });
  return sort(
    ratings,
    ({ averageRating }) => -averageRating,
    ({ ratingCount }) => -ratingCount,
    ({ spotId }) => spotId,
    ({ sector }) => createGroupingKey(sector),
  ).slice(0, TOP_COUNT);
}

function recomputePersonalBests({ sessions, catches, photos }: LogRecords) {
  const sessionIds = new Set(sessions.map(({ id }) => id));
  const sortedPhotos = sort(
    photos,
    ({ sortIndex }) => sortIndex,
    ({ id }) => id,
  );
  const photosByCatchId = group(sortedPhotos, ({ catchId }) => catchId);
  const sortedCatches = sort(
    catches.filter(({ sessionId }) => sessionIds.has(sessionId)),
    ({ weightKg }) => -weightKg,
    ({ at }) => at,
    ({ id }) => id,
  );
  return groups(sortedCatches, ({ species }) => createGroupingKey(species)).map(
    ([, [{ id, species, weightKg, at, utcOffsetMinutes }]]) => {
      const photoId = photosByCatchId.get(id)?.[0].id ?? null;
      return { id, species, weightKg, at, utcOffsetMinutes, photoId };
    },
  );
}
