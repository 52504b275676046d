import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { MarkerPlan } from '../../domain/records';
import { removeMarker, upsertMarker } from '../../domain/setup/draftChanges';
import { useDiscardConfirmation } from '../../hooks/common/useDiscardGuard';
import { useFormatter } from '../../hooks/common/useFormatter';
import { useChangeDraft, type DraftChange } from '../../hooks/setup/useDraftMutations';
import type { Formatter } from '../../i18n/formatter';
import { createMarkerSchema, type MarkerFormValues } from '../../lib/setup/setupSchemas';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { FormTextField } from '../common/FormTextField';
import { DistanceField } from './DistanceField';

interface MarkerEditorSheetProps {
  /** An id that is not in `markers` adds a marker to the draft. */
  markerId: string;
  markers: readonly MarkerPlan[];
  onClose: () => void;
}

export function MarkerEditorSheet({
  markerId,
  markers,
  onClose,
}: MarkerEditorSheetProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const marker = markers.find(({ id }) => id === markerId);
  const form = useForm({
    resolver: zodResolver(createMarkerSchema(t)),
    defaultValues: createFormValues(marker, formatter),
  });
  const confirmDiscard = useDiscardConfirmation(form.formState.isDirty);
  const changeMutation = useChangeDraft();

  function saveChange(change: DraftChange): void {
    changeMutation.mutate(change, { onSuccess: onClose });
  }

  const submitForm = form.handleSubmit((fields) =>
    saveChange((draft) => upsertMarker(draft, { ...fields, id: markerId })),
  );

  return (
    <BottomSheet
      title={marker ? t('setup.markers.edit') : t('setup.markers.add')}
      onClose={() => confirmDiscard(onClose)}
      footer={
        <Button
          label={t('common.save')}
          isBusy={changeMutation.isPending}
          onPress={() => void submitForm()}
        />
      }
    >
      <FormProvider {...form}>
        <FormTextField
          control={form.control}
          name="label"
          label={t('setup.markers.label')}
          placeholder={t('setup.markers.labelPlaceholder')}
        />
        <DistanceField />
        <FormTextField
          control={form.control}
          name="depthM"
          label={t('setup.markers.depth')}
          suffix={t('setup.distance.units.m')}
          inputMode="decimal"
        />
        <FormTextField
          control={form.control}
          name="feature"
          label={t('setup.markers.feature')}
          placeholder={t('setup.markers.featurePlaceholder')}
        />
        {marker && (
          <Button
            label={t('setup.markers.remove')}
            variant="danger"
            icon="trash-outline"
            onPress={() => saveChange((draft) => removeMarker(draft, markerId))}
          />
        )}
      </FormProvider>
    </BottomSheet>
  );
}

function createFormValues(
  marker: MarkerPlan | undefined,
  { formatInputNumber, unitDistance }: Formatter,
): MarkerFormValues {
  if (marker === undefined) {
    return { label: '', distance: '', distanceUnit: unitDistance, depthM: '', feature: '' };
  }
  return {
    label: marker.label,
    distance: formatInputNumber(marker.distance),
    distanceUnit: marker.distanceUnit,
    depthM: marker.depthM === null ? '' : formatInputNumber(marker.depthM),
    feature: marker.feature ?? '',
  };
}
