import { createCanvas, type SKRSContext2D } from '@napi-rs/canvas';

import { TILE_COLORS, TILE_IMAGE_SIZE } from '../../../src/constants/mapTiles';
import { TILE_SIZE } from '../../../src/domain/map/projection';
import type { Tile } from '../../../src/domain/map/tiles';
import { encodePng } from './encodePng';
import { type Layer, TILE_EXTENT } from './layers';

function drawLayer(context: SKRSContext2D, layer: Layer, { z, x, y }: Tile): void {
  context.fillStyle = layer.colour;
  context.strokeStyle = layer.colour;

  for (const feature of layer.tileIndex.getTile(z, x, y)?.features ?? []) {
    const isPoint = feature.type === 1;
    if (isPoint || !layer.isVisible(feature.tags ?? {}, z)) continue;

    context.beginPath();
    for (const [firstVertex, ...otherVertices] of feature.geometry) {
      context.moveTo(...firstVertex);
      otherVertices.forEach((vertex) => context.lineTo(...vertex));
    }
    if (layer.getLineWidth) {
      context.lineWidth = (layer.getLineWidth(z) * TILE_EXTENT) / TILE_SIZE;
      context.stroke();
    } else {
      context.fill('evenodd');
    }
  }
}

function createTileContext(): SKRSContext2D {
  const context = createCanvas(TILE_IMAGE_SIZE, TILE_IMAGE_SIZE).getContext('2d');
  context.scale(TILE_IMAGE_SIZE / TILE_EXTENT, TILE_IMAGE_SIZE / TILE_EXTENT);
  context.lineCap = 'round';
  context.lineJoin = 'round';
  return context;
}

/** Returns the tile as a PNG. */
export function renderTile(layers: Layer[], tile: Tile): Uint8Array {
  const context = createTileContext();
  context.fillStyle = TILE_COLORS.water;
  context.fillRect(0, 0, TILE_EXTENT, TILE_EXTENT);
  layers.forEach((layer) => drawLayer(context, layer, tile));
  return encodePng(context.getImageData(0, 0, TILE_IMAGE_SIZE, TILE_IMAGE_SIZE));
}
