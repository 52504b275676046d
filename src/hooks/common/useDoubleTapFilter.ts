import { useRef } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 600;

/** Returns a function that records a tap on a control, and tells whether it repeats the last tap. */
export function useDoubleTapFilter(): (controlKey: string) => boolean {
  const lastTap = useRef({ controlKey: '', at: 0 });

  return (controlKey) => {
    const at = Date.now();
    const isDoubleTap =
      controlKey === lastTap.current.controlKey &&
      Math.abs(at - lastTap.current.at) < DOUBLE_TAP_INTERVAL_MS;
    if (!isDoubleTap) lastTap.current = { controlKey, at };
    return isDoubleTap;
  };
}
