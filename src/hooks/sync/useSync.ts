import type { UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { countSessions } from '../../db/session/sessionCount';
import { listRejectedRecords, type RejectedRecord } from '../../db/sync/syncMeta';
import { getUnsyncedCounts } from '../../db/sync/unsyncedCounts';
import { SECOND_MS } from '../../domain/time';
import { canUpload } from '../../lib/sync/canUpload';
import { waitForSync } from '../../lib/sync/requestSync';
import {
  getSyncNoticeStatus,
  type ConnectionState,
  type SyncNoticeStatus,
  type UploadBacklog,
} from '../../lib/sync/syncStatus';
import { useAccountContext } from '../account/useAccount';
import { useRefresh, type RefreshProps } from '../common/useRefresh';
import { useLogQuery } from '../log/useLogQuery';
import { useIsDeviceOnline } from './useIsDeviceOnline';

const REFRESH_TIMEOUT_MS = 4 * SECOND_MS;
const MAX_LISTED_REJECTIONS = 20;

export function useConnectionState(): ConnectionState {
  const syncState = useStore(useAccountContext().syncStore);
  return { ...syncState, isOnline: useIsDeviceOnline() };
}

export function useSyncNoticeStatus(): SyncNoticeStatus | null {
  const { syncStore } = useAccountContext();
  const isOnline = useIsDeviceOnline();
  return useStore(syncStore, (syncState) => getSyncNoticeStatus({ ...syncState, isOnline }));
}

/** While this is true, an empty database does not mean that the account has no sessions. */
export function useIsFirstSyncRunning(): boolean {
  return useSyncNoticeStatus() === 'firstSync';
}

/** Pull to refresh. The spinner stops after a few seconds even if the sync continues. */
export function useSyncRefresh(): RefreshProps {
  const context = useAccountContext();
  return useRefresh(() => waitForSync(context, REFRESH_TIMEOUT_MS));
}

/** A push emits no event, so `syncState` is in the key to refetch the query when it changes. */
export function useUploadBacklog(): UseQueryResult<UploadBacklog> {
  const syncState = useStore(useAccountContext().syncStore);
  return useLogQuery(
    ['uploadBacklog', syncState],
    async ({ database }) => ({
      ...(await getUnsyncedCounts(database)),
      canUpload: await canUpload(database),
    }),
    { shouldKeepPreviousData: true },
  );
}

export function useRejectedRecords(): UseQueryResult<RejectedRecord[]> {
  return useLogQuery(['rejectedRecords'], ({ database }) =>
    listRejectedRecords(database, MAX_LISTED_REJECTIONS),
  );
}

export function useSessionCount(): UseQueryResult<number> {
  return useLogQuery(['sessionCount'], ({ database }) => countSessions(database));
}
