import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import { summarizeBiteDelays, type TimerStep } from '../../domain/analytics/biteDelays';
import type { BiteDelay } from '../../domain/analytics/report';
import { MINUTE_MS } from '../../domain/time';
import { useFormatter } from '../../hooks/common/useFormatter';
import { AppText } from '../common/AppText';
import { ReportCard } from './ReportCard';

const MAX_BAR_HEIGHT = 72;
const MIN_BAR_HEIGHT = 4;

export function BiteDelayCard({
  biteDelays,
}: {
  biteDelays: readonly BiteDelay[];
}): ReactElement | null {
  const { t } = useTranslation();
  const { formatDuration, formatPercent } = useFormatter();
  const summary = summarizeBiteDelays(biteDelays);
  if (summary === null) return null;

  const { biteCount, medianMinutes, coveringStep, chartSteps, canSuggestTimer } = summary;
  const timer = formatDuration(coveringStep.minutes * MINUTE_MS);
  const median = formatDuration(medianMinutes * MINUTE_MS);
  const describeStep = ({ minutes, biteFraction }: TimerStep): string =>
    t('analytics.biteDelay.headline', {
      share: formatPercent(biteFraction),
      duration: formatDuration(minutes * MINUTE_MS),
    });

  return (
    <ReportCard
      label={t('analytics.biteDelay.title')}
      value={t('common.biteCount', { count: biteCount })}
      conclusion={describeStep(coveringStep)}
    >
      <View
        accessible
        role="img"
        aria-label={chartSteps.map(describeStep).join(', ')}
        style={styles.chart}
      >
        {chartSteps.map((step) => (
          <StepColumn key={step.minutes} step={step} isHighlighted={step === coveringStep} />
        ))}
      </View>
      <AppText variant="caption">
        {canSuggestTimer
          ? t('analytics.biteDelay.medianWithTimer', { duration: median, timer })
          : t('analytics.biteDelay.median', { duration: median })}
      </AppText>
    </ReportCard>
  );
}

function StepColumn({
  step,
  isHighlighted,
}: {
  step: TimerStep;
  isHighlighted: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatPercent } = useFormatter();
  const { minutes, biteFraction } = step;
  const barStyle = {
    height: Math.max(MIN_BAR_HEIGHT, biteFraction * MAX_BAR_HEIGHT),
    backgroundColor: isHighlighted ? colors.accent : colors.chartBar,
  };

  return (
    <View style={styles.column}>
      <AppText
        variant="captionStrong"
        color={isHighlighted ? colors.accent : colors.textSecondary}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {formatPercent(biteFraction)}
      </AppText>
      <View style={[styles.bar, barStyle]} />
      <AppText variant="axis" numberOfLines={1} adjustsFontSizeToFit>
        {minutes < 60
          ? t('formats.minutes', { minutes })
          : t('formats.hours', { hours: formatNumber(minutes / 60, 1) })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-end' },
  column: { flex: 1, alignItems: 'center', gap: spacing.xs },
  bar: { width: '72%', borderRadius: spacing.sm },
});
