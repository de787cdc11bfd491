import type { Effort } from '@rackmates/core/live/draft';
import { useMemo, useRef } from 'react';
import { selectPreferences } from '../../../store/account/selectors';
import { useAppStore } from '../../../store/hooks';
import { checkOf } from '../../../store/live/checkOf';
import { edits, type Edit } from '../../../store/live/editorSlice';
import { selectSpot } from '../../../store/live/selectors';
import { useEditor } from '../editor/editorContext';
import { useAdding } from '../editor/useAdding';

/** A second tap on the same key this soon is a bounce. Nobody lifts a set in that time. */
const BOUNCE_MS = 300;

export interface RepTap {
  /** The key's place, since its number can change under the thumb when the dock moves to the next exercise. */
  place: number;
  reps: number;
  isGold: boolean;
}

/** They read the store when they run and so never change, which lets every key skip its redraw. */
export function useDockCommands() {
  const store = useAppStore();
  const { send } = useEditor();
  const { addSet } = useAdding();
  const lastLog = useRef({ place: -1, at: 0 });
  return useMemo(() => {
    /** The offer of one more set becomes a row only when the lifter takes it up. */
    function onCurrentRow(edit: (rowId: string) => Edit) {
      const spot = selectSpot(store.getState());
      if (spot) void send(edit(spot.row?.id ?? addSet(spot.block.id)));
    }

    const fill = (effort: Partial<Effort>) => onCurrentRow((rowId) => edits.rowFilled({ rowId, ...effort }));

    function typeWeight() {
      const { unit } = selectPreferences(store.getState());
      onCurrentRow((rowId) => edits.fieldOpened({ rowId, field: 'load', unit }));
    }

    function tapReps({ place, reps, isGold }: RepTap) {
      const at = performance.now();
      if (place === lastLog.current.place && at - lastLog.current.at < BOUNCE_MS) return;
      if (isGold && selectSpot(store.getState())?.row?.chosenReps !== reps) return fill({ reps });
      lastLog.current = { place, at };
      onCurrentRow((rowId) => store.dispatch(checkOf(rowId, reps)));
    }

    return { fill, typeWeight, tapReps };
  }, [store, send, addSet]);
}
