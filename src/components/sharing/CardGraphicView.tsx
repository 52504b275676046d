import { max } from 'd3-array';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import type { BiteSample } from '../../domain/analytics/report';
import type { CardBar, CardGraphic } from '../../lib/sharing/shareCard';
import { createBiteHourBars } from '../analytics/biteHourBars';
import { BrandMark } from '../common/BrandMark';
import { DepthContours } from '../common/DepthContours';
import { HOUR_AXIS_LABELS } from '../common/HourBarChart';
import { Icon } from '../common/Icon';
import { ProgressBar } from '../common/ProgressBar';
import { CARD_HEADER_HEIGHT, CardBackdrop } from './CardBackdrop';
import { CardText } from './CardText';

const EMBLEM_SIZE = 112;

export function CardGraphicView({ graphic }: { graphic: CardGraphic }): ReactElement {
  if (graphic.type === 'emblem') {
    return (
      <CardBackdrop>
        <DepthContours centerX={0.5} centerY={0.5} scale={2.4} ringCount={8} opacity={2} />
        <View style={styles.emblem}>
          {graphic.hasFish ? (
            <Icon name="fish" size={EMBLEM_SIZE} color={colors.accent} />
          ) : (
            <BrandMark size={EMBLEM_SIZE} />
          )}
        </View>
      </CardBackdrop>
    );
  }

  return (
    <>
      <CardBackdrop>
        <DepthContours scale={1.6} />
      </CardBackdrop>
      <View style={styles.chart}>
        <View style={styles.line}>
          <CardText color={colors.textSecondary} style={styles.label}>
            {graphic.title}
          </CardText>
          {graphic.type === 'hours' && (
            <CardText variant="heading" color={colors.accent}>
              {graphic.conclusion}
            </CardText>
          )}
        </View>
        {graphic.type === 'hours' ? (
          <HourBars hours={graphic.hours} />
        ) : (
          <RankingBars bars={graphic.bars} />
        )}
      </View>
    </>
  );
}

/** Unlike `HourBarChart`, it takes whatever height the card's text leaves. */
function HourBars({ hours }: { hours: readonly BiteSample[] }): ReactElement {
  const bars = createBiteHourBars(hours, 'count');
  const maxValue = max(bars, ({ value }) => value) ?? 1;

  return (
    <>
      <View style={styles.hourBars}>
        {bars.map(({ value, color }, hour) => (
          <View
            key={hour}
            style={[
              styles.hourBar,
              { height: `${(100 * value) / maxValue}%`, backgroundColor: color },
            ]}
          />
        ))}
      </View>
      <View style={styles.line}>
        {HOUR_AXIS_LABELS.map((label) => (
          <CardText key={label} color={colors.textSecondary}>
            {label}
          </CardText>
        ))}
      </View>
    </>
  );
}

function RankingBars({ bars }: { bars: readonly CardBar[] }): ReactElement[] {
  return bars.map(({ label, value, fraction }, rankIndex) => (
    <View key={rankIndex} style={styles.rankingRow}>
      <View style={styles.line}>
        <CardText variant="figure" style={styles.label}>
          {label}
        </CardText>
        <CardText variant="figure">{value}</CardText>
      </View>
      <ProgressBar
        progress={fraction}
        color={rankIndex === 0 ? colors.accent : colors.fair}
        style={styles.rankingBar}
      />
    </View>
  ));
}

const styles = StyleSheet.create({
  emblem: { flex: 1, alignItems: 'center', justifyContent: 'center', zIndex: 1 },
  chart: {
    flex: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    marginTop: CARD_HEADER_HEIGHT,
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.xl,
  },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.lg,
  },
  label: { flex: 1 },
  hourBars: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.xs + spacing.xxs,
    marginTop: spacing.sm,
  },
  hourBar: { flex: 1, minHeight: spacing.sm, borderRadius: radii.pill },
  rankingRow: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xs,
    maxHeight: 2 * spacing.xxl,
  },
  rankingBar: { height: spacing.sm, backgroundColor: colors.card },
});
