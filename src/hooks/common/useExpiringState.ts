import { useEffect, useState } from 'react';

/** Like `useState`, but the value returns to null `timeoutMs` after it was last set. */
export function useExpiringState<Value>(
  timeoutMs: number,
): [Value | null, (value: Value | null) => void] {
  const [value, setValue] = useState<Value | null>(null);

  useEffect(() => {
    if (value === null) return;
    const timeoutId = setTimeout(() => {
      setValue(null);
    }, timeoutMs);
    return () => {
      clearTimeout(timeoutId);
    };
  }, [value, timeoutMs]);

  return [value, setValue];
}
