import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CatchInput } from '../../domain/catches/catchForm';
import { getInitialWeightPart } from '../../domain/catches/weightInput';
import { useCatchForm } from '../../hooks/catches/useCatchForm';
import { useFormatter } from '../../hooks/common/useFormatter';
import { useGoBack } from '../../hooks/common/useGoBack';
import { useToast } from '../../hooks/common/useToast';
import type { CatchFormSource } from '../../lib/catches/catchFormSource';
import { useServices } from '../../services/ServicesContext';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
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
  const canRecast = source.target.type === 'rod' && source.session.state === 'running';
  const isBusy = form.pendingAction !== null || form.photoImport.isImporting;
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
        <ButtonRow>
          {canRecast && (
            <Button
              label={t('live.saveAndRecast')}
              variant="raised"
              isBusy={form.pendingAction === 'saveAndRecast'}
              isDisabled={isBusy}
              onPress={() => form.submitForm('saveAndRecast')}
            />
          )}
          <Button
            label={t('catches.save')}
            isBusy={form.pendingAction === 'save'}
            isDisabled={isBusy}
            onPress={() => form.submitForm('save')}
          />
        </ButtonRow>
      }
    >
      {source.draft && <Notice icon="refresh" message={t('catches.draft.restored')} />}
      {rod && <CastCaption rod={rod} at={values.time.at} />}
      <WeightField
        control={control}
        autoFocusPart={
          isEditing || source.draft
            ? null
            : getInitialWeightPart(values.weight.unit, source.lastWeightKg)
        }
      >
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
