/** Calls `format` once for each distinct key. i18next is too slow to call for every row. */
export function memoizeFormat<Key>(format: (key: Key) => string): (key: Key) => string {
  const textsByKey = new Map<Key, string>();
  return (key) => {
    const text = textsByKey.get(key) ?? format(key);
    textsByKey.set(key, text);
    return text;
  };
}
