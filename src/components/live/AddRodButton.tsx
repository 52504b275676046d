import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RodPlan } from '../../domain/records';
import { createRodPlan } from '../../domain/setup/rodDefaults';
import { useLogMutation } from '../../hooks/log/useLogMutation';
import { useRodDefaults } from '../../hooks/setup/useRodDefaults';
import { addRod } from '../../lib/session/addRod';
import type { LiveSession } from '../../lib/session/liveSessions';
import { Button } from '../common/Button';
import { RodEditorSheet } from '../setup/RodEditorSheet';

export function AddRodButton({ liveSession }: { liveSession: LiveSession }): ReactElement {
  const { t } = useTranslation();
  const { session, rods, markers } = liveSession;
  const rodDefaults = useRodDefaults(session.fishingType);
  const addMutation = useLogMutation(addRod);
  const [isEditorOpen, setIsEditorOpen] = useState(false);

  function closeEditor(): void {
    setIsEditorOpen(false);
  }

  function submitRod(plan: RodPlan): void {
    addMutation.mutate({ sessionId: session.id, plan }, { onSuccess: closeEditor });
  }

  return (
    <>
      <Button
        label={t('live.addRod')}
        icon="add"
        variant="outline"
        onPress={() => setIsEditorOpen(true)}
      />
      {isEditorOpen && (
        <RodEditorSheet
          title={t('live.addRod')}
          rod={createRodPlan(rods, rodDefaults)}
          otherRods={rods}
          markers={markers}
          actions={[
            { label: t('live.addAndCast'), isBusy: addMutation.isPending, onSubmit: submitRod },
          ]}
          onClose={closeEditor}
        />
      )}
    </>
  );
}
