import type { ScreenTable } from '../screenTable';

export type WorkoutParams = {
  LiveWorkout: undefined;
  Summary: { workoutId: string };
  WorkoutDetail: { workoutId: string };
  BarAndPlates: undefined;
};

export const workoutScreens: ScreenTable<WorkoutParams> = {}; // SEED
