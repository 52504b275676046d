import moment from 'moment';
import { getLocalBounds, type LocalBounds } from '../../domain/dateRange';
import type { HistoryFilter } from '../../domain/history/historyFilter';
import {
  getSessionMonth,
  type HistoryPage,
  type MonthTotals,
} from '../../domain/history/historyRows';
import type { Session } from '../../domain/records';
import type { SessionSummary } from '../../domain/session/sessionSummary';
import type { SqlExecutor } from '../database';
import { listSessionSummaries } from './sessionSummaries';
import {
  LOCAL_START_SQL,
  MAX_DURATION_SQL,
  MAX_UTC_OFFSET_MS,
  SESSION_OVERLAP_SQL,
} from './sessionTimeSql';

export const HISTORY_PAGE_SIZE = 30;

/** The sort key of the last session of the previous page. */
export type HistoryCursor = Pick<Session, 'startedAt' | 'id'>;

const UNBOUNDED: LocalBounds = {
  localStart: Number.MIN_SAFE_INTEGER,
  localEnd: Number.MAX_SAFE_INTEGER,
};

/** Returns the matching sessions after `cursor`, newest first. */
export async function listSessionPage(
  executor: SqlExecutor,
  filter: HistoryFilter,
  cursor: HistoryCursor | null,
  now: number,
): Promise<SessionSummary[]> {
  return listSessionSummaries(executor, await listPageSessionIds(executor, filter, cursor, now));
}

/** Returns `listSessionPage` with the totals of its months. */
export async function getHistoryPage(
  executor: SqlExecutor,
  filter: HistoryFilter,
  cursor: HistoryCursor | null,
  now: number,
): Promise<HistoryPage> {
  const sessions = await listSessionPage(executor, filter, cursor, now);
  const months = [...new Set(sessions.map(getSessionMonth))];
  const monthTotals = await Promise.all(
    months.map((month) => getMonthTotals(executor, filter, month, now)),
  );
  return { sessions, monthTotals };
}

/** Returns null if `sessions` is the last page. */
export function getNextCursor(sessions: readonly SessionSummary[]): HistoryCursor | null {
  const lastSession = sessions.at(HISTORY_PAGE_SIZE - 1);
  return lastSession ? { startedAt: lastSession.startedAt, id: lastSession.id } : null;
}

/** Local times have no index, so the conditions on `started_at` bound the index scan. */
async function listPageSessionIds(
  executor: SqlExecutor,
  filter: HistoryFilter,
  cursor: HistoryCursor | null,
  now: number,
): Promise<string[]> {
  const parameters = getFilterParameters(filter, now);
  const firstCursor = { startedAt: parameters.localEnd + MAX_UTC_OFFSET_MS, id: '' };
  const rows = await executor.getAll<{ id: string }>(
    `SELECT id
     FROM sessions
     WHERE ${getFilterSql(filter)}
       AND (started_at, id) < (:startedAt, :id)
       AND started_at >= :localStart - ${MAX_UTC_OFFSET_MS} - ${MAX_DURATION_SQL}
     ORDER BY started_at DESC, id DESC
     LIMIT ${HISTORY_PAGE_SIZE}`,
    { ...parameters, ...(cursor ?? firstCursor) },
  );
  return rows.map(({ id }) => id);
}

async function getMonthTotals(
  executor: SqlExecutor,
  filter: HistoryFilter,
  month: string,
  now: number,
): Promise<MonthTotals> {
  const totals = await executor.getFirst<Omit<MonthTotals, 'month'>>(
    `SELECT COUNT(*) AS catchCount, TOTAL(catches.weight_kg) AS totalWeightKg
     FROM sessions
     JOIN catches ON catches.session_id = sessions.id
     WHERE ${getFilterSql(filter)}
       AND ${LOCAL_START_SQL} BETWEEN :monthStart AND :monthEnd
       AND sessions.started_at
         BETWEEN :monthStart - ${MAX_UTC_OFFSET_MS} AND :monthEnd + ${MAX_UTC_OFFSET_MS}`,
    {
      ...getFilterParameters(filter, now),
      monthStart: moment.utc(month).valueOf(),
      monthEnd: moment.utc(month).endOf('month').valueOf(),
    },
  );
  return { month, catchCount: 0, totalWeightKg: 0, ...totals };
}

/** `:spotId IS NULL OR …` would stop SQLite from using the index on `spot_id`. */
function getFilterSql({ spotId }: HistoryFilter): string {
  return spotId === null
    ? SESSION_OVERLAP_SQL
    : `sessions.spot_id = :spotId AND ${SESSION_OVERLAP_SQL}`;
}

function getFilterParameters(
  { spotId, range }: HistoryFilter,
  now: number,
): LocalBounds & { spotId: string | null; now: number } {
  return { ...(range ? getLocalBounds(range) : UNBOUNDED), spotId, now };
}
