import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { summarizeLanding } from '../../domain/analytics/landingRate';
import type { Totals } from '../../domain/analytics/report';
import { useFormatter } from '../../hooks/common/useFormatter';
import { formatCountStat } from '../../i18n/formats/statFormats';
import { StatRow } from '../common/StatRow';

export function ReportTotals({ totals }: { totals: Totals }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { formatPercent, formatTotalWeightFigure, weightUnitLabel } = formatter;
  const { sessionCount, catchCount, totalWeightKg } = totals;
  const landing = summarizeLanding(totals);

  const stats = [
    formatCountStat('sessions', sessionCount, formatter),
    formatCountStat('fish', catchCount, formatter),
    {
      value: catchCount > 0 ? formatTotalWeightFigure(totalWeightKg) : '–',
      label: weightUnitLabel,
    },
    {
      value: landing ? formatPercent(landing.landingRate) : '–',
      label: t('analytics.totals.landed'),
    },
  ];
  return <StatRow stats={stats} />;
}
