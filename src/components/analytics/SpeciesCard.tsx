import { sum } from 'd3-array';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { colors } from '../../constants/theme';
import { TOP_COUNT, type SpeciesTotals } from '../../domain/analytics/report';
import { useCollapsedList } from '../../hooks/common/useCollapsedList';
import { useFormatter } from '../../hooks/common/useFormatter';
import { joinParts } from '../../i18n/formats/joinParts';
import { RankedBar } from './RankedBar';
import { ReportCard } from './ReportCard';

/** Each bar is the species' share of the period's fish. */
export function SpeciesCard({
  speciesTotals,
}: {
  speciesTotals: readonly SpeciesTotals[];
}): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatPercent, formatSpecies, formatTotalWeight, formatWeight } =
    useFormatter();
  const { visibleItems, toggleAction } = useCollapsedList(speciesTotals, TOP_COUNT);
  const totalCatchCount = sum(speciesTotals, ({ catchCount }) => catchCount);
  const getShare = ({ catchCount }: SpeciesTotals): number => catchCount / totalCatchCount;

  function describeWeights({ catchCount, totalWeightKg, bestWeightKg }: SpeciesTotals): string {
    const best = formatWeight(bestWeightKg);
    if (catchCount === 1) return best;
    return t('analytics.species.weights', { total: formatTotalWeight(totalWeightKg), best });
  }

  return (
    <ReportCard label={t('analytics.species.title')} action={toggleAction}>
      {visibleItems.map((totals, rankIndex) => (
        <RankedBar
          key={totals.species}
          label={formatSpecies(totals.species)}
          value={formatNumber(totals.catchCount)}
          spokenValue={t('common.fishCount', { count: totals.catchCount })}
          caption={joinParts(formatPercent(getShare(totals)), describeWeights(totals))}
          progress={getShare(totals)}
          color={rankIndex === 0 ? colors.accent : colors.fair}
        />
      ))}
    </ReportCard>
  );
}
