/** Trims `text` and collapses each run of whitespace to one space. */
export function normalizeWhitespace(text: string): string {
  return text.trim().replace(/\s+/g, ' ');
}

/** Returns null for blank `text`. */
export function normalizeOptionalText(text: string): string | null {
  const normalizedText = normalizeWhitespace(text);
  return normalizedText === '' ? null : normalizedText;
}

/** Returns one key for all texts that differ only in letter case or spacing, and '' for null. */
export function createGroupingKey(text: string | null): string {
  return text === null ? '' : normalizeWhitespace(text).normalize('NFC').toLowerCase();
}
