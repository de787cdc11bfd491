import type { WorkoutDigest } from '../workouts/digest';

const WORKOUTS_CONSIDERED = 16;
/** Each workout further back counts this much of the one after it, so a new programme soon takes over. */
const FADE = 0.8;

/** Names are free text, so a routine is known by its exercises: at least half of each is in the other. */
function isSameRoutine(a: WorkoutDigest, b: WorkoutDigest) {
  const shared = a.exercises.filter(({ exerciseId }) => b.exercises.some((e) => e.exerciseId === exerciseId));
  return 2 * shared.length >= Math.max(a.exercises.length, b.exercises.length);
}

/**
 * The workout most likely due next, as it was last done: the routine that has tended to follow the one
 * just done. Until a routine has come round twice, it is the one that has waited longest.
 */
export function dueNext(newestFirst: readonly WorkoutDigest[]): WorkoutDigest | undefined {
  const recent = newestFirst.slice(0, WORKOUTS_CONSIDERED).filter(({ sets }) => sets > 0);
  const routines: WorkoutDigest[] = [];
  const sequence = recent.map((workout) => {
    const known = routines.find((routine) => isSameRoutine(routine, workout));
    if (!known) routines.push(workout);
    return known ?? workout;
  });

  const followed = (routine: WorkoutDigest) =>
    sequence.reduce(
      (votes, done, ago) =>
        done === routine && sequence[ago + 1] === sequence[0] ? votes + FADE ** ago : votes,
      0,
    );
  const likeliest = routines.filter(followed).sort((a, b) => followed(b) - followed(a))[0];
  return likeliest ?? longestWaiting(sequence);
}

const LONGEST_ROTATION = 6;

/** A routine missing from the last rotation was dropped, and is not overdue. */
function longestWaiting(sequence: WorkoutDigest[]) {
  return [...new Set(sequence.slice(0, LONGEST_ROTATION))].at(-1);
}
