import { BAR_PREFERENCE, countPlates, loadBar, type Loading } from '@rackmates/core/plates/plates';
import { shownLoad, type Load } from '@rackmates/core/prediction/situation';
import { useMemo } from 'react';
import { formatEntry } from '../../../format/sets';
import { useExerciseLookup, usePreferences } from '../../../hooks/data/account';

interface BarLoading extends Loading {
  bar: number;
  isExact: boolean;
}

/** How to load this weight from the lifter's own bar and plates. Null unless the exercise uses a barbell. */
export function useLoading(exerciseId: string, load: Load | null): BarLoading | null {
  const preferences = usePreferences();
  const isBarbell = useExerciseLookup()(exerciseId).equipment === 'barbell';
  const setup = preferences[BAR_PREFERENCE[preferences.unit]];
  const weight = isBarbell && load ? shownLoad(load, preferences.unit) : null;
  return useMemo(() => {
    if (weight === null || weight < setup.bar) return null;
    const loading = loadBar(weight, setup);
    return { ...loading, bar: setup.bar, isExact: loading.total === weight };
  }, [weight, setup]);
}

export const plateText = ({ plate, count }: { plate: number; count: number }): string =>
  count > 1 ? `${count}×${formatEntry(plate)}` : formatEntry(plate);

/** Each side 2×25 · 5 · 1.25. */
export function platesText({ plates, isExact }: BarLoading): string {
  if (plates.length === 0) return 'Empty bar';
  return `Each side ${isExact ? '' : '≈ '}${countPlates(plates).map(plateText).join(' · ')}`;
}
