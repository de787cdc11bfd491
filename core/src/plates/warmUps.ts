import type { Effort } from '../live/draft';
import { shownLoad, type Load } from '../prediction/situation';
import { PLATE_STEP } from '../prediction/gymWeights';
import type { BarSetup } from '../users/preferences';
import { toKg, type Unit } from '../weights/units';
import { loadBar } from './plates';

const RAMP = [
  { share: 0.4, reps: 8 },
  { share: 0.6, reps: 5 },
  { share: 0.8, reps: 3 },
];
const EMPTY_BAR_REPS = 10;

/** A ramp to the working weight: from the empty bar in the lifter's own plates, or with no bar in whole steps. */
export function warmUpsFor(working: Load, unit: Unit, bar: BarSetup | null): Effort[] {
  const [top, step] = [shownLoad(working, unit), PLATE_STEP[unit]];
  const nearest = (weight: number) => (bar ? loadBar(weight, bar).total : Math.round(weight / step) * step);
  const ramp = RAMP.map(({ share, reps }) => ({ weight: nearest(top * share), reps }));
  return [...(bar ? [{ weight: bar.bar, reps: EMPTY_BAR_REPS }] : []), ...ramp]
    .filter(({ weight }, index, sets) => weight < top && weight > (sets[index - 1]?.weight ?? 0))
    .map(({ weight, reps }) => ({ load: { kg: toKg(weight, unit), typedIn: unit }, reps }));
}
