import { randomBytes } from 'node:crypto';
import { strToU8, zipSync } from 'fflate';
import { unzipInChunks } from './unzipInChunks';

const FILES = {
  'images/0/0/0': new Uint8Array(randomBytes(100_000)),
  'towns/0-0-0.json': strToU8('[]'),
};

it('writes every file whole, also one that spans several chunks', async () => {
  const writtenFiles: Record<string, Uint8Array> = {};

  await unzipInChunks(zipSync(FILES), (path, content) => {
    writtenFiles[path] = content;
  });

  expect(writtenFiles).toEqual(FILES);
});

it('rejects when a file cannot be written', async () => {
  const unzipping = unzipInChunks(zipSync(FILES), () => {
    throw new Error('No space left on device');
  });

  await expect(unzipping).rejects.toThrow('No space left on device');
});
