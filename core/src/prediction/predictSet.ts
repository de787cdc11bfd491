import { likelyWeights } from './likelyWeights';
import { asShown, loadOf, loadShownAs, type Load, type ShownHistory, type Situation } from './situation';

export interface PredictedSet extends Load {
  reps: number;
}

const isRepeatingLastTime = ({ sessions: [lastTime = []], today }: ShownHistory) =>
  today.every(
    ({ weight, reps }, position) => weight === lastTime[position]?.weight && reps === lastTime[position].reps,
  );

/** What to prefill the next set with, and null when the exercise has never been done. */
export function predictSet(situation: Situation): PredictedSet | null {
  const history = asShown(situation);
  const position = history.today.length;
  const planned = situation.sessions[0]?.sets[position];
  if (planned && isRepeatingLastTime(history)) return { ...loadOf(planned), reps: planned.reps };

  const justDone = history.today.at(-1);
  if (!justDone) return null;
  const [weight = justDone.weight] = likelyWeights(history);
  const lastTime = history.sessions[0]?.[position];
  return {
    ...loadShownAs(weight, situation),
    reps: (lastTime?.weight === weight ? lastTime : justDone).reps,
  };
}
