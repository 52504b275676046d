import { buildBite, buildCast } from '../../../test/builders';
import { findSessionTimeIssue, moveCastWithSession } from './sessionTimes';

const CURRENT_TIME = 1000;
const ENDED = { startedAt: 100, endedAt: 900 };
const RUNNING = { startedAt: 100, endedAt: null };

describe('findSessionTimeIssue', () => {
  it.each([
    [{ startedAt: 500, endedAt: 500 }, null],
    [{ endedAt: CURRENT_TIME }, null],
    [{ endedAt: CURRENT_TIME + 1 }, 'inFuture'],
    [{ endedAt: 99 }, 'endBeforeStart'],
    [{ startedAt: 501 }, 'startAfterFirstBite'],
    [{ endedAt: 499 }, 'endBeforeLastBite'],
  ])('with a bite at 500, maps %o to %s', (changes, expectedIssue) => {
    const change = { previous: ENDED, next: { ...ENDED, ...changes } };

    const issue = findSessionTimeIssue(change, [buildBite({ at: 500 })], CURRENT_TIME);

    expect(issue).toBe(expectedIssue);
  });

  it('rejects a future start of a running session', () => {
    const change = { previous: RUNNING, next: { ...RUNNING, startedAt: CURRENT_TIME + 1 } };

    expect(findSessionTimeIssue(change, [], CURRENT_TIME)).toBe('inFuture');
  });

  it('accepts a new end when a bite was set back to before the start', () => {
    const change = { previous: ENDED, next: { ...ENDED, endedAt: 800 } };

    expect(findSessionTimeIssue(change, [buildBite({ at: 90 })], CURRENT_TIME)).toBeNull();
  });
});

describe('moveCastWithSession', () => {
  const change = { previous: ENDED, next: { startedAt: 300, endedAt: 700 } };

  it('moves the times that the cast shares with the session', () => {
    expect(moveCastWithSession(buildCast(ENDED), change)).toMatchObject(change.next);
  });

  it('keeps a cast that shares neither time', () => {
    const cast = buildCast({ startedAt: 400, endedAt: 600 });

    expect(moveCastWithSession(cast, change)).toEqual(cast);
  });

  it.each([
    [{ startedAt: 100, endedAt: 200 }, 200],
    [{ startedAt: 800, endedAt: 900 }, 800],
  ])('gives %o, which is now outside the session, a duration of zero', (times, at) => {
    const movedCast = moveCastWithSession(buildCast(times), change);

    expect(movedCast).toMatchObject({ startedAt: at, endedAt: at });
  });
});
