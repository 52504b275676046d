import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getScreenPoint } from '../../domain/map/viewport';
import type { Coordinates } from '../../domain/records';
import { useMap } from '../../hooks/map/useMap';

const MAX_CONTENT_LENGTH = 160;

interface MapMarkerProps {
  coordinates: Coordinates;
  children: ReactNode;
}

/** Keeps `children` centred on `coordinates` while the map moves. */
export function MapMarker({ coordinates, children }: MapMarkerProps): ReactElement {
  const { x, y } = getScreenPoint(useMap().viewport, coordinates);
  return (
    <View style={[styles.marker, { transform: [{ translateX: x }, { translateY: y }] }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    left: -MAX_CONTENT_LENGTH / 2,
    top: -MAX_CONTENT_LENGTH / 2,
    width: MAX_CONTENT_LENGTH,
    height: MAX_CONTENT_LENGTH,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
});
