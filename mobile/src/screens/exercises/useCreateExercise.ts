import type { Exercise } from '@rackmates/core/exercises/exercise';
import { useNavigation } from '@react-navigation/native';
import { useCustomSlots } from '../../hooks/exercises/useCustomSlots';
import { createScreenRequest } from '../../navigation/screenRequest';

export const createRequest = createScreenRequest<Exercise | null>(null);

/** Opens the form for a new exercise, past the Paywall if need be. Gives null if none was made. */
export function useCreateExercise() {
  const navigation = useNavigation();
  const { makeRoom } = useCustomSlots();
  return async (name = '') => {
    if (!(await makeRoom())) return null;
    const created = createRequest.ask();
    navigation.navigate('ExerciseForm', { name });
    return created;
  };
}
