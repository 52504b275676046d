import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { listQuickSpecies } from '../../domain/catches/speciesSearch';
import type { CatchFormControl } from '../../hooks/catches/useCatchForm';
import { useFormatter } from '../../hooks/common/useFormatter';
import type { CatchFormSource } from '../../lib/catches/catchFormSource';
import { ChipGroup } from '../common/ChipGroup';
import { SectionHeader } from '../common/SectionHeader';
import { SpeciesSheet } from './SpeciesSheet';

interface SpeciesFieldProps {
  control: CatchFormControl;
  source: CatchFormSource;
}

export function SpeciesField({ control, source }: SpeciesFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatSpecies } = useFormatter();
  const { value: species, onChange } = useController({ control, name: 'species' }).field;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // Pressing a chip leaves this unchanged, so that no chip moves under the finger.
  const [firstSpecies, setFirstSpecies] = useState(species);
  const quickSpecies = listQuickSpecies(
    [firstSpecies, ...source.recentSpecies],
    source.session.fishingType,
  );

  function selectFromSheet(selectedSpecies: string): void {
    setIsSheetOpen(false);
    setFirstSpecies(selectedSpecies);
    onChange(selectedSpecies);
  }

  return (
    <>
      <SectionHeader
        label={t('catches.species.heading')}
        action={{ label: t('catches.species.all'), onPress: () => setIsSheetOpen(true) }}
      />
      <ChipGroup
        key={firstSpecies}
        label={t('catches.species.heading')}
        layout="scroll"
        options={quickSpecies.map((value) => ({ value, label: formatSpecies(value) }))}
        value={species}
        onChange={onChange}
      />
      {isSheetOpen && (
        <SpeciesSheet
          species={species}
          recentSpecies={source.recentSpecies}
          onSelect={selectFromSheet}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
