import type { Draft } from '@rackmates/core/live/draft';
import { hasLoggedSet } from '@rackmates/core/live/finishing';
import type { Spot } from '@rackmates/core/live/order';
import { memo, useDeferredValue } from 'react';
import { selectEditorSpot } from '../../../store/live/selectors';
import { useEditorSelector } from '../editor/editorContext';
import { selectEditorDraft } from '../editor/editorSelectors';
import { Tray } from '../keypad/Tray';
import { AlertHint } from './AlertHint';
import { DockCaption, type FoldProps } from './DockCaption';
import { RepKeys } from './RepKeys';
import { RestBar } from './RestBar';
import { useDockCommands } from './useDockCommands';
import { useOffer } from './useOffer';
import { WeightKeys } from './WeightKeys';

const Offer = memo(function Offer({ draft, spot, ...fold }: FoldProps & { draft: Draft; spot: Spot }) {
  const { load, reps, loads, repCounts, goldReps } = useOffer(draft, spot);
  const { fill, typeWeight, tapReps } = useDockCommands();
  const isArmed = !fold.isFolded && reps !== null && spot.row?.chosenReps === reps && goldReps.includes(reps);
  return (
    <>
      <RestBar exerciseId={spot.block.exerciseId} />
      {!fold.isFolded && <WeightKeys loads={loads} chosen={load} onChoose={fill} onType={typeWeight} />}
      <DockCaption spot={spot} load={load} isArmed={isArmed} canUndo={hasLoggedSet(draft)} {...fold} />
      {!fold.isFolded && (
        <RepKeys counts={repCounts} gold={goldReps} held={reps} isArmed={isArmed} onTap={tapReps} />
      )}
    </>
  );
});

/** Deferred, so that the checked row and the rest timer are painted before the next prediction is computed. */
function CurrentOffer(fold: FoldProps) {
  const draft = useDeferredValue(useEditorSelector(selectEditorDraft));
  const spot = useDeferredValue(useEditorSelector(selectEditorSpot));
  return draft && spot && <Offer draft={draft} spot={spot} {...fold} />;
}

export function Dock(fold: FoldProps) {
  return (
    <Tray label="Dock">
      <AlertHint />
      <CurrentOffer {...fold} />
    </Tray>
  );
}
