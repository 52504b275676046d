import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import type { AccountContext } from '../../lib/account/accountContext';
import { useAccountContext } from '../account/useAccount';
import { useErrorHandler } from '../common/useErrorHandler';
import { invalidateLogQueries } from './queryClient';

/**
 * Runs a use case. A failure shows a dialog and leaves the screen as it is. The `onSuccess` given
 * to `mutate` runs before log queries have refetched, so it can leave a deleted record's screen.
 */
export function useLogMutation<Input = void, Result = void>(
  runUseCase: (context: AccountContext, input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const context = useAccountContext();
  const queryClient = useQueryClient();
  const handleError = useErrorHandler();
  return useMutation<Result, Error, Input>({
    mutationFn: (input) => runUseCase(context, input),
    // Covers device-only writes, which emit no event.
    onSuccess: () => void invalidateLogQueries(queryClient),
    onError: handleError,
  });
}
