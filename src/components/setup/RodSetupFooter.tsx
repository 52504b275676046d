import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SessionDraft } from '../../domain/sessionDraft';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useSaveDefaultSetup } from '../../hooks/useDraftMutations';
import { useStartSession } from '../../hooks/useStartSession';
import { useToast } from '../../hooks/useToast';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';

interface RodSetupFooterProps {
  draft: SessionDraft;
  hasDefaultSetup: boolean;
  hasRunningSession: boolean;
}

export function RodSetupFooter({
  draft,
  hasDefaultSetup,
  hasRunningSession,
}: RodSetupFooterProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const requestConfirmation = useConfirmation();
  const saveDefaultMutation = useSaveDefaultSetup();
  const startMutation = useStartSession();

  function saveDefault(): void {
    saveDefaultMutation.mutate(draft, { onSuccess: () => showToast(t('setup.rods.defaultSaved')) });
  }

  function confirmDefaultReplacement(): void {
    requestConfirmation({
      title: t('setup.rods.replaceDefaultTitle'),
      message: t('setup.rods.replaceDefaultMessage'),
      confirmLabel: t('setup.draft.replace'),
      onConfirm: saveDefault,
    });
  }

  return (
    <ButtonRow>
      <Button
        label={t('setup.rods.saveAsDefault')}
        variant="raised"
        isDisabled={saveDefaultMutation.isPending}
        onPress={hasDefaultSetup ? confirmDefaultReplacement : saveDefault}
      />
      <Button
        label={t('setup.rods.start')}
        icon="play"
        isBusy={startMutation.isPending || startMutation.isSuccess}
        isDisabled={hasRunningSession}
        onPress={() => startMutation.mutate(draft)}
      />
    </ButtonRow>
  );
}
