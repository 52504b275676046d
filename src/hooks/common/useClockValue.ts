import { useSyncExternalStore } from 'react';

const POLL_INTERVAL_MS = 250;

/**
 * Returns `selectValue` of the current time, and re-renders only when that value changes.
 * The value must not change more often than once a second.
 */
export function useClockValue<Value extends string | number | boolean | null>(
  selectValue: (now: number) => Value,
): Value {
  return useSyncExternalStore(subscribeToClock, () => selectValue(Date.now()));
}

function subscribeToClock(listener: () => void): () => void {
  const intervalId = setInterval(listener, POLL_INTERVAL_MS);
  return () => {
    clearInterval(intervalId);
  };
}
