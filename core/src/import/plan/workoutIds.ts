import type { FileWorkout } from '../read/exportFile';
import { derivedId } from './derivedId';
import type { Holdings } from './holdings';
import { startMinute } from './newWorkouts';

/** Each starting minute has its own series of ids. A deleted id is never used again, so the next one is. */
export function workoutIds({ idSeed, workouts, deletedWorkoutIds }: Holdings) {
  const deleted = new Set(deletedWorkoutIds);
  const held = new Set(workouts.map(({ id }) => id));

  function firstId(workout: FileWorkout, fits: (id: string) => boolean) {
    for (let turn = 0; ; turn += 1) {
      const id = derivedId(`${idSeed} workout ${startMinute(workout)} ${turn}`);
      if (fits(id)) return id;
    }
  }

  return {
    wasDeleted: (workout: FileWorkout) =>
      deleted.size > 0 && deleted.has(firstId(workout, (id) => !held.has(id))),
    take: (workout: FileWorkout) => {
      const free = firstId(workout, (id) => !held.has(id) && !deleted.has(id));
      held.add(free);
      return free;
    },
  };
}
