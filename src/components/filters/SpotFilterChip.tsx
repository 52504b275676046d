import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/common/useFormatter';
import { useFishedSpots } from '../../hooks/spots/useFishedSpots';
import { joinParts } from '../../i18n/formats/joinParts';
import { OptionSheet } from '../common/OptionSheet';
import { FilterChip } from './FilterChip';

interface SpotFilterChipProps {
  /** Null selects every spot. */
  spotId: string | null;
  onChange: (spotId: string | null) => void;
}

export function SpotFilterChip({ spotId, onChange }: SpotFilterChipProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { data: spots = [] } = useFishedSpots();

  const options = [
    { value: null, label: t('filters.allSpots') },
    ...spots.map(({ id, name, deleted, lastFishedAt, utcOffsetMinutes }) => ({
      value: id,
      label: name,
      description: joinParts(
        deleted ? t('filters.deletedSpot') : null,
        t('filters.lastFished', {
          date: formatDate(lastFishedAt, 'dayWithYear', utcOffsetMinutes),
        }),
      ),
    })),
  ];
  // The selected spot leaves the options when its last session is deleted.
  const label = options.find(({ value }) => value === spotId)?.label ?? t('filters.spotTitle');

  return (
    <FilterChip
      label={label}
      aria-label={t('filters.spotLabel', { name: label })}
      isActive={spotId !== null}
      renderSheet={(closeSheet) => (
        <OptionSheet
          title={t('filters.spotTitle')}
          options={options}
          value={spotId}
          onChange={onChange}
          onClose={closeSheet}
        />
      )}
    />
  );
}
