import { useCallback, useEffect, useState } from 'react';
import { useAppDispatch } from '../../store/hooks';
import type { AppThunk } from '../../store/store';

type Load = AppThunk<Promise<unknown>>;

/** Something read from the device. It is loading while there is neither data nor an error. */
export interface Stored<Value> {
  data: Value | undefined;
  /** In a lifter's words. */
  error: string | null;
  retry: () => void;
}

/** Runs `load`, which must be memoised, while what is in memory is not enough. */
export function useStored<Value>(
  data: Value | undefined,
  load: Load,
  isMissing = data === undefined,
): Stored<Value> {
  const dispatch = useAppDispatch();
  const [failure, setFailure] = useState<{ load: Load; message: string } | null>(null);
  const error = isMissing && failure?.load === load ? failure.message : null;

  useEffect(() => {
    if (isMissing && !error) dispatch(load).catch(({ message }: Error) => setFailure({ load, message }));
  }, [dispatch, load, isMissing, error]);

  return { data, error, retry: useCallback(() => setFailure(null), []) };
}
