/** The layout of `assets/map/tiles.zip`, shared by the app and by `tools/tiles`, which writes it. */

export const TILE_IMAGE_SIZE = 256;
export const WORLD_MAX_ZOOM = 6;
export const EUROPE_MAX_ZOOM = 8;

/** The tiles at `WORLD_MAX_ZOOM` that are subdivided to `EUROPE_MAX_ZOOM`. Ends are inclusive. */
export const EUROPE_TILE_RANGE = { x: { min: 27, max: 39 }, y: { min: 13, max: 25 } };

export const TILE_COLORS = {
  land: '#16211F',
  water: '#12343F',
  river: '#245563',
  road: '#2A3734',
  border: '#4E5E5B',
};

/** A town's name is shown from `minZoom`, the first zoom at which it overlaps no larger town's. */
export type TownEntry = [name: string, lat: number, lon: number, minZoom: number];
