import { mondayOf, type Day } from '@rackmates/core/time/day';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useState, type RefObject } from 'react';
import type { LogRow } from './logRows';

/** Scrolls to a day's workouts, once the history has loaded that far back. */
export function useJumpToDay(
  list: RefObject<FlashListRef<LogRow> | null>,
  rows: readonly LogRow[],
  loadBackTo: (day: Day) => void,
) {
  const [target, setTarget] = useState<Day | null>(null);

  useEffect(() => {
    const found = target ? rows.findIndex((row) => 'workout' in row && row.workout.day <= target) : -1;
    if (found < 0) return;
    const index = rows[found - 1]?.type === 'week' ? found - 1 : found;
    void list.current?.scrollToIndex({ index, animated: false }).then(() => setTarget(null));
  }, [list, rows, target]);

  return (day: Day) => {
    loadBackTo(mondayOf(day));
    setTarget(day);
  };
}
