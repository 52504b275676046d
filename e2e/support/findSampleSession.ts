import assert from 'node:assert/strict';
import { generateSampleLog } from '../../dev/sampleData/generateSampleLog';
import type { SampleSession } from '../../dev/sampleData/generateSession';

/** Returns the latest session of `samplePage` for which `isMatch` is true. */
export function findSampleSession(isMatch: (sample: SampleSession) => boolean): SampleSession {
  const sample = [...generateSampleLog().sessions].findLast(isMatch);
  assert(sample, `No sample session matches ${String(isMatch)}`);
  return sample;
}
