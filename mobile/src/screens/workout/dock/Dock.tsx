import type { Draft } from '@rackmates/core/live/draft';
import { hasLoggedSet } from '@rackmates/core/live/finishing';
import type { Spot } from '@rackmates/core/live/order';
import { Tray } from '../keypad/Tray';
import { AlertHint } from './AlertHint';
import { DockCaption, type FoldProps } from './DockCaption';
import { RepKeys } from './RepKeys';
import { RestBar } from './RestBar';
import { useDockCommands } from './useDockCommands';
import { useOffer } from './useOffer';
import { WeightKeys } from './WeightKeys';

export function Dock({ draft, spot, ...fold }: FoldProps & { draft: Draft; spot: Spot }) {
  const { load, reps, loads, repCounts, goldReps } = useOffer(draft, spot);
  const { fill, typeWeight, tapReps } = useDockCommands();
  const isArmed = !fold.isFolded && reps !== null && spot.row?.chosenReps === reps && goldReps.includes(reps);
  return (
    <Tray label="Dock">
      <AlertHint />
      <RestBar exerciseId={spot.block.exerciseId} />
      {!fold.isFolded && <WeightKeys loads={loads} chosen={load} onChoose={fill} onType={typeWeight} />}
      <DockCaption spot={spot} load={load} isArmed={isArmed} canUndo={hasLoggedSet(draft)} {...fold} />
      {!fold.isFolded && (
        <RepKeys counts={repCounts} gold={goldReps} held={reps} isArmed={isArmed} onTap={tapReps} />
      )}
    </Tray>
  );
}
