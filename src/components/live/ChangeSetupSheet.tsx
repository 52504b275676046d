import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Rod, RodPlan } from '../../domain/records';
import { isInWater } from '../../domain/session/timer';
import { useLogMutation } from '../../hooks/log/useLogMutation';
import { changeRodSetup, type RodSetupChange } from '../../lib/session/changeRodSetup';
import type { LiveSession } from '../../lib/session/liveSessions';
import { RodEditorSheet } from '../setup/RodEditorSheet';

interface ChangeSetupSheetProps {
  rod: Rod;
  liveSession: LiveSession;
  onClose: () => void;
}

export function ChangeSetupSheet({
  rod,
  liveSession,
  onClose,
}: ChangeSetupSheetProps): ReactElement {
  const { t } = useTranslation();
  const changeMutation = useLogMutation(changeRodSetup);
  const pendingMode = changeMutation.isPending ? changeMutation.variables.mode : null;

  function submitChange(plan: RodPlan, mode: RodSetupChange['mode']): void {
    changeMutation.mutate({ rodId: rod.id, plan, mode }, { onSuccess: onClose });
  }

  return (
    <RodEditorSheet
      title={rod.name}
      rod={rod}
      otherRods={liveSession.rods.filter(({ id }) => id !== rod.id)}
      markers={liveSession.markers}
      actions={[
        {
          label: t(isInWater(rod) ? 'live.correctCast' : 'common.save'),
          variant: 'raised',
          isBusy: pendingMode === 'correct',
          onSubmit: (plan) => submitChange(plan, 'correct'),
        },
        {
          label: t('live.saveAndRecast'),
          isBusy: pendingMode === 'recast',
          onSubmit: (plan) => submitChange(plan, 'recast'),
        },
      ]}
      onClose={onClose}
    />
  );
}
