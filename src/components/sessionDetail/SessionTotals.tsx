import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SessionDetail } from '../../domain/sessionDetail';
import { useFormatter } from '../../hooks/useFormatter';
import { StatRow } from '../common/StatRow';

type Stat = { value: string; label: string };

/** A session with no fish shows its casts and its duration in place of weights. */
export function SessionTotals({ detail }: { detail: SessionDetail }): ReactElement {
  const { t } = useTranslation();
  const { formatDuration, formatNumber, formatWeightFigure, weightUnitLabel } = useFormatter();
  const { biteCount, catchCount, totalWeightKg, bestWeightKg, startedAt, endedAt } = detail.summary;

  const createCountStat = (name: 'fish' | 'bites' | 'casts', count: number): Stat => ({
    value: formatNumber(count),
    label: t(`sessionDetail.totals.${name}`, { count }),
  });
  const createWeightStat = (name: 'total' | 'best', weightKg: number): Stat => ({
    value: formatWeightFigure(weightKg),
    label: t(`sessionDetail.totals.${name}`, { unit: weightUnitLabel }),
  });
  const durationStat = {
    value: formatDuration((endedAt ?? detail.loadedAt) - startedAt),
    label: t('sessionDetail.totals.duration'),
  };

  const fishStat = createCountStat('fish', catchCount);
  const biteStat = createCountStat('bites', biteCount);
  const stats =
    bestWeightKg === null
      ? [fishStat, biteStat, createCountStat('casts', detail.casts.length), durationStat]
      : [
          fishStat,
          createWeightStat('total', totalWeightKg),
          createWeightStat('best', bestWeightKg),
          biteStat,
        ];
  return <StatRow stats={stats} />;
}
