import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccountContext } from '../../hooks/account/useAccount';
import { useDeleteAccount } from '../../hooks/account/useAccountActions';
import { useConfirmation } from '../../hooks/common/useConfirmation';
import { classifySyncError } from '../../lib/sync/syncFailure';
import { AppText } from '../common/AppText';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { FieldError } from '../common/FieldError';
import { Notice } from '../common/Notice';

export function DeleteAccountSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { email } = useAccountContext().user;
  const requestConfirmation = useConfirmation();
  const deleteMutation = useDeleteAccount();

  function handleError(error: Error): void {
    if (classifySyncError(error) !== 'signInRequired') return;
    onClose();
    router.navigate('/settings/sign-in');
  }

  function confirmDeletion(): void {
    requestConfirmation({
      title: t('settings.deleteAccount.confirmTitle'),
      message: t('settings.deleteAccount.confirmMessage'),
      confirmLabel: t('settings.deleteAccount.confirm'),
      isDestructive: true,
      onConfirm: () => deleteMutation.mutate(undefined, { onError: handleError }),
    });
  }

  return (
    <BottomSheet
      title={t('settings.deleteAccount.title')}
      onClose={onClose}
      footer={
        <>
          {deleteMutation.isError && <FieldError message={t('settings.deleteAccount.failed')} />}
          <Button
            label={t('settings.deleteAccount.continue')}
            variant="danger"
            isBusy={deleteMutation.isPending}
            onPress={confirmDeletion}
          />
        </>
      }
    >
      <AppText>{t('settings.deleteAccount.message', { email })}</AppText>
      <Notice icon="card-outline" message={t('settings.deleteAccount.subscriptionNotice')} />
    </BottomSheet>
  );
}
