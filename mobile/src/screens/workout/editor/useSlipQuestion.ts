import { recordValues } from '@rackmates/core/records/record';
import { useCallback } from 'react';
import { useDialog } from '../../../components/ui';
import { formatLoggedSet } from '../../../format/sets';
import { selectExerciseLookup, selectPreferences } from '../../../store/account/selectors';
import { useAppStore } from '../../../store/hooks';
import { edits, type Edit } from '../../../store/live/editorSlice';
import type { Slip } from '../../../store/live/judging';
import { formatRecord } from '../../../format/records';

/** Asks about a suspected slip. Gives null if the set is right, and otherwise the edit that opens the field to fix. */
export function useSlipQuestion() {
  const store = useAppStore();
  const { confirm } = useDialog();
  return useCallback(
    async ({ entry, beaten, kind }: Slip): Promise<Edit | null> => {
      const { unit } = selectPreferences(store.getState());
      const { name } = selectExerciseLookup(store.getState())(entry.exerciseId);
      const [value, record] = [recordValues(entry), beaten].map(
        (bests) => bests[kind] && formatRecord(kind, bests[kind], unit),
      );
      const estimate = kind === 'est_1rm' ? `That’s an est. 1RM of ${value}. ` : '';
      const best = record
        ? `Your best on ${name} is ${record}.`
        : `That would be your first record on ${name}.`;
      const isRight = await confirm({
        title: `${formatLoggedSet(entry, unit)}, is that right?`,
        message: `${estimate}${best} A record can’t be taken back.`,
        confirmLabel: 'Yes, count it',
        cancelLabel: 'No, fix it',
      });
      return isRight
        ? null
        : edits.fieldReopened({ rowId: entry.setId, field: kind === 'max_weight' ? 'load' : 'reps', unit });
    },
    [store, confirm],
  );
}
