import type { ClimbStep } from '@rackmates/core/progress/climb';
import type { RecordKind } from '@rackmates/core/records/record';
import { shownWeight, type Unit } from '@rackmates/core/weights/units';
import type { StepPoint } from '../../../components/charts/stepShape';
import { formatCount } from '../../../format/numbers';
import { formatWeight } from '../../../format/weights';

export const KIND_NAMES: Record<RecordKind, string> = {
  max_weight: 'Heaviest',
  est_1rm: 'Est. 1RM',
  max_reps: 'Most reps',
};

export const formatRecord = (kind: RecordKind, value: number, unit: Unit): string =>
  kind === 'max_reps' ? formatCount(value, 'rep') : formatWeight(value, unit);

export const shownRecord = (kind: RecordKind, value: number, unit: Unit): number =>
  kind === 'max_reps' ? value : shownWeight(value, unit);

export const chartPoints = (kind: RecordKind, steps: readonly ClimbStep[], unit: Unit): StepPoint[] =>
  steps.map(({ entry, value }) => ({ at: entry.achievedAt, value: shownRecord(kind, value, unit) }));
