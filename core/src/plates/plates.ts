import type { BarSetup, Preferences } from '../users/preferences';
import type { Unit } from '../weights/units';

export const PLATE_SIZES: Record<Unit, number[]> = {
  kg: [50, 25, 20, 15, 10, 5, 2.5, 2, 1.5, 1.25, 1, 0.5, 0.25],
  lb: [100, 55, 45, 35, 25, 15, 10, 5, 2.5, 1.25, 1, 0.5, 0.25],
};

export const BAR_RANGE: Record<Unit, { min: number; max: number; step: number }> = {
  kg: { min: 0, max: 50, step: 0.5 },
  lb: { min: 0, max: 100, step: 1 },
};

export const BAR_PREFERENCE = { kg: 'kgBar', lb: 'lbBar' } as const satisfies Record<Unit, keyof Preferences>;

export interface Loading {
  /** For one side, heaviest first. */
  plates: number[];
  /** What the bar then weighs, which is the wanted weight wherever the plates allow. */
  total: number;
}

const hundredths = (weight: number) => Math.round(weight * 100);
const commonFactor = (a: number, b: number): number => (b === 0 ? a : commonFactor(b, a % b));

/** For each amount up to `most`, the heaviest plate that leaves an amount which can still be made. */
function firstPlates(sizes: number[], most: number) {
  const first: (number | undefined)[] = [0];
  for (let amount = 1; amount <= most; amount += 1) {
    first.push(sizes.find((size) => size <= amount && first[amount - size] !== undefined));
  }
  return first;
}

/** Loads heavy plates first, as lifters do, but backs off where that would miss: 30 from 25s and 15s is 15 + 15. */
export function loadBar(weight: number, { bar, plates }: BarSetup): Loading {
  if (weight <= bar || plates.length === 0) return { plates: [], total: bar };
  const step = plates.map(hundredths).reduce(commonFactor);
  const sizes = plates.map((plate) => hundredths(plate) / step).sort((a, b) => b - a);
  const wanted = hundredths(weight - bar) / 2 / step;
  const first = firstPlates(sizes, Math.ceil(wanted) + Math.min(...sizes));
  let side = 0;
  first.forEach((size, amount) => {
    if (size !== undefined && Math.abs(amount - wanted) < Math.abs(side - wanted)) side = amount;
  });
  const loading: Loading = { plates: [], total: (hundredths(bar) + 2 * side * step) / 100 };
  for (let size = first[side]; size; size = first[side]) {
    loading.plates.push((size * step) / 100);
    side -= size;
  }
  return loading;
}

export const countPlates = (plates: number[]) =>
  [...new Set(plates)].map((plate) => ({ plate, count: plates.filter((other) => other === plate).length }));
