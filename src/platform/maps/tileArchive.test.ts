import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { strToU8, zipSync } from 'fflate';
import { openTileArchive } from './tileArchive';

const ARCHIVE = zipSync({ 'images/0/0/0': strToU8('image'), 'towns/0-0-0.json': strToU8('[]') });

/** Bundles a small archive with the version `hash`. Returns a spy on the reads of it. */
function bundleArchive(hash: string) {
  const file = new File(Paths.cache, 'tiles.zip');
  file.write(ARCHIVE);
  const asset = new Asset({ name: 'tiles', type: 'zip', hash, uri: file.uri });
  asset.localUri = file.uri;
  jest.spyOn(Asset, 'fromModule').mockReturnValue(asset);
  return jest.spyOn(asset, 'downloadAsync').mockResolvedValue(asset);
}

afterEach(() => new Directory(Paths.cache, 'map').delete());

it('reads an unpacked file', async () => {
  bundleArchive('v1');

  const archive = await openTileArchive();

  expect(await archive.readText('towns/0-0-0.json')).toBe('[]');
});

it('unpacks a version only once', async () => {
  const downloadSpy = bundleArchive('v1');
  await openTileArchive();

  await openTileArchive();

  expect(downloadSpy).toHaveBeenCalledTimes(1);
});

it.each(['complete', 'images/0/0/0'])('unpacks again when %s is missing', async (path) => {
  bundleArchive('v1');
  const file = new File((await openTileArchive()).getUri(path));
  file.delete();

  await openTileArchive();

  expect(file.exists).toBe(true);
});

it('deletes the previous version', async () => {
  bundleArchive('v1');
  const previousArchive = await openTileArchive();
  bundleArchive('v2');

  await openTileArchive();

  expect(await previousArchive.readText('towns/0-0-0.json')).toBeNull();
});
