import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { createScreenRequest } from '../../navigation/screenRequest';

export const pickRequest = createScreenRequest<string[]>([]);

/** Opens the Exercise Picker. Gives the chosen ids in the order they were tapped, and none if it is closed. */
export function usePickExercises() {
  const navigation = useNavigation();
  return useCallback(
    (options?: ReactNavigation.RootParamList['ExercisePicker']) => {
      const picked = pickRequest.ask();
      navigation.navigate('ExercisePicker', options);
      return picked;
    },
    [navigation],
  );
}
