import { group } from 'd3-array';
import moment from 'moment';
import type { SessionSummary } from '../session/sessionSummary';

export interface MonthTotals {
  /** YYYY-MM */
  month: string;
  catchCount: number;
  totalWeightKg: number;
}

export interface HistoryPage {
  /** Newest first. */
  sessions: SessionSummary[];
  /** For each month in `sessions`, the totals of all its matching sessions, on any page. */
  monthTotals: MonthTotals[];
}

export type HistoryRow =
  | { type: 'month'; key: string; totals: MonthTotals }
  | { type: 'session'; key: string; summary: SessionSummary };

/** Returns the month, as YYYY-MM, in which the session started by its own local time. */
export function getSessionMonth({ startedAt, utcOffsetMinutes }: SessionSummary): string {
  return moment(startedAt).utcOffset(utcOffsetMinutes).format('YYYY-MM');
}

/** Flattens `pages` into a list with one header for each month, even one that spans pages. */
export function createHistoryRows(pages: readonly HistoryPage[]): HistoryRow[] {
  const sessionsByMonth = group(
    pages.flatMap((page) => page.sessions),
    getSessionMonth,
  );
  const totalsByMonth = new Map(
    pages.flatMap((page) => page.monthTotals).map((totals) => [totals.month, totals]),
  );

  const rows: HistoryRow[] = [];
  for (const [month, totals] of totalsByMonth) {
    rows.push({ type: 'month', key: month, totals });
    for (const summary of sessionsByMonth.get(month) ?? []) {
      rows.push({ type: 'session', key: summary.id, summary });
    }
  }
  return rows;
}
