import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_SECTOR_COUNT } from '../../domain/limits';
import type { Spot } from '../../domain/records';
import { AppText } from '../common/AppText';
import { ChipGroup } from '../common/ChipGroup';
import { SectionHeader } from '../common/SectionHeader';
import { AddSectorSheet } from './AddSectorSheet';

interface SectorSelectorProps {
  spot: Spot;
  sector: string | null;
  onChange: (sector: string | null) => void;
}

/** A sector is optional, so pressing the selected one clears it. */
export function SectorSelector({ spot, sector, onChange }: SectorSelectorProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <SectionHeader
        label={t('setup.newSession.sector')}
        action={{
          label: t('common.add'),
          'aria-label': t('setup.newSession.addSector'),
          isDisabled: spot.sectors.length >= MAX_SECTOR_COUNT,
          onPress: () => setIsSheetOpen(true),
        }}
      />
      {spot.sectors.length > 0 ? (
        <ChipGroup
          label={t('setup.newSession.sector')}
          layout="scroll"
          options={spot.sectors.map((name) => ({ value: name, label: name }))}
          value={sector}
          onChange={(name) => onChange(name === sector ? null : name)}
        />
      ) : (
        <AppText variant="caption">{t('setup.newSession.noSectors')}</AppText>
      )}
      {isSheetOpen && (
        <AddSectorSheet spotId={spot.id} onAdded={onChange} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
