import { Asset } from 'expo-asset';
import { strFromU8, unzipSync } from 'fflate';
import { type PointerEvent, type ReactElement, useImperativeHandle, type WheelEvent } from 'react';

import tileArchiveAsset from '../../assets/map/tiles.zip';
import { clampValue } from '../../src/domain/limits';
import { projectCoordinates, TILE_SIZE } from '../../src/domain/map/projection';
import { getImagePath, getMaxTileZoom, listVisibleTiles } from '../../src/domain/map/tiles';
import { getCoordinatesAtOffset, MAX_ZOOM, MIN_ZOOM } from '../../src/domain/map/viewport';
import type { MapService, TileArchive, TileMapProps } from '../../src/services/maps';

const WHEEL_PIXELS_PER_ZOOM_LEVEL = 200;

async function openArchive(): Promise<TileArchive> {
  const response = await fetch(Asset.fromModule(tileArchiveAsset).uri);
  const files = unzipSync(new Uint8Array(await response.arrayBuffer()));
  return {
    getUri: (path) =>
      `data:image/png;base64,${files[path] ? btoa(strFromU8(files[path], true)) : ''}`,
    readText: (path) => Promise.resolve(files[path] ? strFromU8(files[path]) : null),
  };
}

function BrowserTileMap({ ref, viewport, archive, onCameraChange }: TileMapProps): ReactElement {
  useImperativeHandle(ref, () => ({ moveCamera: onCameraChange }));

  const { lat, lon, zoom, width, height } = viewport;
  const center = projectCoordinates(viewport, zoom);
  const tileZoom = Math.min(Math.floor(zoom), getMaxTileZoom(viewport));
  const tileLength = TILE_SIZE * 2 ** (zoom - tileZoom);

  function panMap({ buttons, movementX, movementY }: PointerEvent): void {
    if (buttons === 0) return;
    onCameraChange({ ...getCoordinatesAtOffset(viewport, { x: -movementX, y: -movementY }), zoom });
  }

  function zoomMap({ deltaY }: WheelEvent): void {
    const nextZoom = zoom - deltaY / WHEEL_PIXELS_PER_ZOOM_LEVEL;
    onCameraChange({ lat, lon, zoom: clampValue(nextZoom, MIN_ZOOM, MAX_ZOOM) });
  }

  return (
    <div
      style={{
        position: 'absolute',
        inset: 0,
        cursor: 'grab',
        touchAction: 'none',
        userSelect: 'none',
      }}
      onPointerMove={panMap}
      onWheel={zoomMap}
    >
      {archive &&
        listVisibleTiles(viewport, tileZoom).map((tile) => (
          <img
            key={getImagePath(tile)}
            src={archive.getUri(getImagePath(tile))}
            alt=""
            draggable={false}
            style={{
              position: 'absolute',
              left: Math.floor(tile.x * tileLength - center.x + width / 2),
              top: Math.floor(tile.y * tileLength - center.y + height / 2),
              width: Math.ceil(tileLength),
            }}
          />
        ))}
    </div>
  );
}

/** Stands in for react-native-maps, which crashes on import in a browser. */
export const browserMaps: MapService = { TileMap: BrowserTileMap, openArchive };
