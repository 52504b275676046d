import { useTranslation } from 'react-i18next';
import { readSessionDraft } from '../../db/setup/sessionDraft';
import { useAccountContext } from '../account/useAccount';
import { useAccessGate } from '../billing/useEntitlement';
import { useConfirmation } from '../common/useConfirmation';
import { useErrorHandler } from '../common/useErrorHandler';

/** Returns a function that runs `replaceDraft`, after asking if a draft is stored. */
export function useDraftReplacement(): (replaceDraft: () => void) => void {
  const { t } = useTranslation();
  const { database } = useAccountContext();
  const runWithAccess = useAccessGate();
  const requestConfirmation = useConfirmation();
  const handleError = useErrorHandler();

  async function confirmReplacement(replaceDraft: () => void): Promise<void> {
    if ((await readSessionDraft(database)) === null) {
      replaceDraft();
      return;
    }
    requestConfirmation({
      title: t('setup.draft.replaceTitle'),
      message: t('setup.draft.replaceMessage'),
      confirmLabel: t('setup.draft.replace'),
      isDestructive: true,
      onConfirm: replaceDraft,
    });
  }

  return (replaceDraft) =>
    runWithAccess(() => void confirmReplacement(replaceDraft).catch(handleError));
}
