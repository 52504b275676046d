import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { colors, sizes, spacing } from '../../constants/theme';
import { getMoonPhaseName } from '../../domain/weather/astronomy';
import { AppText } from '../common/AppText';

interface MoonPhaseProps {
  moonPhase: number;
  /** South of the equator, the moon waxes from the left. */
  lat: number;
}

export function MoonPhase({ moonPhase, lat }: MoonPhaseProps): ReactElement {
  const { t } = useTranslation();
  const isWaxing = moonPhase < 0.5;
  const isLitFromLeft = lat < 0 ? isWaxing : !isWaxing;

  return (
    <View style={styles.row}>
      <View aria-hidden style={isLitFromLeft && styles.mirrored}>
        <Svg width={sizes.iconSmall} height={sizes.iconSmall} viewBox="-9 -9 18 18">
          <Circle r={8} fill={colors.fieldBorder} />
          <Path d={createLitPath(moonPhase)} fill={colors.accent} />
        </Svg>
      </View>
      <AppText variant="caption">{t(`weather.moon.${getMoonPhaseName(moonPhase)}`)}</AppText>
    </View>
  );
}

/** Follows the right edge of the disc down, and the terminator, a half ellipse, back up. */
function createLitPath(moonPhase: number): string {
  const terminatorX = 8 * Math.cos(2 * Math.PI * moonPhase);
  const sweepFlag = terminatorX > 0 ? 0 : 1;
  return `M0,-8 A8,8 0 0 1 0,8 A${Math.abs(terminatorX).toFixed(2)},8 0 0 ${sweepFlag} 0,-8Z`;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  mirrored: { transform: [{ scaleX: -1 }] },
});
