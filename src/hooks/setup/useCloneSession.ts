import { router } from 'expo-router';
import { cloneSession } from '../../lib/setup/sessionDrafts';
import { useLogMutation } from '../log/useLogMutation';
import { useDraftReplacement } from './useDraftReplacement';

/** Returns a function that opens a session's copy in Rod Setup, or in New Session for a new spot. */
export function useCloneSession(): (sessionId: string) => void {
  const confirmReplacement = useDraftReplacement();
  const cloneMutation = useLogMutation(async (context, sessionId: string) => {
    const { isSpotAvailable } = await cloneSession(context, sessionId);
    router.navigate(isSpotAvailable ? '/session/setup' : '/session/new');
  });

  return (sessionId) => confirmReplacement(() => cloneMutation.mutate(sessionId));
}
