import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import tileArchiveAsset from '../../../assets/map/tiles.zip';
import { getImagePath, WORLD_TILE } from '../../domain/map/tiles';
import { unzipInChunks } from '../../lib/map/unzipInChunks';
import type { TileArchive } from '../../services/maps';

const COMPLETION_MARKER_NAME = 'complete';

/** Android evicts cache files oldest first, so the first file written is checked as well. */
function isUnpacked(directory: Directory): boolean {
  return [COMPLETION_MARKER_NAME, getImagePath(WORLD_TILE)].every(
    (path) => new File(directory, path).exists,
  );
}

async function unpackArchive(asset: Asset, directory: Directory): Promise<void> {
  const { localUri } = await asset.downloadAsync();
  if (localUri === null) throw new Error(`localUri is null for downloaded asset ${asset.name}`);

  await unzipInChunks(await new File(localUri).bytes(), (path, content) => {
    const file = new File(directory, path);
    file.create({ intermediates: true });
    file.write(content);
  });
  new File(directory, COMPLETION_MARKER_NAME).create();
}

/** Unpacks once per archive version, into the cache directory, which backups leave out. */
export async function openTileArchive(): Promise<TileArchive> {
  const asset = Asset.fromModule(tileArchiveAsset);
  const versionsDirectory = new Directory(Paths.cache, 'map');
  const directory = new Directory(versionsDirectory, asset.hash ?? asset.name);

  if (!isUnpacked(directory)) {
    if (versionsDirectory.exists) versionsDirectory.delete();
    await unpackArchive(asset, directory);
  }

  return {
    getUri: (path) => Paths.join(directory, path),
    async readText(path) {
      const file = new File(directory, path);
      return file.exists ? file.text() : null;
    },
  };
}
