import { getTimerStatus, type TimerStatus } from '../session/timer';
import { MINUTE_MS } from '../time';
import type { RodSnapshot, SnapshotRod } from './rodSnapshot';

const MAX_ROW_COUNT = 4;

// A Live Activity holds 4 KB. No widget has room to show longer texts than these.
const MAX_TITLE_LENGTH = 48;
const MAX_ROD_NAME_LENGTH = 20;

export type WidgetClock =
  | { mode: 'countdown'; startsAt: number; endsAt: number }
  | { mode: 'overtime'; endsAt: number }
  | { mode: 'fixed'; text: string };

export interface WidgetRow {
  name: string;
  colour: string;
  status: TimerStatus;
  statusLabel: string;
  clock: WidgetClock;
}

/** Holds no null, because iOS stores it as a property list. */
export interface WidgetContent {
  title: string;
  summary: string;
  /** In slot order. */
  rows: WidgetRow[];
  /** The row that is due first, for surfaces with room for one. -1 when there are no rows. */
  soonestRowIndex: number;
  /** The number of rods without a row, as in "+2", or an empty string. */
  overflowLabel: string;
}

interface WidgetTimelineEntry {
  startsAt: number;
  content: WidgetContent;
}

/** The current content, then the content after each coming timer expiry. */
export type WidgetTimeline = [WidgetTimelineEntry, ...WidgetTimelineEntry[]];

export function buildWidgetTimeline(snapshot: RodSnapshot, now: number): WidgetTimeline {
  const expiryTimes = snapshot.rods
    .flatMap(({ timerEndsAt }) => (timerEndsAt !== null && timerEndsAt > now ? [timerEndsAt] : []))
    .sort((first, second) => first - second);
  const buildEntry = (startsAt: number): WidgetTimelineEntry => ({
    startsAt,
    content: buildContent(snapshot, startsAt),
  });
  return [buildEntry(now), ...Array.from(new Set(expiryTimes), buildEntry)];
}

function buildContent(snapshot: RodSnapshot, at: number): WidgetContent {
  const soonestRods = sortByDueTime(snapshot.rods).slice(0, MAX_ROW_COUNT);
  const shownRods = snapshot.rods.filter((rod) => soonestRods.includes(rod));
  const hiddenRodCount = snapshot.rods.length - shownRods.length;
  return {
    title: truncateText(snapshot.title, MAX_TITLE_LENGTH),
    summary: snapshot.summary,
    rows: shownRods.map((rod) => buildRow(snapshot, rod, at)),
    soonestRowIndex: shownRods.findIndex((rod) => rod === soonestRods[0]),
    overflowLabel: hiddenRodCount > 0 ? `+${hiddenRodCount}` : '',
  };
}

/** Expired and running rods by expiry, then paused rods by time left, then the rest by slot. */
function sortByDueTime(rods: SnapshotRod[]): SnapshotRod[] {
  const getExpiryTime = (rod: SnapshotRod): number => rod.timerEndsAt ?? Number.MAX_SAFE_INTEGER;
  const getPausedSeconds = (rod: SnapshotRod): number =>
    rod.timerState === 'paused' ? rod.remainingSec : Number.MAX_SAFE_INTEGER;
  return [...rods].sort(
    (first, second) =>
      getExpiryTime(first) - getExpiryTime(second) ||
      getPausedSeconds(first) - getPausedSeconds(second),
  );
}

function buildRow({ labels }: RodSnapshot, rod: SnapshotRod, at: number): WidgetRow {
  const status = getTimerStatus(rod, at);
  return {
    name: truncateText(rod.name, MAX_ROD_NAME_LENGTH),
    colour: rod.colour,
    status,
    statusLabel: labels.status[status],
    clock: buildClock(rod, status),
  };
}

function buildClock(rod: SnapshotRod, status: TimerStatus): WidgetClock {
  const endsAt = rod.timerEndsAt;
  if (endsAt === null) return { mode: 'fixed', text: rod.remainingText };
  if (status === 'expired') return { mode: 'overtime', endsAt };
  return { mode: 'countdown', startsAt: endsAt - rod.timerMinutes * MINUTE_MS, endsAt };
}

function truncateText(text: string, maxLength: number): string {
  const codePoints = Array.from(text);
  return codePoints.length <= maxLength ? text : `${codePoints.slice(0, maxLength - 1).join('')}…`;
}
