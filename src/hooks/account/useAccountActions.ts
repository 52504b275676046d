import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { hasUnsyncedData } from '../../db/sync/unsyncedCounts';
import { deleteAccount } from '../../lib/auth/deleteAccount';
import { signOut } from '../../lib/auth/signOut';
import { useConfirmation } from '../common/useConfirmation';
import { useErrorHandler } from '../common/useErrorHandler';
import { useToast } from '../common/useToast';
import { useAccountContext, useAuthentication } from './useAccount';

/** Returns a function that says what will happen to the log, and signs out if that is confirmed. */
export function useSignOut(): () => void {
  const { t } = useTranslation();
  const context = useAccountContext();
  const { accountStore } = useAuthentication();
  const requestConfirmation = useConfirmation();
  const handleError = useErrorHandler();

  async function confirmSignOut(): Promise<void> {
    const isUnsynced = await hasUnsyncedData(context.database);
    requestConfirmation({
      title: t('settings.signOut.title'),
      message: isUnsynced
        ? t('settings.signOut.unsyncedMessage', { email: context.user.email })
        : t('settings.signOut.syncedMessage'),
      confirmLabel: t('settings.signOut.action'),
      onConfirm: () => void signOut(context, accountStore).catch(handleError),
    });
  }

  return () => void confirmSignOut().catch(handleError);
}

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const { t } = useTranslation();
  const context = useAccountContext();
  const { accountStore } = useAuthentication();
  const showToast = useToast();
  return useMutation({
    mutationFn: () => deleteAccount(context, accountStore),
    onSuccess: () => showToast(t('settings.deleteAccount.done')),
    onError: (error) => context.services.reportError(error),
  });
}
