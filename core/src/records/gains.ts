import { beats, raiseBests, RECORD_KINDS, recordValues } from './record';
import type { Bests, RecordEntry, RecordKind } from './record';

/** A PR as it is told to the lifter: by the first of its kinds, with how far that rose. */
export interface Gain {
  setId: string;
  exerciseId: string;
  kinds: RecordKind[];
  kind: RecordKind;
  value: number;
  /** Null on an exercise's first record. Zero when another phone had already gone higher. */
  rise: number | null;
}

export function gainOf(entry: RecordEntry, before: Bests): Gain {
  const { setId, exerciseId, kinds } = entry;
  const kind = RECORD_KINDS.find((candidate) => kinds.includes(candidate)) ?? 'max_weight';
  const [value = 0, record] = [recordValues(entry)[kind], before[kind]];
  const rise = record === undefined ? null : beats(value, record) ? value - record : 0;
  return { setId, exerciseId, kinds, kind, value, rise };
}

/** One gain for each of these sets. A set that was edited upwards is measured from before its first entry. */
export function gainsOf(setIds: string[], entries: readonly RecordEntry[]): Gain[] {
  const byDate = [...entries].sort((a, b) => a.achievedAt - b.achievedAt);
  return setIds.flatMap((setId) => {
    const own = byDate.filter((entry) => entry.setId === setId);
    const kinds = RECORD_KINDS.filter((kind) => own.some((entry) => entry.kinds.includes(kind)));
    const highest = own.findLast((entry) => entry.kinds.some((kind) => kind === kinds[0]));
    if (!highest) return [];
    const before = byDate
      .slice(0, byDate.indexOf(highest))
      .filter((entry) => entry.exerciseId === highest.exerciseId && entry.setId !== setId)
      .reduce<Bests>(raiseBests, {});
    return gainOf({ ...highest, kinds }, before);
  });
}
