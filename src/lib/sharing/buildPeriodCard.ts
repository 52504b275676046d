import { greatest } from 'd3-array';
import { findBestHours } from '../../domain/analytics/bestHours';
import type { AnalyticsReport } from '../../domain/analytics/report';
import { formatBestHours, formatPeriod } from '../../i18n/formats/analyticsFormats';
import { joinParts } from '../../i18n/formats/joinParts';
import { formatTackle } from '../../i18n/formats/setupFormats';
import { formatCountStat, type Stat } from '../../i18n/formats/statFormats';
import type { Formatter } from '../../i18n/formatter';
import type { CardGraphic, ShareCard } from './shareCard';

interface PeriodSubject {
  report: AnalyticsReport;
  /** The name of the spot that the report is filtered by. */
  filteredSpotName: string | null;
}

/** With no spot filter, the spot is the top-rated one. The setup is the top one. */
export function buildPeriodCard(
  { report, filteredSpotName }: PeriodSubject,
  formatter: Formatter,
): ShareCard {
  const { t } = formatter;
  const { range, fishingType } = report.filter;
  const [topSpot] = report.topSpots;
  const [topSetup] = report.setups;
  const topSpotLabel = topSpot ? t('sharing.period.topSpot', { name: topSpot.spotName }) : null;

  return {
    fileName: `bankstick-stats-${range.firstDay}-${range.lastDay}.jpg`,
    date: formatPeriod(range, formatter),
    kicker: joinParts(t('sharing.period.kicker'), fishingType && t(`fishingTypes.${fishingType}`)),
    headline: t('common.fishCount', { count: report.totals.catchCount }),
    subtitle: describeBestFish(report, formatter),
    badge: null,
    stats: listStats(report, formatter),
    spot: filteredSpotName ?? topSpotLabel,
    setup: topSetup ? formatTackle(topSetup) : null,
    photoId: null,
    graphic: buildGraphic(report, formatter),
  };
}

function describeBestFish(
  { species }: AnalyticsReport,
  { t, formatSpecies, formatWeight }: Formatter,
): string {
  const heaviest = greatest(species, ({ bestWeightKg }) => bestWeightKg);
  if (heaviest === undefined) return t('sharing.session.blankMessage');
  return t('sharing.bestFish', {
    weight: formatWeight(heaviest.bestWeightKg),
    species: formatSpecies(heaviest.species),
  });
}

function listStats({ totals }: AnalyticsReport, formatter: Formatter): Stat[] {
  const { t, formatTotalWeight } = formatter;
  const { sessionCount, biteCount, catchCount, totalWeightKg } = totals;
  const countStats = [
    formatCountStat('bites', biteCount, formatter),
    formatCountStat('sessions', sessionCount, formatter),
  ];
  const weightStat = { value: formatTotalWeight(totalWeightKg), label: t('sharing.totalWeight') };
  return catchCount > 0 ? [weightStat, ...countStats] : countStats;
}

function buildGraphic({ hours, totals }: AnalyticsReport, formatter: Formatter): CardGraphic {
  const bestHours = findBestHours(hours, 'count');
  if (bestHours === null) return { type: 'emblem', hasFish: totals.catchCount > 0 };
  return {
    type: 'hours',
    title: formatter.t('analytics.hours.title'),
    conclusion: formatBestHours(bestHours, formatter),
    hours,
  };
}
