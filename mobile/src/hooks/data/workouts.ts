import { useMemo } from 'react';
import { chunksWithExercise } from '../../store/history/chunks';
import { loadAround, loadWorkouts } from '../../store/history/loading';
import { findWorkout, selectIndex, sessionsOf } from '../../store/history/selectors';
import { useAppSelector } from '../../store/hooks';
import { useChunks } from './useChunks';
import { useStored } from './useStored';

/** Its data is null when there is no such workout, as after a deletion on another phone. */
export function useWorkout(id: string) {
  const history = useAppSelector((state) => state.history);
  const workout = useMemo(() => findWorkout(history, id), [history, id]);
  const load = useMemo(() => loadAround([id]), [id]);
  return useStored(workout, load);
}

/** The last times that an exercise was trained, newest first. */
export function useExerciseSessions(exerciseId: string, limit = Infinity) {
  const index = useAppSelector(selectIndex);
  const chunks = useMemo(() => chunksWithExercise(index, exerciseId, limit), [index, exerciseId, limit]);
  const { items, isWhole } = useChunks(chunks, (history) => history.workouts);
  const sessions = useMemo(() => sessionsOf(items, exerciseId, limit), [items, exerciseId, limit]);
  const load = useMemo(() => loadWorkouts(chunks), [chunks]);
  return useStored(isWhole ? sessions : undefined, load);
}
