import { useMemo } from 'react';
import { useAppSelector } from '../../store/hooks';
import { loadRecordEntries } from '../../store/records/loadRecordEntries';
import { selectBests, selectRecordEntries } from '../../store/records/selectors';
import { useStored } from './useStored';

/** The current records by exercise id. */
export const useBests = () => useAppSelector(selectBests);

/** The history of one exercise's records, or of all, oldest first. */
export function useRecordEntries(exerciseId?: string) {
  const all = useAppSelector(selectRecordEntries);
  const entries = useMemo(
    () => (exerciseId ? all?.filter((entry) => entry.exerciseId === exerciseId) : all),
    [all, exerciseId],
  );
  const load = useMemo(() => loadRecordEntries(), []);
  return useStored(entries, load);
}
