import { CustomExercisesScreen } from '../../screens/exercises/CustomExercisesScreen';
import { ExerciseFormScreen } from '../../screens/exercises/ExerciseFormScreen';
import { ExercisePickerScreen } from '../../screens/exercises/ExercisePickerScreen';
import type { ScreenTable } from '../screenTable';

export type ExercisesParams = {
  ExercisePicker: { single?: boolean } | undefined;
  ExerciseForm: { exerciseId?: string; name?: string } | undefined;
  CustomExercises: undefined;
};

export const exercisesScreens: ScreenTable<ExercisesParams> = {
  ExercisePicker: {
    path: 'exercises/pick',
    screen: () => ExercisePickerScreen,
    options: { animation: 'slide_from_bottom' },
  },
  ExerciseForm: { path: 'exercises/edit', screen: () => ExerciseFormScreen },
  CustomExercises: { path: 'exercises', screen: () => CustomExercisesScreen },
};
