import type { Unit } from '../weights/units';
import type { ShownHistory } from './situation';

export const PLATE_STEP: Record<Unit, number> = { kg: 2.5, lb: 5 };

/** The weights that the next set may have, likeliest first. */
export function likelyWeights({ sessions, today, unit }: ShownHistory): number[] {
  const votes = new Map<number, number>();
  const vote = (weight: number | undefined, strength: number) => {
    if (weight === undefined || weight < 0) return;
    const rounded = Math.round(weight * 100) / 100;
    votes.set(rounded, (votes.get(rounded) ?? 0) + strength);
  };
  const position = today.length;
  const lifted = today.at(-1)?.weight;
  const [lastTime = []] = sessions;
  const onTrack = lifted === lastTime[position - 1]?.weight;
  const likeliest = (onTrack ? lastTime[position]?.weight : undefined) ?? lifted;
  if (likeliest === undefined) return [];
  vote(likeliest, 100);
  sessions.forEach((sets, age) => {
    const recency = 0.7 ** age;
    vote(sets[position]?.weight, recency);
    sets.forEach((set, index) => vote(set.weight, recency * (sets[index - 1]?.weight === lifted ? 1 : 0.1)));
  });
  for (const steps of [1, -1, 2, -2]) vote(likeliest + steps * PLATE_STEP[unit], 0.5 / Math.abs(steps));
  return [...votes].sort((a, b) => b[1] - a[1]).map(([weight]) => weight);
}
