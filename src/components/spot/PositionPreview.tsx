import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radii } from '../../constants/theme';
import type { Coordinates } from '../../domain/records';
import { Crosshair } from '../map/Crosshair';
import { OfflineMap } from '../map/OfflineMap';

const PREVIEW_HEIGHT = 168;

export function PositionPreview({ coordinates }: { coordinates: Coordinates }): ReactElement {
  return (
    <OfflineMap focusPositions={[coordinates]} style={styles.preview}>
      <Crosshair />
    </OfflineMap>
  );
}

const styles = StyleSheet.create({
  preview: { height: PREVIEW_HEIGHT, borderRadius: radii.card, pointerEvents: 'none' },
});
