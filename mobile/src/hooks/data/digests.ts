import { sliceByRange } from '@rackmates/core/progress/sliceByRange';
import type { Day, DayRange } from '@rackmates/core/time/day';
import { useCallback, useMemo, useState } from 'react';
import { chunkOf, chunksWithin, RECENT_WORKOUTS, recentChunks, type Chunk } from '../../store/history/chunks';
import { loadDigests } from '../../store/history/loading';
import { selectIndex } from '../../store/history/selectors';
import { useAppSelector } from '../../store/hooks';
import { useChunks } from './useChunks';
import { useStored } from './useStored';

const useDigestChunks = (chunks: Chunk[]) => useChunks(chunks, (history) => history.digests);

/** The finished workouts of a period, newest first. Null asks for none. */
export function useDigests(range: DayRange | null) {
  const index = useAppSelector(selectIndex);
  const { from, to } = range ?? {};
  const chunks = useMemo(() => (from && to ? chunksWithin(index, { from, to }) : []), [index, from, to]);
  const { items, isWhole } = useDigestChunks(chunks);
  const digests = useMemo(() => (from && to ? sliceByRange(items, { from, to }) : items), [items, from, to]);
  const load = useMemo(() => loadDigests(chunks), [chunks]);
  return useStored(isWhole ? digests : undefined, load);
}

/** Finished workouts from the newest back. Those that are shown stay while more are loaded. */
export function useRecentDigests() {
  const index = useAppSelector(selectIndex);
  const [wanted, setWanted] = useState(RECENT_WORKOUTS);
  const chunks = useMemo(() => recentChunks(index, wanted), [index, wanted]);
  const { items, isWhole } = useDigestChunks(chunks);
  const load = useMemo(() => loadDigests(chunks), [chunks]);
  const shown = items.length;

  const loadMore = useCallback(() => setWanted((count) => Math.max(count, shown + RECENT_WORKOUTS)), [shown]);
  const loadBackTo = useCallback(
    (day: Day) => {
      const since = Object.entries(index).filter(([chunk]) => chunk >= chunkOf(day));
      const needed = since.reduce((sum, [, { workouts }]) => sum + workouts, 0);
      setWanted((count) => Math.max(count, needed));
    },
    [index],
  );

  const hasMore = !isWhole || chunks.length < Object.keys(index).length;
  const { data, error, retry } = useStored(isWhole || shown > 0 ? items : undefined, load, !isWhole);
  return useMemo(
    () => ({ data, error, retry, hasMore, loadMore, loadBackTo }),
    [data, error, retry, hasMore, loadMore, loadBackTo],
  );
}

export type RecentDigests = ReturnType<typeof useRecentDigests>;
