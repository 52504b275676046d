import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createPeriod, type Period, type PeriodUnit } from '../../domain/analytics/period';
import type { AnalyticsFilter } from '../../domain/analytics/report';
import { getDayStart } from '../../domain/dateRange';
import { useNearestSessionDay } from '../../hooks/useAnalytics';
import { useFormatter } from '../../hooks/useFormatter';
import { formatPeriod } from '../../i18n/formats/analyticsFormats';
import { EmptyState } from '../common/EmptyState';
import { QueryView } from '../common/QueryView';
import type { LabelledAction } from '../common/TextButton';

interface EmptyPeriodProps {
  filter: AnalyticsFilter;
  unit: PeriodUnit;
  onPeriodChange: (period: Period) => void;
  onClearFilters: () => void;
}

/** Offers the nearest period that has a matching session. */
export function EmptyPeriod({
  filter,
  unit,
  onPeriodChange,
  onClearFilters,
}: EmptyPeriodProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const nearestDayQuery = useNearestSessionDay(filter);

  function getGuidance(nearestDay: string | null): { message: string; action: LabelledAction } {
    if (nearestDay === null) {
      return {
        message: t('analytics.emptyPeriod.noMatchMessage'),
        action: { label: t('history.clearFilters'), onPress: onClearFilters },
      };
    }
    const nearestPeriod = createPeriod(unit === 'custom' ? 'month' : unit, nearestDay);
    const date = formatter.formatDate(getDayStart(nearestDay), 'dayWithYear');
    const period = formatPeriod(nearestPeriod.range, formatter);
    return {
      message: t('analytics.emptyPeriod.nearestMessage', { date }),
      action: {
        label: t('analytics.emptyPeriod.showPeriod', { period }),
        onPress: () => onPeriodChange(nearestPeriod),
      },
    };
  }

  return (
    <QueryView query={nearestDayQuery}>
      {(nearestDay) => (
        <EmptyState
          icon="calendar-outline"
          title={t('analytics.emptyPeriod.title')}
          {...getGuidance(nearestDay)}
        />
      )}
    </QueryView>
  );
}
