import type { Gain } from '@rackmates/core/records/gains';
import type { RecordKind } from '@rackmates/core/records/record';
import { shownWeight, type Unit } from '@rackmates/core/weights/units';
import { formatCount } from './numbers';
import { formatWeight } from './weights';

export const KIND_NAMES: Record<RecordKind, string> = {
  max_weight: 'Heaviest',
  est_1rm: 'Est. 1RM',
  max_reps: 'Most reps',
};

/** Only a weighted set raises more than one kind. */
export const formatKinds = ({ kind, kinds }: Gain): string =>
  kinds.length > 1 ? 'Heaviest and est. 1RM' : KIND_NAMES[kind];

export const shownRecord = (kind: RecordKind, value: number, unit: Unit): number =>
  kind === 'max_reps' ? value : shownWeight(value, unit);

/** 82.5 kg, or 12 reps. */
export const formatRecord = (kind: RecordKind, value: number, unit: Unit): string =>
  kind === 'max_reps' ? formatCount(value, 'rep') : formatWeight(value, unit);

/** +2.5 kg, and words where a figure would read as +0. */
export function formatRise({ kind, rise }: Pick<Gain, 'kind' | 'rise'>, unit: Unit): string {
  if (rise === null) return 'First record';
  return shownRecord(kind, rise, unit) === 0 ? 'New best' : `+${formatRecord(kind, rise, unit)}`;
}
