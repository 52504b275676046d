/** The listeners of one event of a fake. */
export function createListeners<Value = void>() {
  const listeners = new Set<(value: Value) => void>();
  return {
    addListener: (listener: (value: Value) => void) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    notifyListeners: (value: Value) => {
      for (const listener of listeners) listener(value);
    },
  };
}
