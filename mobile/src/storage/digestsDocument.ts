import type { Day } from '@rackmates/core/time/day';
import type { ExerciseTally, WorkoutDigest } from '@rackmates/core/workouts/digest';
import { listDocument } from './disk';

type TallyRow = [exerciseId: string, sets: number, reps: number, volumeKg: number];

type DigestRow = [
  id: string,
  name: string,
  day: Day,
  startedAt: number,
  splitDayId: string | null,
  durationMs: number,
  sets: number,
  reps: number,
  volumeKg: number,
  prs: number,
  xp: number,
  exercises: TallyRow[],
];

function toTallyRow({ exerciseId, sets, reps, volumeKg }: ExerciseTally): TallyRow {
  return [exerciseId, sets, reps, volumeKg];
}

function fromTallyRow([exerciseId, sets, reps, volumeKg]: TallyRow): ExerciseTally {
  return { exerciseId, sets, reps, volumeKg };
}

function toRow(digest: WorkoutDigest): DigestRow {
  const { id, name, day, startedAt, splitDayId, durationMs, sets, reps, volumeKg, prs, xp } = digest;
  const tallies = digest.exercises.map(toTallyRow);
  return [id, name, day, startedAt, splitDayId, durationMs, sets, reps, volumeKg, prs, xp, tallies];
}

function fromRow(row: DigestRow): WorkoutDigest {
  const [id, name, day, startedAt, splitDayId, durationMs, sets, reps, volumeKg, prs, xp, tallies] = row;
  const exercises = tallies.map(fromTallyRow);
  return { id, name, day, startedAt, splitDayId, durationMs, sets, reps, volumeKg, prs, xp, exercises };
}

/** One chunk's digests. They are kept apart from its sets, so that lists and totals read no sets. */
export const digestsDocument = (chunk: string) => listDocument(`digests/${chunk}`, toRow, fromRow);
