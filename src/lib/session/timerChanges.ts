import { getRecord } from '../../db/records';
import { listSessionBites } from '../../db/tables/bites';
import { listOpenCasts } from '../../db/tables/casts';
import { listSessionCatches } from '../../db/tables/catches';
import type { Cast, Rod, RodEvent } from '../../domain/records';
import { getTimerTransition, type TimerCommandType } from '../../domain/session/timerCommands';
import { pickRodSetup } from '../../domain/setup/rodSetup';
import { getUtcOffsetMinutes } from '../../domain/time';
import type { LogWriter } from '../log/writeLog';

/** What a timer command changed, which is enough to revert it. */
export interface TimerChange {
  at: number;
  previousRod: Rod;
  previouslyOpenCasts: Cast[];
  openedCastId: string | null;
}

/** Returns null, and writes nothing, when the command does not apply to the timer's state. */
export async function changeTimer(
  writer: LogWriter,
  rod: Rod,
  commandType: TimerCommandType,
  at: number,
): Promise<TimerChange | null> {
  const transition = getTimerTransition(rod, commandType, at);
  if (transition === null) return null;

  const { castEffect } = transition;
  await writer.saveRecords('rod', [transition.rod]);
  const previouslyOpenCasts = castEffect === 'keep' ? [] : await closeOpenCasts(writer, rod.id, at);
  const openedCastId = castEffect === 'replace' ? await openCast(writer, rod, at) : null;
  return { at, previousRod: rod, previouslyOpenCasts, openedCastId };
}

/** Does nothing if a later command has changed the timer. */
export async function revertTimerChange(writer: LogWriter, change: TimerChange): Promise<void> {
  const rod = await getRecord(writer.transaction, 'rod', change.previousRod.id);
  if (rod.timerChangedAt !== change.at) return;

  const { timerState, timerEndsAt, remainingSec } = change.previousRod;
  await writer.saveRecords('rod', [
    { ...rod, timerState, timerEndsAt, remainingSec, timerChangedAt: writer.now },
  ]);
  await writer.saveRecords('cast', change.previouslyOpenCasts);
  if (change.openedCastId !== null) {
    await moveEventsToPreviousCast(writer, change);
    await writer.deleteRecords('cast', [change.openedCastId]);
  }
}

/** Returns the casts as they were while open. */
export async function closeOpenCasts(
  writer: LogWriter,
  rodId: string,
  at: number,
): Promise<Cast[]> {
  const openCasts = await listOpenCasts(writer.transaction, rodId);
  const closedCasts = openCasts.map((cast) => ({ ...cast, endedAt: Math.max(at, cast.startedAt) }));
  await writer.saveRecords('cast', closedCasts);
  return openCasts;
}

async function openCast(writer: LogWriter, rod: Rod, at: number): Promise<string> {
  const cast: Cast = {
    ...pickRodSetup(rod),
    id: writer.createId(),
    sessionId: rod.sessionId,
    rodId: rod.id,
    startedAt: at,
    endedAt: null,
    utcOffsetMinutes: getUtcOffsetMinutes(at),
  };
  await writer.saveRecords('cast', [cast]);
  return cast.id;
}

async function moveEventsToPreviousCast(writer: LogWriter, change: TimerChange): Promise<void> {
  const { sessionId } = change.previousRod;
  const castId = change.previouslyOpenCasts[0]?.id ?? null;
  const moveEvents = <T extends RodEvent>(events: T[]): T[] =>
    events
      .filter((event) => event.castId === change.openedCastId)
      .map((event) => ({ ...event, castId }));

  const bites = await listSessionBites(writer.transaction, sessionId);
  const catches = await listSessionCatches(writer.transaction, sessionId);
  await writer.saveRecords('bite', moveEvents(bites));
  await writer.saveRecords('catch', moveEvents(catches));
}
