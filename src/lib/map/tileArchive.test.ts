import { readFileSync } from 'node:fs';
import { strFromU8, unzipSync } from 'fflate';
import sharp from 'sharp';
import { TILE_COLORS } from '../../constants/mapTiles';
import { projectCoordinates, TILE_SIZE } from '../../domain/map/projection';
import { getImagePath, getMaxTileZoom, getTileAt } from '../../domain/map/tiles';
import type { Camera } from '../../domain/map/viewport';
import type { Coordinates } from '../../domain/records';
import type { TileArchive } from '../../services/maps';
import { listTownsPaths, readTowns, selectVisibleTowns } from './towns';

const archiveBytes = readFileSync('assets/map/tiles.zip');
const files = unzipSync(archiveBytes);
const archive: TileArchive = {
  getUri: (path) => path,
  readText: async (path) => (path in files ? strFromU8(files[path]) : null),
};

async function readColorAt(coordinates: Coordinates): Promise<string> {
  const zoom = getMaxTileZoom(coordinates);
  const { x, y } = projectCoordinates(coordinates, zoom);
  const pixel = await sharp(files[getImagePath(getTileAt(coordinates, zoom))])
    .extract({
      left: Math.floor(x % TILE_SIZE),
      top: Math.floor(y % TILE_SIZE),
      width: 1,
      height: 1,
    })
    .raw()
    .toBuffer();
  return `#${pixel.toString('hex').toUpperCase()}`;
}

async function listTownNames(camera: Camera): Promise<string[]> {
  const viewport = { ...camera, width: 390, height: 500 };
  const towns = await readTowns(archive, listTownsPaths(viewport));
  return selectVisibleTowns(towns, viewport).map(({ name }) => name);
}

it('is at most 12 MB', () => {
  expect(archiveBytes.length).toBeLessThanOrEqual(12_000_000);
});

it('has water in Lake Balaton', async () => {
  expect(await readColorAt({ lat: 46.83, lon: 17.7 })).toBe(TILE_COLORS.water);
});

it('has land beside Lake Balaton', async () => {
  expect(await readColorAt({ lat: 46.68, lon: 17.85 })).toBe(TILE_COLORS.land);
});

it('has every tile of the world at zoom 6', () => {
  const paths = Object.keys(files).filter((path) => path.startsWith('images/6/'));

  expect(paths).toHaveLength(64 * 64);
});

it('names a small town, with its accents, at zoom 10', async () => {
  expect(await listTownNames({ lat: 46.9, lon: 18, zoom: 10 })).toContain('Siófok');
});

it('names only large towns at zoom 5', async () => {
  const names = await listTownNames({ lat: 46.9, lon: 18, zoom: 5 });

  expect(names).toContain('Budapest');
  expect(names).not.toContain('Siófok');
});

it('names no town in the open ocean', async () => {
  expect(await listTownNames({ lat: 45, lon: -35, zoom: 8 })).toEqual([]);
});
