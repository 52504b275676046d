import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Bite } from '../../domain/records';
import type { SessionDetail } from '../../domain/session/sessionDetail';
import { useBiteForm } from '../../hooks/catches/useBiteForm';
import { useOpenCatchForm } from '../../hooks/catches/useOpenCatchForm';
import { useConfirmedDeletion } from '../../hooks/common/useConfirmedDeletion';
import { useDiscardConfirmation } from '../../hooks/common/useDiscardGuard';
import { deleteBite } from '../../lib/catches/biteChanges';
import { EventTimeField } from '../catch/EventTimeField';
import { RodField } from '../catch/RodField';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { ChipGroup } from '../common/ChipGroup';
import { SectionHeader } from '../common/SectionHeader';

const OUTCOMES = ['missed', 'lost'] as const;

interface BiteSheetProps {
  detail: SessionDetail;
  /** Null adds a bite. */
  bite: Bite | null;
  initialRodId: string;
  onClose: () => void;
}

export function BiteSheet({ detail, bite, initialRodId, onClose }: BiteSheetProps): ReactElement {
  const { t } = useTranslation();
  const openCatchForm = useOpenCatchForm();
  const { session, rods } = detail;
  const form = useBiteForm({ session, bite, initialRodId, onSaved: onClose });
  const { input, changeInput } = form;
  const confirmDiscard = useDiscardConfirmation(form.isDirty);
  const confirmDeletion = useConfirmedDeletion(deleteBite, {
    title: t('sessionDetail.bite.deleteTitle'),
    message: t('sessionDetail.bite.deleteMessage'),
    onDeleted: onClose,
  });

  function openCatchEntry(biteId: string): void {
    confirmDiscard(() => {
      onClose();
      openCatchForm({ type: 'bite', id: biteId });
    });
  }

  return (
    <BottomSheet
      title={bite ? t('sessionDetail.bite.editTitle') : t('sessionDetail.timeline.addBite')}
      onClose={() => confirmDiscard(onClose)}
      footer={
        <ButtonRow>
          {bite && (
            <Button
              variant="danger"
              label={t('sessionDetail.bite.delete')}
              onPress={() => confirmDeletion(bite.id)}
            />
          )}
          <Button label={t('common.save')} isBusy={form.isSaving} onPress={form.submitForm} />
        </ButtonRow>
      }
    >
      <SectionHeader
        label={t('sessionDetail.bite.outcome')}
        action={
          bite
            ? { label: t('sessionDetail.bite.logCatch'), onPress: () => openCatchEntry(bite.id) }
            : undefined
        }
      />
      <ChipGroup<Bite['outcome']>
        label={t('sessionDetail.bite.outcome')}
        options={OUTCOMES.map((value) => ({ value, label: t(`sessionDetail.bite.${value}`) }))}
        value={input.outcome}
        onChange={(outcome) => changeInput({ outcome })}
      />
      <RodField rods={rods} rodId={input.rodId} onChange={(rodId) => changeInput({ rodId })} />
      <EventTimeField
        session={session}
        baseTime={{ at: form.initialInput.at, biteId: null }}
        isNewEvent={bite === null}
        time={{ at: input.at, biteId: null }}
        onChange={({ at }) => changeInput({ at })}
      />
    </BottomSheet>
  );
}
