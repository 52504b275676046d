import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { deleteSessionDraft } from '../../db/setup/sessionDraft';
import type { SessionDraft } from '../../domain/setup/sessionDraft';
import { changeSessionDraft, getSessionDraft } from '../../lib/setup/sessionDrafts';
import { useAccountContext } from '../account/useAccount';
import { useErrorHandler } from '../common/useErrorHandler';
import { LOG_QUERY_KEY } from '../log/queryClient';
import { useLogMutation } from '../log/useLogMutation';
import { SETUP_SOURCES_KEY } from './useSetupQueries';

export type DraftChange = (draft: SessionDraft) => SessionDraft;

/** A change applies to the stored draft, so no change made between two renders is lost. */
export function useChangeDraft(): UseMutationResult<SessionDraft, Error, DraftChange> {
  const context = useAccountContext();
  const queryClient = useQueryClient();
  const handleError = useErrorHandler();
  return useMutation<SessionDraft, Error, DraftChange>({
    mutationFn: (change) => changeSessionDraft(context, change),
    // `useLogMutation` would also recalculate the suggestion, from every cast made at the spot.
    onSuccess: () =>
      void queryClient.invalidateQueries({ queryKey: [LOG_QUERY_KEY, SETUP_SOURCES_KEY] }),
    onError: handleError,
  });
}

/** Reads the draft after every queued change. The rendered draft can be older than that. */
export function useLatestDraft(): UseMutationResult<SessionDraft, Error, void> {
  const { database } = useAccountContext();
  const handleError = useErrorHandler();
  return useMutation<SessionDraft>({
    mutationFn: () => getSessionDraft(database),
    onError: handleError,
  });
}

export function useDiscardDraft(): UseMutationResult<void, Error, void> {
  return useLogMutation(({ database }) => deleteSessionDraft(database));
}
