import { sum } from 'd3-array';

export interface RatedSession {
  startedAt: number;
  utcOffsetMinutes: number;
  rating: number;
}

export interface RatingHistory {
  /** Oldest first. Each has the mean rating of its sessions and the time of the last of them. */
  points: RatedSession[];
  sessionsPerPoint: number;
  /** Compares the later half of the sessions with the earlier half. */
  trend: 'rising' | 'falling' | 'steady';
  earlierRating: number;
  laterRating: number;
}

const MAX_POINT_COUNT = 16;
const MIN_TREND_DIFFERENCE = 0.5;

/** `sessions` must be oldest first. Returns null for fewer than two, which show no change. */
export function buildRatingHistory(sessions: RatedSession[]): RatingHistory | null {
  if (sessions.length < 2) return null;

  const sessionsPerPoint = Math.ceil(sessions.length / MAX_POINT_COUNT);
  const middleIndex = Math.floor(sessions.length / 2);
  const earlierRating = getMeanRating(sessions.slice(0, middleIndex));
  const laterRating = getMeanRating(sessions.slice(middleIndex));
  return {
    points: averageInGroups(sessions, sessionsPerPoint),
    sessionsPerPoint,
    trend: getTrend(laterRating - earlierRating),
    earlierRating,
    laterRating,
  };
}

function getMeanRating(sessions: RatedSession[]): number {
  return sum(sessions, ({ rating }) => rating) / sessions.length;
}

function averageInGroups(sessions: RatedSession[], groupSize: number): RatedSession[] {
  return sessions.flatMap((session, index) => {
    const indexInGroup = index % groupSize;
    const isLastOfGroup = indexInGroup === groupSize - 1 || index === sessions.length - 1;
    if (!isLastOfGroup) return [];
    return { ...session, rating: getMeanRating(sessions.slice(index - indexInGroup, index + 1)) };
  });
}

function getTrend(ratingDifference: number): RatingHistory['trend'] {
  if (Math.abs(ratingDifference) < MIN_TREND_DIFFERENCE) return 'steady';
  return ratingDifference > 0 ? 'rising' : 'falling';
}
