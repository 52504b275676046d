import type { UseQueryResult } from '@tanstack/react-query';
import { getSessionSummary } from '../../db/session/sessionSummaries';
import { findLastEndedSession } from '../../db/tables/sessions';
import type { SessionSummary } from '../../domain/session/sessionSummary';
import { listLiveSessions, type LiveSession } from '../../lib/session/liveSessions';
import { useLogQuery } from '../log/useLogQuery';

export interface HomeOverview {
  liveSessions: LiveSession[];
  lastSession: SessionSummary | null;
}

export function useLiveSessions(): UseQueryResult<LiveSession[]> {
  return useLogQuery(['liveSessions'], listLiveSessions);
}

export function useHomeOverview(): UseQueryResult<HomeOverview> {
  return useLogQuery(['homeOverview'], async (context) => {
    const lastSession = await findLastEndedSession(context.database);
    return {
      liveSessions: await listLiveSessions(context),
      lastSession: lastSession && (await getSessionSummary(context.database, lastSession.id)),
    };
  });
}
