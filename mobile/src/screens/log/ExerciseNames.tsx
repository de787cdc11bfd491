import type { WorkoutDigest } from '@rackmates/core/workouts/digest';
import type { ComponentProps } from 'react';
import { Text } from '../../components/ui';
import { formatNames } from '../../format/words';
import { useExerciseLookup } from '../../hooks/data/account';

type ExerciseNamesProps = { workout: WorkoutDigest } & ComponentProps<typeof Text>;

export function ExerciseNames({ workout, ...look }: ExerciseNamesProps) {
  const exerciseOf = useExerciseLookup();
  const names = workout.exercises.map(({ exerciseId }) => exerciseOf(exerciseId).name);
  return (
    <Text variant="secondary" numberOfLines={1} {...look}>
      {formatNames(names, 2)}
    </Text>
  );
}
