import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  createRecentRange,
  getHistoryRange,
  HISTORY_PRESETS,
  type HistoryPeriod,
} from '../../domain/historyFilter';
import { useFormatter } from '../../hooks/useFormatter';
import { formatDateRange } from '../../i18n/formats/formatDateRange';
import { useServices } from '../../services/ServicesContext';
import { Chip } from '../common/Chip';
import { ChipGroup } from '../common/ChipGroup';
import { SectionHeader } from '../common/SectionHeader';
import { DateRangeSheet } from '../filters/DateRangeSheet';

interface PeriodFilterChipProps {
  period: HistoryPeriod;
  onChange: (period: HistoryPeriod) => void;
}

const DEFAULT_RANGE_DAY_COUNT = 30;

export function PeriodFilterChip({ period, onChange }: PeriodFilterChipProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const now = useServices().getCurrentTime();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isPreset = typeof period === 'string';
  const label = isPreset ? t(`history.periods.${period}`) : formatDateRange(period, formatter);

  return (
    <>
      <Chip
        label={label}
        aria-label={t('filters.datesLabel', { range: label })}
        trailingIcon="chevron-down"
        isSelected={period !== 'allTime'}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <DateRangeSheet
          initialRange={
            getHistoryRange(period, now) ?? createRecentRange(DEFAULT_RANGE_DAY_COUNT, now)
          }
          onChange={onChange}
          onClose={() => setIsSheetOpen(false)}
        >
          <ChipGroup
            label={t('filters.datesTitle')}
            options={HISTORY_PRESETS.map((value) => ({
              value,
              label: t(`history.periods.${value}`),
            }))}
            value={isPreset ? period : null}
            onChange={(preset) => {
              setIsSheetOpen(false);
              onChange(preset);
            }}
          />
          <SectionHeader label={t('history.customRange')} />
        </DateRangeSheet>
      )}
    </>
  );
}
