/** Group 1 is a valid surrogate pair. Any other match is a NUL or an unpaired surrogate. */
const SURROGATE_OR_NUL_PATTERN = /([\ud800-\udbff][\udc00-\udfff])|[\0\ud800-\udfff]/g;

/** Pasted text can hold a NUL or an unpaired surrogate, and the server rejects both. */
export function removeInvalidCharacters(text: string): string {
  return text.replace(SURROGATE_OR_NUL_PATTERN, '$1');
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
