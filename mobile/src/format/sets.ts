import { rowNumber, type Effort } from '@rackmates/core/live/draft';
import type { Spot } from '@rackmates/core/live/order';
import { shownLoad, type Load } from '@rackmates/core/prediction/situation';
import type { Lift } from '@rackmates/core/records/record';
import type { Unit } from '@rackmates/core/weights/units';
import type { SetLabel } from '@rackmates/core/workouts/workout';
import { formatClock } from './durations';
import { formatCount } from './numbers';
import { formatWeight } from './weights';

// Both marks are decimal marks where weights are entered, so neither may group thousands there.
const ungrouped = new Intl.NumberFormat(undefined, { maximumFractionDigits: 2, useGrouping: false });

export const formatEntry = (value: number): string => ungrouped.format(value);

export const decimalMark = (): string => formatEntry(0.5).charAt(1);

/** A weight where weights are entered: 13.75. */
export const formatLoad = (load: Load, unit: Unit): string => formatEntry(shownLoad(load, unit));

/** 80 × 8, or 8 reps with no weight. */
export const formatEffort = ({ load, reps }: Effort, unit: Unit, afterWeight = ''): string =>
  load.kg === 0 ? formatCount(reps, 'rep') : `${formatLoad(load, unit)}${afterWeight} × ${reps}`;

/** Set 2, or Warm-up 1. */
export const setName = (label: SetLabel | null, number: number): string =>
  `${label === 'warmup' ? 'Warm-up' : 'Set'} ${number}`;

export function spotName({ block: { rows }, row }: Spot): string {
  if (row) return setName(row.label, rowNumber(rows, rows.indexOf(row)));
  return setName(null, rowNumber(rows, rows.length));
}

/** 1:14, or +0:12 once the rest is over. */
export const formatRest = (secondsLeft: number): string =>
  `${secondsLeft < 0 ? '+' : ''}${formatClock(Math.abs(secondsLeft))}`;

/** A set where it is only read: 82.5 kg × 8. */
export function formatLoggedSet({ weightKg, assistKg, reps }: Lift, unit: Unit): string {
  if (assistKg) return `${formatWeight(assistKg, unit)} help × ${reps}`;
  return weightKg === 0 ? formatCount(reps, 'rep') : `${formatWeight(weightKg, unit)} × ${reps}`;
}
