import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import { summarizeLanding } from '../../domain/analytics/landingRate';
import type { Totals } from '../../domain/analytics/report';
import { useFormatter } from '../../hooks/common/useFormatter';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { ReportCard } from './ReportCard';

const SEGMENTS = [
  { outcome: 'landed', color: colors.accent },
  { outcome: 'lost', color: colors.fair },
  { outcome: 'missed', color: colors.fieldBorder },
] as const;

export function LandingCard({ totals }: { totals: Totals }): ReactElement | null {
  const { t } = useTranslation();
  const { formatNumber, formatPercent } = useFormatter();
  const landing = summarizeLanding(totals);
  if (landing === null) return null;

  const { biteCount, outcomeCounts, landingRate } = landing;
  return (
    <ReportCard
      label={t('analytics.landing.title')}
      value={formatPercent(landingRate)}
      conclusion={t('analytics.landing.headline', {
        catchCount: outcomeCounts.landed,
        count: biteCount,
      })}
    >
      <View aria-hidden style={styles.bar}>
        {SEGMENTS.filter(({ outcome }) => outcomeCounts[outcome] > 0).map(({ outcome, color }) => (
          <View
            key={outcome}
            style={[styles.segment, { flex: outcomeCounts[outcome], backgroundColor: color }]}
          />
        ))}
      </View>
      <View style={styles.legend}>
        {SEGMENTS.map(({ outcome, color }) => (
          <View key={outcome} accessible style={styles.legendEntry}>
            <Icon name="ellipse" size={spacing.md} color={color} />
            <AppText variant="caption">{t(`analytics.landing.${outcome}`)}</AppText>
            <AppText variant="captionStrong">{formatNumber(outcomeCounts[outcome])}</AppText>
          </View>
        ))}
      </View>
    </ReportCard>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: spacing.xxs },
  segment: { height: spacing.md, minWidth: spacing.md, borderRadius: radii.pill },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, rowGap: spacing.xs },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
