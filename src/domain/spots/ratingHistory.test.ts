import { buildRatingHistory, type RatedSession } from './ratingHistory';

function buildRatedSessions(ratings: number[]): RatedSession[] {
  return ratings.map((rating, index) => ({ rating, startedAt: index, utcOffsetMinutes: 0 }));
}

it('returns null for a single rating', () => {
  expect(buildRatingHistory(buildRatedSessions([4]))).toBeNull();
});

it('has one point per session for a short history', () => {
  const sessions = buildRatedSessions([3, 5, 4]);

  expect(buildRatingHistory(sessions)?.points).toEqual(sessions);
});

it('averages consecutive sessions when there are more than 16', () => {
  const sessions = buildRatedSessions([1, 2, ...Array<number>(14).fill(3), 5]);

  const ratings = buildRatingHistory(sessions)?.points.map(({ rating }) => rating);

  expect(ratings).toEqual([1.5, 3, 3, 3, 3, 3, 3, 3, 5]);
});

it.each([
  ['rising', [3, 3, 3, 4]],
  ['falling', [5, 4, 3, 3]],
  ['steady', [4, 4, 4, 4, 4, 5]],
])('reports a %s trend for %j', (expectedTrend, ratings) => {
  expect(buildRatingHistory(buildRatedSessions(ratings))?.trend).toBe(expectedTrend);
});
