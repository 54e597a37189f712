export interface Listeners<T> {
  /** Returns how to stop listening. */
  add: (listener: (value: T) => void) => () => void;
  emit: (value: T) => void;
}

export function createListeners<T>(): Listeners<T> {
  const all = new Set<(value: T) => void>();
  return {
    add: (listener) => {
      all.add(listener);
      return () => void all.delete(listener);
    },
    emit: (value) => all.forEach((listener) => listener(value)),
  };
}
