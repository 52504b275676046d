import type { NumberRange } from '../limits';
import type { Bite, Cast, Session } from '../records';
import { getUtcOffsetMinutes, MINUTE_MS } from '../time';

export type SessionTimes = Pick<Session, 'startedAt' | 'endedAt'>;

type SessionStart = Pick<Session, 'startedAt' | 'utcOffsetMinutes'>;

type SessionTimeIssue = 'inFuture' | 'endBeforeStart' | 'startAfterFirstBite' | 'endBeforeLastBite';

interface SessionTimeChange {
  previous: SessionTimes;
  next: SessionTimes;
}

/** The steps by which the time of a bite or a catch can be set back in one tap. */
export const SET_BACK_MINUTES = [5, 10, 20];

/** The range starts before the session, so that every set-back step is valid from its start. */
export function getEventTimeRange(session: SessionTimes, now: number): NumberRange {
  return {
    min: session.startedAt - Math.max(...SET_BACK_MINUTES) * MINUTE_MS,
    max: session.endedAt ?? now,
  };
}

/** Returns how far the session's local time is ahead of the device's: 0 in the same time zone. */
export function getTimeZoneShiftMinutes(session: SessionStart): number {
  return session.utcOffsetMinutes - getUtcOffsetMinutes(session.startedAt);
}

/** Returns the UTC offset at the instant `at` where the session was fished. */
export function getLocalUtcOffsetMinutes(session: SessionStart, at: number): number {
  return getUtcOffsetMinutes(at) + getTimeZoneShiftMinutes(session);
}

/** Checks `bites` only against a time that shortens the session. */
export function findSessionTimeIssue(
  { previous, next }: SessionTimeChange,
  bites: readonly Bite[],
  now: number,
): SessionTimeIssue | null {
  const previousEnd = previous.endedAt ?? Math.max(now, previous.startedAt);
  const nextEnd = next.endedAt ?? Math.max(now, next.startedAt);

  if (nextEnd > Math.max(now, previousEnd)) return 'inFuture';
  if (nextEnd < next.startedAt) return 'endBeforeStart';
  if (next.startedAt > previous.startedAt && bites.some(({ at }) => at < next.startedAt)) {
    return 'startAfterFirstBite';
  }
  if (nextEnd < previousEnd && bites.some(({ at }) => at > nextEnd)) return 'endBeforeLastBite';
  return null;
}

/** A cast that the session's start opened, or its end closed, follows that time. */
export function moveCastWithSession(cast: Cast, { previous, next }: SessionTimeChange): Cast {
  const endedAt = cast.endedAt === previous.endedAt ? next.endedAt : cast.endedAt;
  const startedAt =
    cast.startedAt === previous.startedAt
      ? Math.min(next.startedAt, endedAt ?? Infinity)
      : cast.startedAt;
  return { ...cast, startedAt, endedAt: endedAt === null ? null : Math.max(endedAt, startedAt) };
}
