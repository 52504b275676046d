import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  createRecentRange,
  getHistoryRange,
  HISTORY_PRESETS,
  type HistoryPeriod,
} from '../../domain/history/historyFilter';
import { useFormatter } from '../../hooks/common/useFormatter';
import { formatDateRange } from '../../i18n/formats/formatDateRange';
import { useServices } from '../../services/ServicesContext';
import { ChipGroup } from '../common/ChipGroup';
import { SectionHeader } from '../common/SectionHeader';
import { DateRangeSheet } from '../filters/DateRangeSheet';
import { FilterChip } from '../filters/FilterChip';

interface PeriodFilterChipProps {
  period: HistoryPeriod;
  onChange: (period: HistoryPeriod) => void;
}

const DEFAULT_RANGE_DAY_COUNT = 30;

export function PeriodFilterChip({ period, onChange }: PeriodFilterChipProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const now = useServices().getCurrentTime();

  const isPreset = typeof period === 'string';
  const label = isPreset ? t(`history.periods.${period}`) : formatDateRange(period, formatter);

  return (
    <FilterChip
      label={label}
      aria-label={t('filters.datesLabel', { range: label })}
      isActive={period !== 'allTime'}
      renderSheet={(closeSheet) => (
        <DateRangeSheet
          initialRange={
            getHistoryRange(period, now) ?? createRecentRange(DEFAULT_RANGE_DAY_COUNT, now)
          }
          onChange={onChange}
          onClose={closeSheet}
        >
          <ChipGroup
            label={t('filters.datesTitle')}
            options={HISTORY_PRESETS.map((value) => ({
              value,
              label: t(`history.periods.${value}`),
            }))}
            value={isPreset ? period : null}
            onChange={(preset) => {
              closeSheet();
              onChange(preset);
            }}
          />
          <SectionHeader label={t('history.customRange')} />
        </DateRangeSheet>
      )}
    />
  );
}
