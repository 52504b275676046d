import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FISHING_TYPES, type FishingType } from '../../domain/records';
import { OptionSheet } from '../common/OptionSheet';
import { FilterChip } from './FilterChip';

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

  const getLabel = (value: FishingType | null): string =>
    value === null ? t('analytics.fishingType.all') : t(`fishingTypes.${value}`);

  return (
    <FilterChip
      label={getLabel(fishingType)}
      aria-label={t('analytics.fishingType.label', { name: getLabel(fishingType) })}
      isActive={fishingType !== null}
      renderSheet={(closeSheet) => (
        <OptionSheet
          title={t('analytics.fishingType.title')}
          options={[null, ...FISHING_TYPES].map((value) => ({ value, label: getLabel(value) }))}
          value={fishingType}
          onChange={onChange}
          onClose={closeSheet}
        />
      )}
    />
  );
}
