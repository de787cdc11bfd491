export interface MovableClock {
  now: () => number;
  /** Jumps to an instant, and runs on from there. */
  set: (instant: number) => void;
  advance: (ms: number) => void;
}

export function createMovableClock(): MovableClock {
  let offset = 0;
  return {
    now: () => Date.now() + offset,
    set(instant) {
      offset = instant - Date.now();
    },
    advance(ms) {
      offset += ms;
    },
  };
}
