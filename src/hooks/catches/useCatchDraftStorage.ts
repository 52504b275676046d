import { useEffect } from 'react';
import { deleteCatchDraft, writeCatchDraft } from '../../db/catches/catchDrafts';
import type { CatchDraft } from '../../domain/catches/catchForm';
import { discardCatchDraft } from '../../lib/catches/draftCleanup';
import { useAccountContext } from '../account/useAccount';
import { useDiscardGuard } from '../common/useDiscardGuard';

/**
 * Keeps `draft` in the database for as long as the form `hasUnsavedInput`, and asks before the
 * screen is left. Returns a function that disables the guard. Call it after a save.
 */
export function useCatchDraftStorage(draft: CatchDraft, hasUnsavedInput: boolean): () => void {
  const context = useAccountContext();
  const { database } = context;
  const { reportError } = context.services;

  useEffect(() => {
    if (hasUnsavedInput) writeCatchDraft(database, draft).catch(reportError);
    else deleteCatchDraft(database, draft.target.id).catch(reportError);
  }, [database, draft, hasUnsavedInput, reportError]);

  return useDiscardGuard(hasUnsavedInput, () => {
    discardCatchDraft(context, draft).catch(reportError);
  });
}
