import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SessionDetail } from '../../domain/session/sessionDetail';
import { useFormatter } from '../../hooks/common/useFormatter';
import { formatCountStat, formatDurationStat, type Stat } from '../../i18n/formats/statFormats';
import { StatRow } from '../common/StatRow';

/** A session with no fish shows its casts and its duration in place of weights. */
export function SessionTotals({ detail }: { detail: SessionDetail }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { formatTotalWeightFigure, formatWeightFigure, weightUnitLabel } = formatter;
  const { biteCount, catchCount, totalWeightKg, bestWeightKg } = detail.summary;

  const createWeightStat = (name: 'total' | 'best', value: string): Stat => ({
    value,
    label: t(`sessionDetail.totals.${name}`, { unit: weightUnitLabel }),
  });
  const durationStat = formatDurationStat(detail, formatter);

  const fishStat = formatCountStat('fish', catchCount, formatter);
  const biteStat = formatCountStat('bites', biteCount, formatter);
  const stats =
    bestWeightKg === null
      ? [fishStat, biteStat, formatCountStat('casts', detail.casts.length, formatter), durationStat]
      : [
          fishStat,
          createWeightStat('total', formatTotalWeightFigure(totalWeightKg)),
          createWeightStat('best', formatWeightFigure(bestWeightKg)),
          biteStat,
        ];
  return <StatRow stats={stats} />;
}
