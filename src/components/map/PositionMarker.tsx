import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { applyOpacity, colors, radii, spacing } from '../../constants/theme';
import { usePosition } from '../../hooks/spots/usePosition';
import { MapMarker } from './MapMarker';

export function PositionMarker(): ReactElement | null {
  const { t } = useTranslation();
  const position = usePosition();
  if (position === null) return null;

  return (
    <MapMarker coordinates={position}>
      <View accessible role="img" aria-label={t('map.yourPosition')} style={styles.halo}>
        <View style={styles.dot} />
      </View>
    </MapMarker>
  );
}

const styles = StyleSheet.create({
  halo: {
    padding: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: applyOpacity(colors.textPrimary, 0.2),
    pointerEvents: 'none',
  },
  dot: {
    width: spacing.md,
    height: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.textPrimary,
  },
});
