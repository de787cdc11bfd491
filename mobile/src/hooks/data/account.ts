import {
  selectCustomExercises,
  selectExerciseLookup,
  selectExerciseSettings,
  selectMe,
  selectPreferences,
  selectSplits,
} from '../../store/account/selectors';
import { useAppSelector } from '../../store/hooks';

export const useMe = () => useAppSelector(selectMe);

export const usePreferences = () => useAppSelector(selectPreferences);

export const useUnit = () => useAppSelector((state) => selectPreferences(state).unit);

/** Finds any exercise by id: the catalogue's and the lifter's own, deleted ones too. */
export const useExerciseLookup = () => useAppSelector(selectExerciseLookup);

export const useCustomExercises = () => useAppSelector(selectCustomExercises);

export const useExerciseSettings = (exerciseId: string) =>
  useAppSelector((state) => selectExerciseSettings(state, exerciseId));

export const useSplits = () => useAppSelector(selectSplits);
