import type { CustomExercise } from '@rackmates/core/exercises/exercise';
import { editBetween } from '@rackmates/core/sync/edit';
import { pushChanges } from '@rackmates/dev/sampleCrew/upload';
import type { SignedUp } from '@rackmates/dev/server/signUp';
import { randomUUID } from 'node:crypto';

export const giveExercises = (lifter: SignedUp, ...exercises: Partial<CustomExercise>[]) =>
  pushChanges(
    lifter,
    exercises.map((overrides) => {
      const exercise: CustomExercise = {
        id: randomUUID(),
        name: 'Sled Push',
        primaryMuscle: 'quads',
        secondaryMuscles: [],
        equipment: 'other',
        loadType: 'weighted',
        historyOnly: false,
        createdAt: Date.now(),
        deletedAt: null,
        ...overrides,
      };
      return { kind: 'exercise', id: exercise.id, ...editBetween(undefined, exercise) };
    }),
  );
