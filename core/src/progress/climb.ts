import { isDayLocked } from '../premium/gates';
import { beats, RECORD_KINDS, recordValues, type RecordEntry, type RecordKind } from '../records/record';
import { dayOf, type Day } from '../time/day';
import { roundKg } from '../weights/units';

export interface ClimbStep {
  entry: RecordEntry;
  /** Kilograms, or reps for `max_reps`. */
  value: number;
  /** Null on the first step. */
  gain: number | null;
}

/**
 * One exercise's record of one kind, oldest step first. It is the running maximum by date, whatever each
 * device flagged: two offline phones, or an import of older history, cannot make it dip.
 */
export function climbOf(entries: readonly RecordEntry[], kind: RecordKind): ClimbStep[] {
  const lifts = entries
    .map((entry) => ({ entry, value: recordValues(entry)[kind] ?? 0 }))
    .filter(({ value }) => value > 0)
    .sort((a, b) => a.entry.achievedAt - b.entry.achievedAt || a.value - b.value);
  const steps: ClimbStep[] = [];
  for (const { entry, value } of lifts) {
    const record = steps.at(-1)?.value;
    if (!beats(value, record)) continue;
    steps.push({ entry, value, gain: record === undefined ? null : roundKg(value - record) });
  }
  return steps;
}

export interface RecordHistory {
  exerciseId: string;
  kind: RecordKind;
  steps: ClimbStep[];
  current: ClimbStep;
}

/** Each kind of record that one exercise's entries hold. */
export const historiesOf = (entries: readonly RecordEntry[]): RecordHistory[] =>
  RECORD_KINDS.flatMap((kind) => {
    const steps = climbOf(entries, kind);
    const current = steps.at(-1);
    return current ? [{ exerciseId: current.entry.exerciseId, kind, steps, current }] : [];
  });

const latestFirst = (a: RecordHistory, b: RecordHistory) =>
  b.current.entry.achievedAt - a.current.entry.achievedAt ||
  RECORD_KINDS.indexOf(a.kind) - RECORD_KINDS.indexOf(b.kind);

/** For every exercise the record that it raised last, most recent first. */
export function latestRecords(entries: readonly RecordEntry[]): RecordHistory[] {
  const byExercise = new Map<string, RecordEntry[]>();
  for (const entry of entries) {
    const own = byExercise.get(entry.exerciseId);
    if (own) own.push(entry);
    else byExercise.set(entry.exerciseId, [entry]);
  }
  return [...byExercise.values()]
    .flatMap((own) => historiesOf(own).sort(latestFirst).slice(0, 1))
    .sort(latestFirst);
}

/** The steps that a lifter may view. The current record is always among them. */
export const openSteps = ({ steps, current }: RecordHistory, firstOpenDay: Day | null): ClimbStep[] =>
  steps.filter((step) => step === current || !isDayLocked(dayOf(step.entry.achievedAt), firstOpenDay));

/** Over several days a chart shows each day's best, so that the first day's warm-up does not pass for progress. */
export function plottedSteps(steps: readonly ClimbStep[]): readonly ClimbStep[] {
  const bestOfDay = new Map(steps.map((step) => [dayOf(step.entry.achievedAt), step]));
  return bestOfDay.size > 1 ? [...bestOfDay.values()] : steps;
}

/** One PR is one set, however many entries it has. Deleting its workout leaves the count as it is. */
export const countPrs = (entries: readonly RecordEntry[]): number =>
  new Set(entries.map(({ setId }) => setId)).size;
