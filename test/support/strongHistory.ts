import { builtInExercise } from '@rackmates/core/exercises/catalogue';
import { EQUIPMENT_LABELS } from '@rackmates/core/exercises/labels';
import { sampleTraining } from '@rackmates/dev/sampleCrew/training';
import { strongFile } from '../../core/test/importing';

const FEWEST_SETS_PER_WORKOUT = 12;

/** A believable history of this many sets up to yesterday, as Strong on iOS exports it, in kilograms. */
export function strongHistory(sets: number): string {
  const workouts = Math.ceil(sets / FEWEST_SETS_PER_WORKOUT);
  const training = sampleTraining({
    workouts,
    until: Date.now(),
    workoutsPerWeek: Math.max(3.5, workouts / 1000),
  });
  const lines = training.flatMap(({ workout }) => {
    const rows = workout.sets.map(({ exerciseId, order, weightKg, reps }) => {
      const { name, equipment } = builtInExercise(exerciseId);
      return {
        date: `${workout.day} ${new Date(workout.startedAt).toTimeString().slice(0, 8)}`,
        title: workout.name,
        exercise: `${name} (${EQUIPMENT_LABELS[equipment]})`,
        order: order + 1,
        weight: weightKg,
        reps,
      };
    });
    return strongFile(...rows)
      .split('\n')
      .slice(1);
  });
  return [strongFile(), ...lines.slice(-sets)].join('\n');
}
