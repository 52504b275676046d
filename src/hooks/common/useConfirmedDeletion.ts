import { useTranslation } from 'react-i18next';
import type { AccountContext } from '../../lib/account/accountContext';
import { useLogMutation } from '../log/useLogMutation';
import { useConfirmation } from './useConfirmation';

interface DeletionOptions {
  title: string;
  message: string;
  onDeleted?: () => void;
}

/** Returns a function that asks, and then runs `deleteRecord` with the given id. */
export function useConfirmedDeletion(
  deleteRecord: (context: AccountContext, recordId: string) => Promise<void>,
  { title, message, onDeleted }: DeletionOptions,
): (recordId: string) => void {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const deleteMutation = useLogMutation(deleteRecord);

  return (recordId) =>
    requestConfirmation({
      title,
      message,
      confirmLabel: t('common.delete'),
      isDestructive: true,
      onConfirm: () => deleteMutation.mutate(recordId, { onSuccess: () => onDeleted?.() }),
    });
}
