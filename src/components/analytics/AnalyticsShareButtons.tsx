import type { ReactElement } from 'react';
import type { AnalyticsReport } from '../../domain/analytics/report';
import { useFishedSpots } from '../../hooks/spots/useFishedSpots';
import { buildPeriodCard } from '../../lib/sharing/buildPeriodCard';
import { ShareButtons } from '../sharing/ShareButtons';

export function AnalyticsShareButtons({
  report,
}: {
  report: AnalyticsReport;
}): ReactElement | null {
  const { data: spots = [] } = useFishedSpots();
  if (report.totals.sessionCount === 0) return null;

  const filteredSpotName = spots.find(({ id }) => id === report.filter.spotId)?.name ?? null;
  return <ShareButtons subject={{ report, filteredSpotName }} buildCard={buildPeriodCard} />;
}
