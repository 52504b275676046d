import { max } from 'd3-array';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { colors } from '../../constants/theme';
import { getCatchRate, isSmallSample, type SetupSample } from '../../domain/setup/setupRanking';
import { useFormatter } from '../../hooks/common/useFormatter';
import { formatRate } from '../../i18n/formats/analyticsFormats';
import { formatSample } from '../../i18n/formats/setupFormats';
import { RankedBar } from './RankedBar';

interface CatchRateBarsProps {
  /** Highest rate first. */
  samples: readonly (SetupSample & { label: string })[];
}

/** The accent marks the highest rate that is not a small sample. */
export function CatchRateBars({ samples }: CatchRateBarsProps): ReactElement[] {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const maxRate = max(samples, getCatchRate) ?? 0;
  const bestSample = samples.find(({ rodHours }) => !isSmallSample(rodHours));

  function getBarColor(sample: SetupSample): string {
    if (sample === bestSample) return colors.accent;
    return isSmallSample(sample.rodHours) ? colors.fieldBorder : colors.fair;
  }

  return samples.map((sample, rankIndex) => {
    const rate = formatRate(getCatchRate(sample), formatter);
    const fishCount = t('common.fishCount', { count: sample.catchCount });
    return (
      <RankedBar
        key={rankIndex}
        label={sample.label}
        value={rate}
        spokenValue={t('spots.detail.catchRate', { rate })}
        caption={formatSample(fishCount, sample.rodHours, formatter)}
        progress={maxRate > 0 ? getCatchRate(sample) / maxRate : 0}
        color={getBarColor(sample)}
      />
    );
  });
}
