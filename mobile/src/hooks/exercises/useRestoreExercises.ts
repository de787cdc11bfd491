import { IN_PICKER } from '@rackmates/core/exercises/custom';
import type { CustomExercise } from '@rackmates/core/exercises/exercise';
import { useAppDispatch } from '../../store/hooks';
import { saveCustomExercise } from '../../store/account/thunks';
import { useCustomSlots } from './useCustomSlots';

/** Brings deleted or history-only exercises into the picker, which counts as creating them. False if they do not fit. */
export function useRestoreExercises() {
  const dispatch = useAppDispatch();
  const { makeRoom } = useCustomSlots();
  return async (exercises: readonly CustomExercise[]): Promise<boolean> => {
    if (!(await makeRoom(exercises.length))) return false;
    for (const exercise of exercises) dispatch(saveCustomExercise({ ...exercise, ...IN_PICKER }));
    return true;
  };
}
