import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import type { Chunk } from '../../store/history/chunks';
import type { HistoryState } from '../../store/history/historySlice';
import { useAppSelector } from '../../store/hooks';

/** These chunks as one list, up to the first that is not loaded. Loading other chunks redraws nothing. */
export function useChunks<Item>(chunks: Chunk[], loadedIn: (history: HistoryState) => Record<Chunk, Item[]>) {
  const lists = useAppSelector(
    ({ history }) => chunks.map((chunk) => loadedIn(history)[chunk]),
    shallowEqual,
  );
  return useMemo(() => {
    const gap = lists.indexOf(undefined);
    const ready = gap < 0 ? lists : lists.slice(0, gap);
    // `concat` copies whole lists, where `flatMap` would visit each of thousands of items.
    return { items: new Array<Item>().concat(...ready.map((list) => list ?? [])), isWhole: gap < 0 };
  }, [lists]);
}
