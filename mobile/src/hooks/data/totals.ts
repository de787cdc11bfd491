import { selectExerciseUsage, selectLifetimeTotals, selectXp } from '../../store/history/selectors';
import { useAppSelector } from '../../store/hooks';

// These come from the history's index, so they are there at launch and read no workouts.

export const useXp = () => useAppSelector(selectXp);

export const useLifetimeTotals = () => useAppSelector(selectLifetimeTotals);

export const useExerciseUsage = () => useAppSelector(selectExerciseUsage);
