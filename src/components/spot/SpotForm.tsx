import { zodResolver } from '@hookform/resolvers/zod';
import type { UseMutationResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Spot } from '../../domain/records';
import type { SpotFormValues, SpotInput } from '../../domain/spots/spotForm';
import { useDiscardGuard } from '../../hooks/common/useDiscardGuard';
import { usePositionRequest } from '../../hooks/spots/usePosition';
import { createSpotSchema } from '../../lib/spots/spotSchema';
import { Button } from '../common/Button';
import { FormTextField } from '../common/FormTextField';
import { ScreenContainer } from '../common/ScreenContainer';
import { ScreenHeader } from '../common/ScreenHeader';
import { PositionField } from './PositionField';
import { SectorFields } from './SectorFields';

interface SpotFormProps {
  mode: 'new' | 'edit';
  defaultValues: SpotFormValues;
  saveMutation: UseMutationResult<Spot, Error, SpotInput>;
  onSaved: (spot: Spot) => void;
}

export function SpotForm({
  mode,
  defaultValues,
  saveMutation,
  onSaved,
}: SpotFormProps): ReactElement {
  const { t } = useTranslation();
  const positionRequest = usePositionRequest();
  const {
    control,
    handleSubmit,
    formState: { isDirty, dirtyFields },
  } = useForm({ defaultValues, resolver: zodResolver(createSpotSchema(t)) });

  // Closing the form needs no confirmation if only the device position was filled in.
  const hasOnlyDevicePosition =
    mode === 'new' &&
    positionRequest.isSuccess &&
    !dirtyFields.name &&
    !dirtyFields.sectors?.some((sector) => sector?.name);
  const disableDiscardGuard = useDiscardGuard(isDirty && !hasOnlyDevicePosition);

  const submitForm = handleSubmit((input) => {
    saveMutation.mutate(input, {
      onSuccess: (spot) => {
        disableDiscardGuard();
        onSaved(spot);
      },
    });
  });

  const saveButton = (
    <Button
      label={t('spots.form.save')}
      isBusy={positionRequest.isPending || saveMutation.isPending || saveMutation.isSuccess}
      onPress={() => void submitForm()}
    />
  );

  return (
    <ScreenContainer
      header={<ScreenHeader title={t(`spots.form.${mode}Title`)} navigation="close" />}
      footer={saveButton}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('spots.form.name')}
        placeholder={t('spots.form.namePlaceholder')}
        autoCapitalize="words"
        autoFocus={mode === 'new'}
        returnKeyType="done"
      />
      <PositionField control={control} positionRequest={positionRequest} />
      <SectorFields control={control} />
    </ScreenContainer>
  );
}
