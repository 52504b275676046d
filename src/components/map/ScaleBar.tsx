import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../../constants/theme';
import { getMapScale } from '../../domain/map/grid';
import { useFormatter } from '../../hooks/common/useFormatter';
import { useMap } from '../../hooks/map/useMap';
import { AppText } from '../common/AppText';

export function ScaleBar(): ReactElement {
  const { formatTravelDistance } = useFormatter();
  const { metres, length } = getMapScale(useMap().viewport);
  return (
    <View>
      <AppText variant="axis" color={colors.textPrimary}>
        {formatTravelDistance(metres)}
      </AppText>
      <View style={[styles.bar, { width: length }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: spacing.xs,
    borderWidth: sizes.border,
    borderTopWidth: 0,
    borderColor: colors.textSecondary,
  },
});
