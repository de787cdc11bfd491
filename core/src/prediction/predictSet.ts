import { asShown, loadShownAs, type Load, type Situation } from './situation';
import { likelyWeights } from './weightOdds';

export interface PredictedSet extends Load {
  reps: number;
}

/** What to prefill the next set with, and null when the exercise has never been done. */
export function predictSet(situation: Situation): PredictedSet | null {
  const history = asShown(situation);
  const [weight] = likelyWeights(history);
  if (weight === undefined) return null;
  const lastTime = history.sessions[0]?.[history.today.length];
  const reps = (lastTime?.weight === weight ? lastTime : history.today.at(-1))?.reps ?? 1;
  return { ...loadShownAs(weight, situation), reps };
}
