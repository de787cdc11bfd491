/** A fact about the phone that turns on and off. */
export interface Signal {
  current: () => boolean;
  subscribe: (listener: (on: boolean) => void) => () => void;
}

export function createSignal(initial: boolean): Signal & { set: (on: boolean) => void } {
  let value = initial;
  const listeners = new Set<(on: boolean) => void>();
  return {
    current: () => value,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    set(on) {
      if (on === value) return;
      value = on;
      listeners.forEach((listener) => listener(on));
    },
  };
}
