import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../hooks/common/useConfirmation';
import { useToast } from '../../hooks/common/useToast';
import { useLogMutation } from '../../hooks/log/useLogMutation';
import { useStartSession } from '../../hooks/session/useStartSession';
import { useLatestDraft } from '../../hooks/setup/useDraftMutations';
import { saveDefaultSetup } from '../../lib/setup/defaultSetup';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';

interface RodSetupFooterProps {
  hasDefaultSetup: boolean;
  canStart: boolean;
}

export function RodSetupFooter({ hasDefaultSetup, canStart }: RodSetupFooterProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const requestConfirmation = useConfirmation();
  const draftMutation = useLatestDraft();
  const saveDefaultMutation = useLogMutation(saveDefaultSetup);
  const startMutation = useStartSession();

  function startSession(): void {
    draftMutation.mutate(undefined, { onSuccess: (draft) => startMutation.mutate(draft) });
  }

  function saveDefault(): void {
    const onSuccess = (): void => showToast(t('setup.rods.defaultSaved'));
    draftMutation.mutate(undefined, {
      onSuccess: (draft) => saveDefaultMutation.mutate(draft, { onSuccess }),
    });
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
        isDisabled={!canStart}
        onPress={startSession}
      />
    </ButtonRow>
  );
}
