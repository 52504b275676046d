import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { MarkerPlan, RodPlan } from '../../domain/records';
import { MINUTE_MS } from '../../domain/time';
import { useDiscardConfirmation } from '../../hooks/common/useDiscardGuard';
import { useFormatter } from '../../hooks/common/useFormatter';
import type { Formatter } from '../../i18n/formatter';
import { createRodSchema, type RodFormValues } from '../../lib/setup/setupSchemas';
import { BottomSheet } from '../common/BottomSheet';
import { Button, type ButtonVariant } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { FormTextField } from '../common/FormTextField';
import { DistanceField } from './DistanceField';
import { PresetTextField } from './PresetTextField';
import { RodColourField } from './RodColourField';
import { RodMarkerField } from './RodMarkerField';
import { TackleFields } from './TackleFields';

interface SubmitAction {
  label: string;
  variant?: ButtonVariant;
  isBusy?: boolean;
  /** Called only with a valid rod. The caller closes the sheet once its write has succeeded. */
  onSubmit: (plan: RodPlan) => void;
}

interface RodEditorSheetProps {
  title: string;
  rod: RodPlan;
  otherRods: readonly RodPlan[];
  markers: readonly MarkerPlan[];
  actions: readonly SubmitAction[];
  onClose: () => void;
  onRemove?: () => void;
}

const TIMER_PRESET_MINUTES = [2, 3, 5, 10, 15, 20, 30, 45, 60, 90, 120, 240, 480];

export function RodEditorSheet({
  title,
  rod,
  otherRods,
  markers,
  actions,
  onClose,
  onRemove,
}: RodEditorSheetProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const form = useForm({
    resolver: zodResolver(createRodSchema(t)),
    defaultValues: createFormValues(rod, formatter),
  });
  const confirmDiscard = useDiscardConfirmation(form.formState.isDirty);
  const isBusy = actions.some((action) => action.isBusy);
  const timerPresets = TIMER_PRESET_MINUTES.map((minutes) => ({
    value: String(minutes),
    label: formatter.formatDuration(minutes * MINUTE_MS),
  }));

  return (
    <BottomSheet
      title={title}
      onClose={() => confirmDiscard(onClose)}
      footer={
        <ButtonRow>
          {actions.map(({ onSubmit, ...buttonProps }) => (
            <Button
              key={buttonProps.label}
              {...buttonProps}
              isDisabled={isBusy}
              onPress={() => void form.handleSubmit((plan) => onSubmit(plan))()}
            />
          ))}
        </ButtonRow>
      }
    >
      <FormProvider {...form}>
        <FormTextField
          control={form.control}
          name="name"
          label={t('setup.rodEditor.name')}
          selectTextOnFocus
        />
        <RodColourField otherRods={otherRods} />
        <PresetTextField
          name="timerMinutes"
          label={t('setup.rodEditor.timer')}
          suffix={t('setup.rodEditor.minutesUnit')}
          keyboardType="number-pad"
          listPresets={() => timerPresets}
        />
        <DistanceField />
        {markers.length > 0 && <RodMarkerField markers={markers} />}
        <TackleFields sessionRods={[rod, ...otherRods]} />
        {onRemove && (
          <Button
            label={t('setup.rodEditor.remove')}
            variant="danger"
            icon="trash-outline"
            isDisabled={isBusy}
            onPress={onRemove}
          />
        )}
      </FormProvider>
    </BottomSheet>
  );
}

function createFormValues(rod: RodPlan, { formatInputNumber }: Formatter): RodFormValues {
  return {
    name: rod.name,
    colour: rod.colour,
    timerMinutes: formatInputNumber(rod.timerMinutes),
    distance: formatInputNumber(rod.distance),
    distanceUnit: rod.distanceUnit,
    markerId: rod.markerId,
    rig: rod.rig,
    hookBait: rod.hookBait,
    stickMix: rod.stickMix ?? '',
    groundbait: rod.groundbait ?? '',
  };
}
