import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TOP_COUNT, type SetupTotals } from '../../domain/analytics/report';
import { formatTackle } from '../../i18n/formats/setupFormats';
import { CatchRateBars } from './CatchRateBars';
import { ReportCard } from './ReportCard';

export function TopSetupsCard({ setups }: { setups: readonly SetupTotals[] }): ReactElement {
  const { t } = useTranslation();
  const hasCatches = setups.some(({ catchCount }) => catchCount > 0);
  const samples = setups
    .slice(0, TOP_COUNT)
    .map((setup) => ({ ...setup, label: formatTackle(setup) || t('setup.suggestion.noTackle') }));

  return (
    <ReportCard
      label={t(hasCatches ? 'analytics.setups.title' : 'analytics.setups.mostUsedTitle')}
      value={t('analytics.catchRateUnit')}
    >
      <CatchRateBars samples={samples} />
    </ReportCard>
  );
}
