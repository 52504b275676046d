import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { summarizeLanding } from '../../domain/analytics/landingRate';
import type { Totals } from '../../domain/analytics/report';
import { useFormatter } from '../../hooks/useFormatter';
import { StatRow } from '../common/StatRow';

export function ReportTotals({ totals }: { totals: Totals }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatPercent, formatWeightFigure, weightUnitLabel } = useFormatter();
  const { sessionCount, catchCount, totalWeightKg } = totals;
  const landing = summarizeLanding(totals);

  const stats = [
    {
      value: formatNumber(sessionCount),
      label: t('analytics.totals.sessions', { count: sessionCount }),
    },
    {
      value: formatNumber(catchCount),
      label: t('sessionDetail.totals.fish', { count: catchCount }),
    },
    { value: catchCount > 0 ? formatWeightFigure(totalWeightKg) : '–', label: weightUnitLabel },
    {
      value: landing ? formatPercent(landing.landingRate) : '–',
      label: t('analytics.totals.landed'),
    },
  ];
  return <StatRow stats={stats} />;
}
