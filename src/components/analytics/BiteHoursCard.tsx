import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  calculateBiteMetric,
  findBestHours,
  type BiteMetric,
  type HourWindow,
} from '../../domain/analytics/bestHours';
import type { BiteSample } from '../../domain/analytics/report';
import { useFormatter } from '../../hooks/common/useFormatter';
import { formatBestHours, formatHour, formatRate } from '../../i18n/formats/analyticsFormats';
import { joinParts } from '../../i18n/formats/joinParts';
import { formatSample } from '../../i18n/formats/setupFormats';
import type { Formatter } from '../../i18n/formatter';
import { AppText } from '../common/AppText';
import { ChipGroup } from '../common/ChipGroup';
import { HourBarChart } from '../common/HourBarChart';
import { createBiteHourBars } from './biteHourBars';
import { ReportCard } from './ReportCard';

const METRICS = ['count', 'rate'] as const;
const NO_SELECTED_HOUR = -1;

/** The caption gives the sample of the best hours, until the angler touches an hour of the chart. */
export function BiteHoursCard({ hours }: { hours: readonly BiteSample[] }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [metric, setMetric] = useState<BiteMetric>('count');
  const [selectedHour, setSelectedHour] = useState(NO_SELECTED_HOUR);
  if (hours.every(({ biteCount }) => biteCount === 0)) {
    return (
      <ReportCard label={t('analytics.hours.title')}>
        <AppText variant="caption">{t('analytics.hours.noBites')}</AppText>
      </ReportCard>
    );
  }

  const bestHours = findBestHours(hours, metric);
  const conclusion = bestHours
    ? formatBestHours(bestHours, formatter)
    : t('analytics.hours.tooFewRodHours');
  const selectedSample = hours[selectedHour];
  const describedHours = selectedSample
    ? { ...selectedSample, startHour: selectedHour, endHour: selectedHour + 1 }
    : bestHours;
  const description = describedHours ? describeHours(describedHours, metric, formatter) : '';

  function selectMetric(nextMetric: BiteMetric): void {
    setMetric(nextMetric);
    setSelectedHour(NO_SELECTED_HOUR);
  }

  return (
    <ReportCard label={t('analytics.hours.title')} conclusion={conclusion}>
      <HourBarChart
        bars={createBiteHourBars(hours, metric)}
        summary={conclusion}
        selection={{ index: selectedHour, onChange: setSelectedHour, description }}
      />
      {describedHours && <AppText variant="caption">{description}</AppText>}
      <ChipGroup
        label={t('analytics.hours.title')}
        options={METRICS.map((value) => ({ value, label: t(`analytics.hours.${value}`) }))}
        value={metric}
        onChange={selectMetric}
      />
      {metric === 'rate' && <AppText variant="caption">{t('analytics.hours.rateHint')}</AppText>}
    </ReportCard>
  );
}

/** "05:00 – 08:00 · 12 bites in 40 rod-hours". A rate moves the sample to a second line. */
function describeHours(
  hourWindow: Omit<HourWindow, 'hourIndexes'>,
  metric: BiteMetric,
  formatter: Formatter,
): string {
  const { t } = formatter;
  const { startHour, endHour, biteCount, rodHours } = hourWindow;
  const span = t('analytics.hours.span', {
    start: formatHour(startHour, formatter),
    end: formatHour(endHour, formatter),
  });
  const sample = formatSample(t('common.biteCount', { count: biteCount }), rodHours, formatter);
  if (metric === 'count') return joinParts(span, sample);

  const rate = formatRate(calculateBiteMetric(hourWindow, metric), formatter);
  return `${joinParts(span, t('analytics.hours.biteRate', { rate }))}\n${sample}`;
}
