import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { colors } from '../../constants/theme';
import { useConfirmation } from '../../hooks/common/useConfirmation';
import { useDiscardDraft } from '../../hooks/setup/useDraftMutations';
import { TextButton } from '../common/TextButton';

export function DiscardDraftButton(): ReactElement {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const discardMutation = useDiscardDraft();

  function confirmDiscard(): void {
    requestConfirmation({
      title: t('setup.draft.discardTitle'),
      message: t('setup.draft.discardMessage'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
      onConfirm: () =>
        discardMutation.mutate(undefined, { onSuccess: () => router.dismissTo('/') }),
    });
  }

  return (
    <TextButton
      label={t('setup.draft.discard')}
      color={colors.textSecondary}
      onPress={confirmDiscard}
    />
  );
}
