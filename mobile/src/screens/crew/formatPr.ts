import type { SharedPr } from '@rackmates/core/crew/contract';
import type { Unit } from '@rackmates/core/weights/units';
import { formatCount } from '../../format/numbers';
import { formatWeight } from '../../format/weights';

/** 100 kg × 5, or 12 reps for a lift with no weight. */
export const formatPr = ({ weightKg, reps }: SharedPr, unit: Unit): string =>
  weightKg === 0 ? formatCount(reps, 'rep') : `${formatWeight(weightKg, unit)} × ${reps}`;
