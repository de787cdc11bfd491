import type { ScreenTable } from '../screenTable';

export type ExercisesParams = { CustomExercises: undefined };

export const exercisesScreens: ScreenTable<ExercisesParams> = {}; // SEED
