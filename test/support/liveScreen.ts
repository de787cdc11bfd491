import { rowsOf } from '@rackmates/core/live/draft';
import type { Field } from '@rackmates/core/live/typing';
import { shownLoad } from '@rackmates/core/prediction/situation';
import type { Unit } from '@rackmates/core/weights/units';
import { selectPreferences } from '@rackmates/mobile/src/store/account/selectors';
import { changePreferences } from '@rackmates/mobile/src/store/account/thunks';
import { fileEndedWorkouts } from '@rackmates/mobile/src/store/history/saveWorkout';
import { checkOf } from '@rackmates/mobile/src/store/live/checkOf';
import { editLive } from '@rackmates/mobile/src/store/live/editLive';
import { edits, type Edit } from '@rackmates/mobile/src/store/live/editorSlice';
import { finishLive } from '@rackmates/mobile/src/store/live/ending';
import { selectDraft, selectSpot } from '@rackmates/mobile/src/store/live/selectors';
import { planBlocks, startLive } from '@rackmates/mobile/src/store/live/starting';
import { randomUUID } from 'node:crypto';
import type { Phone } from './phone';

/** Sends a phone's store what Live Workout sends it, key by key. */
export function liveScreen(phone: Phone, { confirmed = false } = {}) {
  const send = (edit: Edit) => phone.dispatch(editLive(edit, { confirmed }));
  const unit = () => selectPreferences(phone.state).unit;
  const rows = () => rowsOf(selectDraft(phone.state));

  function currentRowId() {
    const { block, row } = selectSpot(phone.state);
    const rowId = row?.id ?? randomUUID();
    if (!row) send(edits.rowAdded({ blockId: block.id, rowId, lastTime: null }));
    return rowId;
  }

  function type(field: Field, keys: string | number, rowId = currentRowId()) {
    send(edits.fieldOpened({ rowId, field, unit: unit() }));
    for (const key of String(keys)) send(edits.keyPressed(key));
  }

  const check = (rowId = currentRowId()) => send(phone.dispatch(checkOf(rowId)));

  return {
    send,
    rows,
    type,
    check,
    shownWeights: () => rows().map((row) => shownLoad(row.load, unit())),
    switchTo: (next: Unit) => phone.dispatch(changePreferences({ unit: next })),
    /** Starts a workout if none is live. */
    async add(...exerciseIds: string[]) {
      await phone.dispatch(startLive());
      send(edits.blocksAdded(await phone.dispatch(planBlocks(exerciseIds))));
    },
    log(weight: string | number, reps: number) {
      type('load', weight);
      type('reps', reps);
      return check();
    },
    async finish() {
      const workout = phone.dispatch(finishLive());
      await phone.dispatch(fileEndedWorkouts());
      return workout;
    },
  };
}
