const UNPAIRED_SURROGATE_PATTERN = /^[\ud800-\udfff]$/;

/** Pasted text can hold a NUL or an unpaired surrogate, and the server rejects both. */
export function removeInvalidCharacters(text: string): string {
  return Array.from(text)
    .filter((character) => character !== '\0' && !UNPAIRED_SURROGATE_PATTERN.test(character))
    .join('');
}

/** Removes invalid characters, trims `text` and collapses each run of whitespace to one space. */
export function normalizeText(text: string): string {
  return removeInvalidCharacters(text).trim().replace(/\s+/g, ' ');
}

/** Returns null for blank `text`. */
export function normalizeOptionalText(text: string): string | null {
  const normalizedText = normalizeText(text);
  return normalizedText === '' ? null : normalizedText;
}

/** Returns one key for all texts that differ only in letter case or spacing, and '' for null. */
export function createGroupingKey(text: string | null): string {
  return text === null ? '' : normalizeText(text).normalize('NFC').toLowerCase();
}
