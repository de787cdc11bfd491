import type { RecordEntry, RecordKind } from '@rackmates/core/records/record';
import { listDocument } from './disk';

type EntryRow = [
  id: string,
  setId: string,
  workoutId: string,
  exerciseId: string,
  weightKg: number,
  reps: number,
  achievedAt: number,
  kinds: RecordKind[],
];

function toRow({
  id,
  setId,
  workoutId,
  exerciseId,
  weightKg,
  reps,
  achievedAt,
  kinds,
}: RecordEntry): EntryRow {
  return [id, setId, workoutId, exerciseId, weightKg, reps, achievedAt, kinds];
}

function fromRow([
  id,
  setId,
  workoutId,
  exerciseId,
  weightKg,
  reps,
  achievedAt,
  kinds,
]: EntryRow): RecordEntry {
  return { id, setId, workoutId, exerciseId, weightKg, reps, achievedAt, kinds };
}

export const entriesDocument = listDocument('entries', toRow, fromRow);
