import type { ShownSet } from './situation';

/** The dock as the lifter finds it, in shown numbers. */
export interface DockOffer {
  prefill: ShownSet;
  weightKeys: number[];
  repKeys: number[];
}

/** One tap opens the field, and one goes to each character. */
const typing = (value: number) => 1 + String(value).length;

/** The fewest taps that log a set by the dock. */
export function dockTaps(offer: DockOffer, set: ShownSet & { isGold: boolean }): number {
  const changesWeight = set.weight !== offer.prefill.weight;
  const typesWeight = changesWeight && !offer.weightKeys.includes(set.weight);
  const weightTaps = typesWeight ? typing(set.weight) : Number(changesWeight);
  if (set.reps === offer.prefill.reps) return 1 + weightTaps;
  if (!offer.repKeys.includes(set.reps)) return 1 + weightTaps + typing(set.reps);
  return 1 + weightTaps + Number(typesWeight) + Number(set.isGold);
}

/** The taps of the usual design: tap each field that differs from the prefill, type, check. */
export const usualTaps = (prefill: ShownSet, set: ShownSet): number =>
  1 +
  (set.weight === prefill.weight ? 0 : typing(set.weight)) +
  (set.reps === prefill.reps ? 0 : typing(set.reps));
