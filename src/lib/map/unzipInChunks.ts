import { sum } from 'd3-array';
import { Unzip, UnzipInflate } from 'fflate';
import { yieldToEventLoop } from '../yieldToEventLoop';

const CHUNK_BYTE_COUNT = 32 * 1024;

function concatenateBytes(parts: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(sum(parts, (part) => part.length));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}

/** Calls `writeEntry` for each file, and yields between chunks so that touches are handled. */
export async function unzipInChunks(
  archive: Uint8Array,
  writeEntry: (path: string, content: Uint8Array) => void,
): Promise<void> {
  const unzip = new Unzip((entry) => {
    const parts: Uint8Array[] = [];
    entry.ondata = (error, part, isFinal) => {
      if (error) throw error;
      parts.push(part);
      if (isFinal) writeEntry(entry.name, concatenateBytes(parts));
    };
    entry.start();
  });
  unzip.register(UnzipInflate);

  for (let start = 0; start < archive.length; start += CHUNK_BYTE_COUNT) {
    const end = start + CHUNK_BYTE_COUNT;
    unzip.push(archive.subarray(start, end), end >= archive.length);
    await yieldToEventLoop();
  }
}
