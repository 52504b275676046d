import path from 'node:path';

import GeoJSONVT from 'geojson-vt';
import { read as readShapefile } from 'shapefile';

import { EUROPE_MAX_ZOOM, TILE_COLORS } from '../../../src/constants/mapTiles';

/** The side of a tile in the units of its feature geometry. */
export const TILE_EXTENT = 4096;

type Attributes = Record<string, unknown>;

interface LayerStyle {
  /** Relative to the Natural Earth directory. */
  shapefilePath: string;
  colour: string;
  /** In points. A layer without it is filled. */
  getLineWidth?: (zoom: number) => number;
  isVisible: (attributes: Attributes, zoom: number) => boolean;
}

export interface Layer extends LayerStyle {
  tileIndex: GeoJSONVT;
}

/** The largest `min_zoom` of the roads drawn at each zoom. Roads take most of the archive. */
const ROAD_DETAIL_BY_ZOOM: Partial<Record<number, number>> = { 6: 5, 7: 6, 8: 8 };

/** In drawing order. `min_zoom` is Natural Earth's advice, and water appears earlier than that. */
const LAYER_STYLES: LayerStyle[] = [
  {
    shapefilePath: 'physical/ne_10m_land.shp',
    colour: TILE_COLORS.land,
    isVisible: ({ featurecla }) => featurecla !== 'Null island',
  },
  {
    shapefilePath: 'cultural/ne_10m_roads.shp',
    colour: TILE_COLORS.road,
    getLineWidth: (zoom) => (zoom === EUROPE_MAX_ZOOM ? 1.3 : 1),
    isVisible: ({ type, min_zoom }, zoom) =>
      Number(min_zoom) <= (ROAD_DETAIL_BY_ZOOM[zoom] ?? 0) && !String(type).startsWith('Ferry'),
  },
  {
    shapefilePath: 'cultural/ne_10m_admin_0_boundary_lines_land.shp',
    colour: TILE_COLORS.border,
    getLineWidth: () => 0.6,
    isVisible: (_attributes, zoom) => zoom >= 2,
  },
  {
    shapefilePath: 'physical/ne_10m_rivers_lake_centerlines.shp',
    colour: TILE_COLORS.river,
    getLineWidth: (zoom) => (zoom >= 6 ? 1.3 : 0.7),
    isVisible: ({ min_zoom }, zoom) => Number(min_zoom) <= zoom + 1.5,
  },
  {
    shapefilePath: 'physical/ne_10m_lakes.shp',
    colour: TILE_COLORS.water,
    isVisible: () => true,
  },
];

export async function loadLayers(dataDirectory: string): Promise<Layer[]> {
  return Promise.all(
    LAYER_STYLES.map(async (style) => {
      const features = await readShapefile(path.join(dataDirectory, style.shapefilePath));
      const tileIndex = new GeoJSONVT(features, { maxZoom: EUROPE_MAX_ZOOM, extent: TILE_EXTENT });
      return { ...style, tileIndex };
    }),
  );
}
