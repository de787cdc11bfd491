import { WorkoutDetailScreen } from '../../screens/workout/detail/WorkoutDetailScreen';
import { LiveWorkoutScreen } from '../../screens/workout/live/LiveWorkoutScreen';
import { BarAndPlatesScreen } from '../../screens/workout/plates/BarAndPlatesScreen';
import { SummaryScreen } from '../../screens/workout/summary/SummaryScreen';
import type { ScreenTable } from '../screenTable';

export type WorkoutParams = {
  LiveWorkout: undefined;
  Summary: { workoutId: string };
  WorkoutDetail: { workoutId: string };
  BarAndPlates: undefined;
};

export const workoutScreens: ScreenTable<WorkoutParams> = {
  LiveWorkout: {
    path: 'workout',
    screen: () => LiveWorkoutScreen,
    options: { animation: 'slide_from_bottom' },
  },
  Summary: {
    path: 'workouts/:workoutId/summary',
    screen: () => SummaryScreen,
    options: { animation: 'fade' },
  },
  WorkoutDetail: { path: 'workouts/:workoutId', screen: () => WorkoutDetailScreen },
  BarAndPlates: { path: 'settings/bar-and-plates', screen: () => BarAndPlatesScreen },
};
