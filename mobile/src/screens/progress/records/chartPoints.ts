import type { ClimbStep } from '@rackmates/core/progress/climb';
import type { RecordKind } from '@rackmates/core/records/record';
import type { Unit } from '@rackmates/core/weights/units';
import type { StepPoint } from '../../../components/charts/stepShape';
import { shownRecord } from '../../../format/records';

export const chartPoints = (kind: RecordKind, steps: readonly ClimbStep[], unit: Unit): StepPoint[] =>
  steps.map(({ entry, value }) => ({ at: entry.achievedAt, value: shownRecord(kind, value, unit) }));
