import { roundKg } from '../weights/units';

export const RECORD_KINDS = ['max_weight', 'est_1rm', 'max_reps'] as const;
export type RecordKind = (typeof RECORD_KINDS)[number];

/** One exercise's records: kilograms, or reps for `max_reps`. */
export type Bests = Partial<Record<RecordKind, number>>;

export interface Lift {
  weightKg: number;
  reps: number;
  assistKg?: number | null;
}

/** A set as it stood when it raised a record. It outlives edits to the set, and its workout. */
export interface RecordEntry {
  id: string;
  setId: string;
  workoutId: string;
  exerciseId: string;
  weightKg: number;
  reps: number;
  achievedAt: number;
  /** The kinds that it raised on the device that logged it. */
  kinds: RecordKind[];
}

const MAX_REPS_FOR_ESTIMATE = 12;
/** Wider than any error of a unit conversion, and narrower than any real plate. */
const TIE_MARGIN = 0.02;

/** The value that a lift has for each kind of record it can hold. */
export function recordValues({ weightKg, reps, assistKg = null }: Lift): Bests {
  if (assistKg !== null) return {};
  if (weightKg === 0) return { max_reps: reps };
  if (reps > MAX_REPS_FOR_ESTIMATE) return { max_weight: weightKg };
  return { max_weight: weightKg, est_1rm: roundKg(weightKg * (1 + reps / 30)) };
}

export const beats = (value: number | undefined, record: number | undefined): boolean =>
  value !== undefined && (record === undefined || roundKg(value - record) > TIE_MARGIN);

export function beatenKinds(bests: Bests, lift: Lift): RecordKind[] {
  const values = recordValues(lift);
  return RECORD_KINDS.filter((kind) => beats(values[kind], bests[kind]));
}

/** The records after an entry's lift. A plain maximum, so the order in which entries arrive cannot matter. */
export function raiseBests(bests: Bests, lift: Lift): Bests {
  const values = recordValues(lift);
  const raised = { ...bests };
  for (const kind of RECORD_KINDS) {
    const value = values[kind];
    if (value !== undefined) raised[kind] = Math.max(value, bests[kind] ?? 0);
  }
  return raised;
}
