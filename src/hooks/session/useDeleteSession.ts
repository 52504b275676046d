import { useTranslation } from 'react-i18next';
import { deleteSession } from '../../lib/session/sessionChanges';
import { useAccessGate } from '../billing/useEntitlement';
import { useConfirmedDeletion } from '../common/useConfirmedDeletion';

/** Returns a function that asks and deletes an ended session, or opens the Paywall if read-only. */
export function useDeleteSession(onDeleted?: () => void): (sessionId: string) => void {
  const { t } = useTranslation();
  const runWithAccess = useAccessGate();
  const confirmDeletion = useConfirmedDeletion(deleteSession, {
    title: t('sessionDetail.deleteTitle'),
    message: t('sessionDetail.deleteMessage'),
    onDeleted,
  });

  return (sessionId) => runWithAccess(() => confirmDeletion(sessionId));
}
