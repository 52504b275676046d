import type { UseMutationResult } from '@tanstack/react-query';
import { deleteSessionDraft } from '../db/sessionDraft';
import type { SetupPlan } from '../domain/records';
import type { SessionDraft } from '../domain/sessionDraft';
import { saveDefaultSetup } from '../lib/setup/defaultSetup';
import { changeSessionDraft } from '../lib/setup/sessionDrafts';
import { useLogMutation } from './useLogMutation';

export type DraftChange = (draft: SessionDraft) => SessionDraft;

/** A change applies to the stored draft, so taps that outrun a render are all kept. */
export function useChangeDraft(): UseMutationResult<SessionDraft, Error, DraftChange> {
  return useLogMutation(changeSessionDraft);
}

export function useDiscardDraft(): UseMutationResult<void, Error, void> {
  return useLogMutation(({ database }) => deleteSessionDraft(database));
}

export function useSaveDefaultSetup(): UseMutationResult<void, Error, SetupPlan> {
  return useLogMutation(saveDefaultSetup);
}
