import {
  type ComponentType,
  type ReactElement,
  type ReactNode,
  useEffect,
  useRef,
  useState,
} from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { TILE_COLORS } from '../../constants/mapTiles';
import { getGridOpacity } from '../../domain/map/grid';
import { getOverviewCamera } from '../../domain/map/overviewCamera';
import type { Camera, Size } from '../../domain/map/viewport';
import type { Coordinates } from '../../domain/records';
import { MapContext } from '../../hooks/map/useMap';
import { useTileArchive } from '../../hooks/map/useTileArchive';
import type { TileMapHandle, TileMapProps } from '../../services/maps';
import { useServices } from '../../services/ServicesContext';
import { DepthContours } from '../common/DepthContours';
import { MapGrid } from './MapGrid';
import { TownLabels } from './TownLabels';

interface OfflineMapProps {
  /** The map opens showing these, and moves to show them whenever they change. */
  focusPositions: Coordinates[];
  /** Drawn above the map. They read its viewport with `useMap`. */
  children: ReactNode;
  /** Also called with the initial camera. */
  onCameraChange?: (camera: Camera) => void;
  style: StyleProp<ViewStyle>;
}

interface SizedMapProps extends Omit<OfflineMapProps, 'style'> {
  TileMap: ComponentType<TileMapProps>;
  size: Size;
}

/** In a build with no map, shows only `DepthContours`. */
export function OfflineMap({ style, ...mapProps }: OfflineMapProps): ReactElement {
  const { TileMap } = useServices().maps;
  const [size, setSize] = useState<Size | null>(null);

  return (
    <View
      testID="map"
      style={[styles.map, style]}
      onLayout={({ nativeEvent: { layout } }) => {
        if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
      }}
    >
      {TileMap === null && <DepthContours />}
      {TileMap && size && <SizedMap TileMap={TileMap} size={size} {...mapProps} />}
    </View>
  );
}

function SizedMap({
  TileMap,
  size,
  focusPositions,
  onCameraChange,
  children,
}: SizedMapProps): ReactElement {
  const { data: archive = null } = useTileArchive();
  const tileMapRef = useRef<TileMapHandle>(null);
  // A later change of size must not discard the angler's pan and zoom.
  const [initialSize] = useState(size);
  const { lat, lon, zoom } = getOverviewCamera(focusPositions, initialSize);
  const [camera, setCamera] = useState<Camera>({ lat, lon, zoom });
  const viewport = { ...camera, ...size };

  useEffect(() => {
    tileMapRef.current?.moveCamera({ lat, lon, zoom });
  }, [lat, lon, zoom]);

  useEffect(() => {
    onCameraChange?.(camera);
  }, [camera, onCameraChange]);

  return (
    <MapContext
      value={{ viewport, moveCamera: (target) => tileMapRef.current?.moveCamera(target) }}
    >
      <TileMap ref={tileMapRef} viewport={viewport} archive={archive} onCameraChange={setCamera} />
      <MapGrid opacity={archive ? getGridOpacity(camera) : 1} />
      {archive && <TownLabels archive={archive} pinPositions={focusPositions} />}
      {children}
    </MapContext>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden', backgroundColor: TILE_COLORS.land },
});
