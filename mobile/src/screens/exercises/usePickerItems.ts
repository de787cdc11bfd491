import { catalogue } from '@rackmates/core/exercises/catalogue';
import type { CustomExercise, Exercise } from '@rackmates/core/exercises/exercise';
import { browseSections, passesFilter, type PickerFilter } from '@rackmates/core/exercises/pickerSections';
import { createSearch } from '@rackmates/core/exercises/search';
import { takesCustomSlot } from '@rackmates/core/premium/gates';
import { useMemo } from 'react';
import { useCustomExercises } from '../../hooks/data/account';
import { useExerciseUsage } from '../../hooks/data/totals';

export interface PickerEntry {
  exercise: Exercise;
  workouts: number;
  /** Set for a deleted or history-only exercise, which only a search shows. */
  retired: CustomExercise | undefined;
}

/** A section's title, or a row. */
export type PickerItem = string | PickerEntry;

export function usePickerItems(typed: string, filter: PickerFilter): PickerItem[] {
  const own = useCustomExercises();
  const usage = useExerciseUsage();
  const everything = useMemo(() => [...own, ...catalogue()], [own]);
  const search = useMemo(() => createSearch(everything), [everything]);

  return useMemo(() => {
    const retired = new Map(own.filter((one) => !takesCustomSlot(one)).map((one) => [one.id, one]));
    const found = typed === '' ? everything : search(typed, (id) => id in usage);
    const shown = found.filter((exercise) => passesFilter(exercise, filter));
    const offered = shown.filter(({ id }) => !retired.has(id));
    const sections =
      typed === ''
        ? browseSections(offered, (id) => usage[id])
        : [
            { title: 'Best matches', exercises: offered },
            { title: 'Only in your history', exercises: shown.filter(({ id }) => retired.has(id)) },
          ];
    const toEntry = (exercise: Exercise): PickerEntry => ({
      exercise,
      workouts: usage[exercise.id]?.workouts ?? 0,
      retired: retired.get(exercise.id),
    });
    return sections.flatMap(({ title, exercises }) =>
      exercises.length > 0 ? [title, ...exercises.map(toEntry)] : [],
    );
  }, [own, usage, everything, search, typed, filter]);
}
