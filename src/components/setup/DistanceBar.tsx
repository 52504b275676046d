import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import type { RodPlan } from '../../domain/records';
import { useFormatter } from '../../hooks/common/useFormatter';
import { AppText } from '../common/AppText';
import { PLOT_HEIGHT } from './distanceChartLayout';

const BAR_WIDTH = 10;
const VALUE_HEIGHT = 22;
const MIN_VALUE_WIDTH = 36;

/** One rod's column of the distance chart. `y` is the top of its bar. */
export function DistanceBar({ rod, y }: { rod: RodPlan; y: number }): ReactElement {
  const { formatDistanceFigure } = useFormatter();

  return (
    <View style={styles.column}>
      <View
        style={[styles.bar, { top: y, height: PLOT_HEIGHT - y, backgroundColor: rod.colour }]}
      />
      <View style={[styles.value, { top: y - VALUE_HEIGHT / 2, backgroundColor: rod.colour }]}>
        <AppText
          variant="captionStrong"
          color={colors.onAccent}
          maxFontSizeMultiplier={1}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {formatDistanceFigure(rod)}
        </AppText>
      </View>
      <AppText variant="axis" align="center" numberOfLines={1} style={styles.name}>
        {rod.name}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, alignItems: 'center' },
  bar: { position: 'absolute', width: BAR_WIDTH, borderRadius: radii.pill },
  value: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: MIN_VALUE_WIDTH,
    height: VALUE_HEIGHT,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
  },
  name: {
    alignSelf: 'stretch',
    marginTop: PLOT_HEIGHT + VALUE_HEIGHT / 2,
    paddingHorizontal: spacing.xxs,
  },
});
