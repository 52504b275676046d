import { writeFile } from 'node:fs/promises';
import { setImmediate } from 'node:timers/promises';

import { strToU8, type Zippable, zipSync } from 'fflate';

import { EUROPE_MAX_ZOOM, WORLD_MAX_ZOOM } from '../../../src/constants/mapTiles';
import { getImagePath, isEuropeTile, type Tile } from '../../../src/domain/map/tiles';
import { loadLayers } from './layers';
import { renderTile } from './renderTile';
import { buildTownLists } from './towns';

const ARCHIVE_URL = new URL('../../../assets/map/tiles.zip', import.meta.url);

/** A constant modification time makes the archive depend only on its input data. */
const ENTRY_MODIFIED_AT = new Date(2000, 0, 1);

function* listTiles(): Generator<Tile> {
  for (let z = 0; z <= EUROPE_MAX_ZOOM; z++) {
    for (let x = 0; x < 2 ** z; x++) {
      for (let y = 0; y < 2 ** z; y++) {
        if (z <= WORLD_MAX_ZOOM || isEuropeTile({ z, x, y })) yield { z, x, y };
      }
    }
  }
}

const dataDirectory = process.argv.at(2);
if (dataDirectory === undefined) {
  console.error('Usage: npm run render -- NATURAL_EARTH_DIRECTORY');
  process.exit(1);
}

const layers = await loadLayers(dataDirectory);
const entries: Zippable = {};
for (const tile of listTiles()) {
  entries[getImagePath(tile)] = renderTile(layers, tile);
  // A canvas's native memory is released only between turns of the event loop.
  await setImmediate();
}
for (const [townsPath, towns] of buildTownLists()) {
  entries[townsPath] = strToU8(JSON.stringify(towns));
}

const archive = zipSync(entries, { level: 9, mtime: ENTRY_MODIFIED_AT });
await writeFile(ARCHIVE_URL, archive);
console.log(`Wrote ${Object.keys(entries).length} entries, ${archive.length} bytes`);
