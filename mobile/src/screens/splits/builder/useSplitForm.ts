import { zodResolver } from '@hookform/resolvers/zod';
import { moveToWeekday, resizeWeek } from '@rackmates/core/splits/building';
import type { Split, SplitDay } from '@rackmates/core/splits/split';
import { splitFormSchema } from '@rackmates/core/splits/splitSchema';
import { FROM_SCRATCH, type Starter } from '@rackmates/core/splits/starters';
import { useState } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import { useServices } from '../../../hooks/useServices';

export function useSplitForm(existing: Split | undefined, firstStarter: Starter | undefined) {
  const { newId } = useServices();
  const [starter, setStarter] = useState(firstStarter);
  const filledFrom = ({ name, daysPerWeek, rotation }: Starter) => ({
    name,
    days: resizeWeek([], daysPerWeek, { rotation, newId }),
  });
  const [first] = useState(() => existing ?? filledFrom(starter ?? FROM_SCRATCH));
  const { control, handleSubmit, reset, setValue, trigger } = useForm({
    resolver: zodResolver(splitFormSchema),
    mode: 'onChange',
    defaultValues: { name: first.name, days: first.days },
  });
  const { errors, isDirty, isSubmitted } = useFormState({ control });
  const days = useWatch({ control, name: 'days' });
  const setDays = (next: SplitDay[]) =>
    setValue('days', next, { shouldDirty: true, shouldValidate: isSubmitted });

  return {
    control,
    days,
    errors,
    isDirty,
    handleSubmit,
    startFrom(chosen: Starter) {
      // Stepping back and choosing the same starter again keeps the edits.
      if (chosen === starter) return;
      setStarter(chosen);
      reset(filledFrom(chosen));
    },
    setDaysPerWeek: (count: number) =>
      setDays(resizeWeek(days, count, { rotation: starter?.rotation ?? [], newId })),
    setWeekday: (day: SplitDay, weekday: number) => setDays(moveToWeekday(days, day, weekday)),
    setExercises: ({ id }: SplitDay, exerciseIds: string[]) =>
      setDays(days.map((day) => (day.id === id ? { ...day, exerciseIds } : day))),
    checkNames: () =>
      trigger(['name', ...days.map((_, index) => `days.${index}.name` as const)], { shouldFocus: true }),
  };
}

export type SplitDraft = ReturnType<typeof useSplitForm>;
