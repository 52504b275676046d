import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createPeriod, type Period } from '../../domain/analytics/period';
import type { DateRange } from '../../domain/dateRange';
import type { FishingType } from '../../domain/records';
import { useAnalyticsReport } from '../../hooks/analytics/useAnalytics';
import { useSyncRefresh } from '../../hooks/sync/useSync';
import { ChipRow } from '../common/ChipRow';
import { QueryView } from '../common/QueryView';
import { ScreenContainer } from '../common/ScreenContainer';
import { TabHeader } from '../common/TabHeader';
import { FishingTypeFilterChip } from '../filters/FishingTypeFilterChip';
import { SpotFilterChip } from '../filters/SpotFilterChip';
import { AnalyticsShareButtons } from './AnalyticsShareButtons';
import { EmptyPeriod } from './EmptyPeriod';
import { PeriodStepper } from './PeriodStepper';
import { PeriodUnitChips } from './PeriodUnitChips';
import { ReportCards } from './ReportCards';

const PLACEHOLDER_HEIGHTS = [80, 260, 240];

/** Opens on the month of the latest session, so that the first report is never empty. */
export function AnalyticsView({ logRange }: { logRange: DateRange }): ReactElement {
  const { t } = useTranslation();
  const syncRefresh = useSyncRefresh();
  const [selectedPeriod, setSelectedPeriod] = useState<Period | null>(null);
  const [spotId, setSpotId] = useState<string | null>(null);
  const [fishingType, setFishingType] = useState<FishingType | null>(null);
  const period = selectedPeriod ?? createPeriod('month', logRange.lastDay);
  const reportQuery = useAnalyticsReport({ range: period.range, spotId, fishingType });
  const actions = reportQuery.data && <AnalyticsShareButtons report={reportQuery.data} />;

  function clearFilters(): void {
    setSpotId(null);
    setFishingType(null);
  }

  return (
    <ScreenContainer
      edges={['top']}
      header={<TabHeader title={t('tabs.analytics')} actions={actions} />}
      {...syncRefresh}
    >
      <PeriodUnitChips period={period} logRange={logRange} onChange={setSelectedPeriod} />
      <ChipRow>
        <SpotFilterChip spotId={spotId} onChange={setSpotId} />
        <FishingTypeFilterChip fishingType={fishingType} onChange={setFishingType} />
      </ChipRow>
      <PeriodStepper
        period={period}
        logRange={logRange}
        isLoading={reportQuery.isPlaceholderData}
        onChange={setSelectedPeriod}
      />
      <QueryView query={reportQuery} placeholderHeights={PLACEHOLDER_HEIGHTS}>
        {(report) =>
          report.totals.sessionCount > 0 ? (
            <ReportCards report={report} />
          ) : (
            <EmptyPeriod
              filter={report.filter}
              unit={period.unit}
              onPeriodChange={setSelectedPeriod}
              onClearFilters={clearFilters}
            />
          )
        }
      </QueryView>
    </ScreenContainer>
  );
}
