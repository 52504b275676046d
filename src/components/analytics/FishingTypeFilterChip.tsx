import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FISHING_TYPES, type FishingType } from '../../domain/records';
import { Chip } from '../common/Chip';
import { OptionSheet } from '../common/OptionSheet';

interface FishingTypeFilterChipProps {
  /** Null selects every type. */
  fishingType: FishingType | null;
  onChange: (fishingType: FishingType | null) => void;
}

export function FishingTypeFilterChip({
  fishingType,
  onChange,
}: FishingTypeFilterChipProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const getLabel = (value: FishingType | null): string =>
    value === null ? t('analytics.fishingType.all') : t(`fishingTypes.${value}`);

  return (
    <>
      <Chip
        label={getLabel(fishingType)}
        aria-label={t('analytics.fishingType.label', { name: getLabel(fishingType) })}
        trailingIcon="chevron-down"
        isSelected={fishingType !== null}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={t('analytics.fishingType.title')}
          options={[null, ...FISHING_TYPES].map((value) => ({ value, label: getLabel(value) }))}
          value={fishingType}
          onChange={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
