import { range } from 'd3-array';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TILE_COLORS } from '../../constants/mapTiles';
import { getGridOrigin, getMapScale } from '../../domain/map/grid';
import { useMap } from '../../hooks/map/useMap';

/** Covers the tiles where they are too coarse to help. A cell is as long as the scale bar. */
export function MapGrid({ opacity }: { opacity: number }): ReactElement | null {
  const { viewport } = useMap();
  if (opacity === 0) return null;

  const cellLength = getMapScale(viewport).length;
  const origin = getGridOrigin(viewport);

  return (
    <View style={[StyleSheet.absoluteFill, styles.grid, { opacity }]}>
      {range(origin.x, viewport.width, cellLength).map((left, index) => (
        <View key={index} style={[styles.line, styles.verticalLine, { left }]} />
      ))}
      {range(origin.y, viewport.height, cellLength).map((top, index) => (
        <View key={index} style={[styles.line, styles.horizontalLine, { top }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { backgroundColor: TILE_COLORS.land, pointerEvents: 'none' },
  line: { position: 'absolute', backgroundColor: TILE_COLORS.road },
  verticalLine: { width: 1, height: '100%' },
  horizontalLine: { width: '100%', height: 1 },
});
