import { randomUUID } from 'node:crypto';
import type { CustomExercise } from '../src/exercises/exercise';

export const aCustomExercise = (overrides: Partial<CustomExercise> = {}): CustomExercise => ({
  id: randomUUID(),
  name: 'Sled Push',
  primaryMuscle: 'quads',
  secondaryMuscles: [],
  equipment: 'other',
  loadType: 'weighted',
  historyOnly: false,
  createdAt: Date.UTC(2027, 0, 7),
  deletedAt: null,
  ...overrides,
});
