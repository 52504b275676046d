import type { RodSetup } from '../records';
import { createGroupingKey } from '../text';

export const TACKLE_FIELDS = ['rig', 'hookBait', 'stickMix', 'groundbait'] as const;

export type TackleField = (typeof TACKLE_FIELDS)[number];

/** The free-text fields of a setup. */
export type Tackle = Pick<RodSetup, TackleField>;

const MAX_OPTION_COUNT = 16;

/**
 * Returns the distinct `candidates` in their given order. Partly typed `inputText` filters them. A
 * complete match does not, so picking an option leaves the others where they are.
 */
export function listTackleOptions(
  candidates: readonly (string | null)[],
  inputText: string,
): string[] {
  const optionsByKey = new Map<string, string>();
  for (const candidate of candidates) {
    const key = createGroupingKey(candidate);
    if (candidate && !optionsByKey.has(key)) optionsByKey.set(key, candidate);
  }

  const inputKey = createGroupingKey(inputText);
  return [...optionsByKey]
    .filter(([key]) => optionsByKey.has(inputKey) || key.includes(inputKey))
    .slice(0, MAX_OPTION_COUNT)
    .map(([, option]) => option);
}
