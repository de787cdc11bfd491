export interface DevState<Value> {
  get: () => Value;
  change: (patch: Partial<Value>) => void;
  subscribe: (listener: () => void) => () => void;
}

declare global {
  /** Every stand-in's state by name, for browser tests and the console. */
  var rackmatesDev: Record<string, unknown> | undefined;
}

/** State that a stand-in shares with the dev panel. In a browser it outlives a reload. */
export function createDevState<Value extends object>(name: string, initial: Value): DevState<Value> {
  const key = `rackmates-dev/${name}`;
  const storage = typeof document === 'undefined' ? null : localStorage;
  const listeners = new Set<() => void>();
  let value: Value = { ...initial, ...(JSON.parse(storage?.getItem(key) ?? '{}') as Partial<Value>) };
  const state: DevState<Value> = {
    get: () => value,
    change(patch) {
      value = { ...value, ...patch };
      storage?.setItem(key, JSON.stringify(value));
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
  (globalThis.rackmatesDev ??= {})[name] = state;
  return state;
}
