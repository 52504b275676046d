import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TOP_COUNT, type SetupTotals } from '../../domain/analytics/report';
import {
  compareWithNoStick,
  rankStickMixes,
  type StickMixComparison,
} from '../../domain/analytics/stickMixes';
import { useFormatter } from '../../hooks/common/useFormatter';
import type { Formatter } from '../../i18n/formatter';
import { AppText } from '../common/AppText';
import { CatchRateBars } from './CatchRateBars';
import { ReportCard } from './ReportCard';

/** Shows the top mixes, and "No stick" whatever its rank. */
export function StickMixCard({ setups }: { setups: readonly SetupTotals[] }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const ranking = rankStickMixes(setups);
  if (ranking.every(({ stickMix }) => stickMix === null)) {
    return (
      <ReportCard label={t('analytics.stickMixes.title')}>
        <AppText variant="caption">{t('analytics.stickMixes.unused')}</AppText>
      </ReportCard>
    );
  }

  const samples = ranking
    .filter(({ stickMix }, rankIndex) => rankIndex < TOP_COUNT || stickMix === null)
    .map((sample) => ({ ...sample, label: sample.stickMix ?? t('analytics.stickMixes.noStick') }));

  return (
    <ReportCard
      label={t('analytics.stickMixes.title')}
      value={t('analytics.catchRateUnit')}
      conclusion={describeComparison(compareWithNoStick(ranking), formatter)}
    >
      <CatchRateBars samples={samples} />
    </ReportCard>
  );
}

function describeComparison(
  comparison: StickMixComparison,
  { t, formatNumber }: Formatter,
): string {
  switch (comparison.result) {
    case 'ahead':
      return t('analytics.stickMixes.ahead', {
        name: comparison.stickMix,
        ratio: formatNumber(comparison.rateRatio, 1),
      });
    case 'level':
    case 'best':
      return t(`analytics.stickMixes.${comparison.result}`, { name: comparison.stickMix });
    case 'behind':
    case 'inconclusive':
      return t(`analytics.stickMixes.${comparison.result}`);
  }
}
