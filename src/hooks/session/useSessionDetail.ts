import type { UseQueryResult } from '@tanstack/react-query';
import type { Session } from '../../domain/records';
import type { SessionDetail } from '../../domain/session/sessionDetail';
import { findSessionDetail } from '../../lib/session/findSessionDetail';
import { useIsReadOnly } from '../billing/useEntitlement';
import { useLogQuery } from '../log/useLogQuery';

/** The data is null if the session has been deleted. */
export function useSessionDetail(sessionId: string): UseQueryResult<SessionDetail | null> {
  return useLogQuery(['sessionDetail', sessionId], (context) =>
    findSessionDetail(context, sessionId),
  );
}

/** A running session stays editable without a subscription. */
export function useIsSessionEditable({ endedAt }: Pick<Session, 'endedAt'>): boolean {
  const isReadOnly = useIsReadOnly();
  return !isReadOnly || endedAt === null;
}
