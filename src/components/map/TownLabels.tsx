import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/theme';
import { getScreenPoint } from '../../domain/map/viewport';
import type { Coordinates } from '../../domain/records';
import { useMap } from '../../hooks/map/useMap';
import { useVisibleTowns } from '../../hooks/map/useTileArchive';
import { usePosition } from '../../hooks/spots/usePosition';
import type { Town } from '../../lib/map/towns';
import type { TileArchive } from '../../services/maps';
import { MapMarker } from './MapMarker';
import { MapText } from './MapText';

const PIN_CLEARANCE = { x: 60, y: 38 };

interface TownLabelsProps {
  archive: TileArchive;
  /** A name that a pin at one of these would partly cover is left out. */
  pinPositions: Coordinates[];
}

/** Names are text and not part of the tile images, so they stay sharp at every zoom. */
export function TownLabels({ archive, pinPositions }: TownLabelsProps): ReactElement {
  const { viewport } = useMap();
  const devicePosition = usePosition();
  const markedPositions = devicePosition ? [...pinPositions, devicePosition] : pinPositions;
  const pinPoints = markedPositions.map((position) => getScreenPoint(viewport, position));
  const towns = useVisibleTowns(archive, viewport).filter((town) => {
    const { x, y } = getScreenPoint(viewport, town);
    return pinPoints.every(
      (pin) => Math.abs(pin.x - x) > PIN_CLEARANCE.x || Math.abs(pin.y - y) > PIN_CLEARANCE.y,
    );
  });

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.nonInteractive]}>
      {towns.map((town) => (
        <TownLabel key={`${town.lat},${town.lon}`} town={town} />
      ))}
    </View>
  );
}

const TownLabel = memo(function TownLabel({ town }: { town: Town }) {
  return (
    <MapMarker coordinates={town}>
      <MapText color={colors.textMuted} style={styles.nonInteractive}>
        {town.name}
      </MapText>
    </MapMarker>
  );
});

const styles = StyleSheet.create({
  nonInteractive: { pointerEvents: 'none' },
});
