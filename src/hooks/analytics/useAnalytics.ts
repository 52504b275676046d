import type { UseQueryResult } from '@tanstack/react-query';
import { createReportScope } from '../../db/analytics/scope';
import { findLogRange, findNearestSessionDay } from '../../db/analytics/sessionDays';
import type { AnalyticsFilter, AnalyticsReport } from '../../domain/analytics/report';
import type { DateRange } from '../../domain/dateRange';
import { loadAnalyticsReport } from '../../lib/analytics/loadAnalyticsReport';
import { useLogQuery } from '../log/useLogQuery';

export function useLogRange(): UseQueryResult<DateRange | null> {
  return useLogQuery(['logRange'], ({ database }) => findLogRange(database));
}

export function useAnalyticsReport(filter: AnalyticsFilter): UseQueryResult<AnalyticsReport> {
  return useLogQuery(
    ['analyticsReport', filter],
    ({ database, services }) => loadAnalyticsReport(database, filter, services.getCurrentTime()),
    { shouldKeepPreviousData: true },
  );
}

export function useNearestSessionDay(filter: AnalyticsFilter): UseQueryResult<string | null> {
  return useLogQuery(
    ['nearestSessionDay', filter],
    ({ database, services }) =>
      findNearestSessionDay(database, createReportScope(filter, services.getCurrentTime())),
    { shouldKeepPreviousData: true },
  );
}
