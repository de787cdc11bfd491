import type { BarSetup } from '../users/preferences';
import { loadBar } from './plates';

const RAMP = [
  { share: 0.4, reps: 8 },
  { share: 0.6, reps: 5 },
  { share: 0.8, reps: 3 },
];
const EMPTY_BAR_REPS = 10;

/** A ramp to the working weight: from the empty bar in the lifter's own plates, or else in whole steps. */
export function warmUpRamp(working: number, step: number, bar: BarSetup | null) {
  const nearest = (weight: number) => (bar ? loadBar(weight, bar).total : Math.round(weight / step) * step);
  const ramp = RAMP.map(({ share, reps }) => ({ weight: nearest(working * share), reps }));
  return [...(bar ? [{ weight: bar.bar, reps: EMPTY_BAR_REPS }] : []), ...ramp].filter(
    ({ weight }, index, sets) => weight < working && weight > (sets[index - 1]?.weight ?? 0),
  );
}
