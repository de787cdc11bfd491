import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { pickRequest } from '../../hooks/exercises/usePickExercises';
import { useRestoreExercises } from '../../hooks/exercises/useRestoreExercises';
import { useCreateExercise } from './useCreateExercise';
import type { PickerEntry } from './usePickerItems';

/** What is ticked in the picker. With `single`, the first choice closes it. */
export function useSelection(single: boolean) {
  const navigation = useNavigation();
  const answer = pickRequest.useAnswer();
  const restore = useRestoreExercises();
  const createExercise = useCreateExercise();
  const [ids, setIds] = useState<string[]>([]);

  function close(picked: string[]) {
    // A second tap while the picker slides away must not close the screen under it.
    if (!navigation.isFocused()) return;
    answer(picked);
    navigation.goBack();
  }

  function toggle(id: string) {
    if (single) return close([id]);
    setIds((held) => (held.includes(id) ? held.filter((other) => other !== id) : [...held, id]));
  }

  return {
    ids,
    confirm: () => close(ids),
    choose: async ({ exercise, retired }: PickerEntry) => {
      if (!retired || (await restore([retired]))) toggle(exercise.id);
    },
    create: async (name: string) => {
      const created = await createExercise(name);
      if (created) toggle(created.id);
      return created;
    },
  };
}
