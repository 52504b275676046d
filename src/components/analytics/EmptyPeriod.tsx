import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createPeriod, type Period, type PeriodUnit } from '../../domain/analytics/period';
import type { AnalyticsFilter } from '../../domain/analytics/report';
import { getDayStart } from '../../domain/dateRange';
import { useNearestSessionDay } from '../../hooks/analytics/useAnalytics';
import { useFormatter } from '../../hooks/common/useFormatter';
import { formatPeriod } from '../../i18n/formats/analyticsFormats';
import { EmptyState } from '../common/EmptyState';
import { QueryView } from '../common/QueryView';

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

  function renderEmptyState(nearestDay: string | null): ReactElement {
    if (nearestDay === null) {
      return (
        <EmptyState
          icon="funnel-outline"
          title={t('history.noMatchTitle')}
          message={t('analytics.emptyPeriod.noMatchMessage')}
          action={{ label: t('history.clearFilters'), onPress: onClearFilters }}
        />
      );
    }

    const nearestPeriod = createPeriod(unit === 'custom' ? 'month' : unit, nearestDay);
    const date = formatter.formatDate(getDayStart(nearestDay), 'dayWithYear');
    const period = formatPeriod(nearestPeriod.range, formatter);
    return (
      <EmptyState
        icon="calendar-outline"
        title={t('analytics.emptyPeriod.title')}
        message={t('analytics.emptyPeriod.nearestMessage', { date })}
        action={{
          label: t('analytics.emptyPeriod.showPeriod', { period }),
          onPress: () => onPeriodChange(nearestPeriod),
        }}
      />
    );
  }

  return <QueryView query={nearestDayQuery}>{renderEmptyState}</QueryView>;
}
