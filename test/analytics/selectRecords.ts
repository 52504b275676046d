import { groups, sort } from 'd3-array';
import type { AnalyticsFilter } from '../../src/domain/analytics/report';
import { getLocalBounds } from '../../src/domain/dateRange';
import { MINUTE_MS } from '../../src/domain/time';
import type { LogRecords } from './loadLogRecords';

export type SelectedRecords = ReturnType<typeof selectRecords>;

export function getLocalTime(at: number, { utcOffsetMinutes }: { utcOffsetMinutes: number }) {
  return at + utcOffsetMinutes * MINUTE_MS;
}

/** Returns the records that `filter` matches. Each cast has the local times that count for it. */
export function selectRecords(log: LogRecords, filter: AnalyticsFilter, now: number) {
  const { localStart, localEnd } = getLocalBounds(filter.range);
  const sessions = log.sessions
    .filter(({ spotId }) => filter.spotId === null || spotId === filter.spotId)
    .filter(({ fishingType }) => filter.fishingType === null || fishingType === filter.fishingType);
  const sessionEnds = new Map(sessions.map(({ id, endedAt }) => [id, endedAt ?? now]));

  function isEventSelected(event: { sessionId: string; at: number; utcOffsetMinutes: number }) {
    const localTime = getLocalTime(event.at, event);
    return sessionEnds.has(event.sessionId) && localTime >= localStart && localTime < localEnd;
  }

  function clipRodCasts(rodCasts: LogRecords['casts']) {
    const sortedCasts = sort(
      rodCasts,
      ({ startedAt }) => startedAt,
      ({ endedAt }) => endedAt ?? Infinity,
      ({ id }) => id,
    );
    return sortedCasts.map((cast, castIndex) => {
      const endedAt = Math.min(
        cast.endedAt ?? Infinity,
        sortedCasts[castIndex + 1]?.startedAt ?? Infinity,
        sessionEnds.get(cast.sessionId) ?? Infinity,
      );
      return {
        cast,
        localStart: Math.max(localStart, getLocalTime(cast.startedAt, cast)),
        localEnd: Math.min(localEnd, getLocalTime(endedAt, cast)),
      };
    });
  }

  const casts = log.casts.filter(({ sessionId }) => sessionEnds.has(sessionId));
  return {
    sessions: sessions.filter(
      (session) =>
        getLocalTime(session.startedAt, session) < localEnd &&
        getLocalTime(session.endedAt ?? now, session) >= localStart,
    ),
    clippedCasts: groups(casts, ({ rodId }) => rodId)
      .flatMap(([, rodCasts]) => clipRodCasts(rodCasts))
      .filter((clippedCast) => clippedCast.localStart < clippedCast.localEnd),
    bites: log.bites.filter(isEventSelected),
    catches: log.catches.filter(isEventSelected),
  };
}
