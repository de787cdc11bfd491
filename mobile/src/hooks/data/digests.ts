import { inRange } from '@rackmates/core/progress/totals';
import type { Day, DayRange } from '@rackmates/core/time/day';
import { useCallback, useMemo, useState } from 'react';
import { allChunks, chunkOf, chunksWithin, RECENT_WORKOUTS, recentChunks } from '../../store/history/chunks';
import { loadDigests } from '../../store/history/loading';
import { joinChunks, selectIndex } from '../../store/history/selectors';
import { useAppSelector } from '../../store/hooks';
import { useStored } from './useStored';

const useLoadedDigests = () => useAppSelector((state) => state.history.digests);

/** The finished workouts of a period, newest first. Null asks for none. */
export function useDigests(range: DayRange | null) {
  const index = useAppSelector(selectIndex);
  const loaded = useLoadedDigests();
  const { from, to } = range ?? {};
  const chunks = useMemo(() => (from && to ? chunksWithin(index, { from, to }) : []), [index, from, to]);
  const digests = useMemo(() => {
    const joined = joinChunks(loaded, chunks);
    return joined && from && to ? inRange(joined, { from, to }) : joined;
  }, [loaded, chunks, from, to]);
  const load = useMemo(() => loadDigests(chunks), [chunks]);
  return useStored(digests, load);
}

/** Finished workouts from the newest back. Those that are shown stay while more are loaded. */
export function useRecentDigests() {
  const index = useAppSelector(selectIndex);
  const loaded = useLoadedDigests();
  const [wanted, setWanted] = useState(RECENT_WORKOUTS);
  const chunks = useMemo(() => recentChunks(index, wanted), [index, wanted]);
  const firstMissing = chunks.findIndex((chunk) => !loaded[chunk]);
  const ready = firstMissing < 0 ? chunks.length : firstMissing;
  const digests = useMemo(
    () => joinChunks(loaded, chunks.slice(0, Math.max(1, ready))),
    [loaded, chunks, ready],
  );
  const load = useMemo(() => loadDigests(chunks), [chunks]);
  const shown = digests?.length ?? 0;

  const loadMore = useCallback(() => setWanted((count) => Math.max(count, shown + RECENT_WORKOUTS)), [shown]);
  const loadBackTo = useCallback(
    (day: Day) => {
      const since = Object.entries(index).filter(([chunk]) => chunk >= chunkOf(day));
      const needed = since.reduce((sum, [, { workouts }]) => sum + workouts, 0);
      setWanted((count) => Math.max(count, needed));
    },
    [index],
  );

  const hasMore = ready < allChunks(index).length;
  return { ...useStored(digests, load, ready < chunks.length), hasMore, loadMore, loadBackTo };
}
