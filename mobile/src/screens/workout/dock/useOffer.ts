import { liftOf } from '@rackmates/core/live/conversion';
import type { Draft } from '@rackmates/core/live/draft';
import { previewNextRow, situationOf } from '@rackmates/core/live/guessing';
import type { Spot } from '@rackmates/core/live/order';
import { isGoldKey, repKeys, weightKeys } from '@rackmates/core/prediction/keys';
import { useMemo } from 'react';
import { useUnit } from '../../../hooks/data/account';
import { useAppSelector } from '../../../store/hooks';
import { selectPast } from '../../../store/live/selectors';
import { selectBests } from '../../../store/records/selectors';
import { selectRecordsKnown } from '../../../store/sync/selectors';

/** What the dock offers for the current row, or for one more set once the planned ones are done. */
export function useOffer(draft: Draft, { block, row }: Spot) {
  const unit = useUnit();
  const past = useAppSelector(selectPast);
  const bests = useAppSelector((state) =>
    selectRecordsKnown(state) ? selectBests(state)[block.exerciseId] : undefined,
  );
  const sessions = past[block.exerciseId];
  const repCounts = useMemo(() => repKeys(sessions ?? []), [sessions]);
  return useMemo(() => {
    const situation = situationOf(draft, block, past, unit);
    const { load, reps } = row ?? previewNextRow(draft, block, past, unit);
    const isGold = (count: number) =>
      load !== null && isGoldKey(bests ?? {}, liftOf(block, { load, reps: count }));
    return { load, reps, loads: weightKeys(situation, load), repCounts, goldReps: repCounts.filter(isGold) };
  }, [draft, block, row, past, unit, bests, repCounts]);
}
