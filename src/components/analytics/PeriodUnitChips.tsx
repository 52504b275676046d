import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  changePeriodUnit,
  PERIOD_UNITS,
  type Period,
  type PeriodUnit,
} from '../../domain/analytics/period';
import { getCalendarDay, type DateRange } from '../../domain/dateRange';
import { useServices } from '../../services/ServicesContext';
import { Button } from '../common/Button';
import { ChipGroup } from '../common/ChipGroup';
import { DateRangeSheet } from '../filters/DateRangeSheet';

interface PeriodUnitChipsProps {
  period: Period;
  logRange: DateRange;
  onChange: (period: Period) => void;
}

export function PeriodUnitChips({
  period,
  logRange,
  onChange,
}: PeriodUnitChipsProps): ReactElement {
  const { t } = useTranslation();
  const { getCurrentTime } = useServices();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectUnit(unit: PeriodUnit): void {
    if (unit === 'custom') setIsSheetOpen(true);
    else if (unit !== period.unit) onChange(changePeriodUnit(period, unit, logRange.lastDay));
  }

  function selectAllTime(): void {
    const range = { firstDay: logRange.firstDay, lastDay: getCalendarDay(getCurrentTime()) };
    setIsSheetOpen(false);
    onChange({ unit: 'custom', range });
  }

  return (
    <>
      <ChipGroup
        layout="scroll"
        label={t('analytics.period.label')}
        options={PERIOD_UNITS.map((unit) => ({
          value: unit,
          label: t(`analytics.period.${unit}`),
        }))}
        value={period.unit}
        onChange={selectUnit}
      />
      {isSheetOpen && (
        <DateRangeSheet
          initialRange={period.range}
          onChange={(range) => onChange({ unit: 'custom', range })}
          onClose={() => setIsSheetOpen(false)}
        >
          <Button
            variant="outline"
            icon="infinite-outline"
            isCompact
            label={t('analytics.period.allTime')}
            onPress={selectAllTime}
          />
        </DateRangeSheet>
      )}
    </>
  );
}
