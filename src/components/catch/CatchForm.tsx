import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CatchInput } from '../../domain/catchForm';
import { useCatchForm } from '../../hooks/useCatchForm';
import { useFormatter } from '../../hooks/useFormatter';
import { useGoBack } from '../../hooks/useGoBack';
import { useToast } from '../../hooks/useToast';
import type { CatchFormSource } from '../../lib/catches/catchFormSource';
import { useServices } from '../../services/ServicesContext';
import { Button } from '../common/Button';
import { FormTextField } from '../common/FormTextField';
import { Notice } from '../common/Notice';
import { ScreenContainer } from '../common/ScreenContainer';
import { ScreenHeader } from '../common/ScreenHeader';
import { CastCaption } from './CastCaption';
import { CatchTimeField } from './CatchTimeField';
import { PersonalBestBadge } from './PersonalBestBadge';
import { PhotoField } from './PhotoField';
import { RodField } from './RodField';
import { SpeciesField } from './SpeciesField';
import { WeightField } from './WeightField';

export function CatchForm({ initialSource }: { initialSource: CatchFormSource }): ReactElement {
  const { t } = useTranslation();
  const { formatSpecies, formatWeight } = useFormatter();
  const { playHaptic } = useServices();
  const showToast = useToast();
  const goBack = useGoBack();
  // Each write to the log reloads the source, which would move "Now" and the catch's id.
  const [source] = useState(initialSource);
  const { control, values, ...form } = useCatchForm(source, closeForm);

  const isEditing = source.target.type === 'catch';
  const hasRodChoice = isEditing || source.target.type === 'session';
  const rod = source.rods.find(({ id }) => id === values.rodId);

  function closeForm({ species, weightKg }: CatchInput): void {
    playHaptic('success');
    if (!isEditing) {
      showToast(
        t('catches.saved', { species: formatSpecies(species), weight: formatWeight(weightKg) }),
      );
    }
    goBack();
  }

  return (
    <ScreenContainer
      header={
        <ScreenHeader
          title={isEditing ? t('catches.editTitle') : t('catches.newTitle')}
          navigation="close"
        />
      }
      footer={
        <Button
          label={t('catches.save')}
          isBusy={form.isSaving}
          isDisabled={form.photoImport.isImporting}
          onPress={form.submitForm}
        />
      }
    >
      {source.draft && <Notice icon="refresh" message={t('catches.draft.restored')} />}
      {rod && <CastCaption rod={rod} at={values.time.at} />}
      <WeightField control={control} shouldAutoFocus={!isEditing && !source.draft}>
        <PersonalBestBadge source={source} species={values.species} weight={values.weight} />
      </WeightField>
      <SpeciesField control={control} source={source} />
      {hasRodChoice && (
        <RodField rods={source.rods} rodId={values.rodId} onChange={form.selectRod} />
      )}
      <CatchTimeField control={control} source={source} rodId={values.rodId} />
      <PhotoField photoIds={values.photoIds} photoImport={form.photoImport} />
      <FormTextField
        control={control}
        name="lengthCm"
        label={t('catches.length')}
        placeholder={t('catches.optional')}
        suffix={t('catches.lengthUnit')}
        inputMode="decimal"
      />
      <FormTextField
        control={control}
        name="note"
        label={t('catches.note')}
        placeholder={t('catches.optional')}
        multiline
      />
    </ScreenContainer>
  );
}
