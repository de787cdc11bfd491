import { toKg, type Unit } from '../weights/units';
import { MAX_WEIGHT_KG } from '../workouts/workout';
import { knownWeights, usualSteps, withinReach } from './gymWeights';
import { precedents } from './precedents';
import type { ShownHistory, ShownSet } from './situation';
import { tally, toHundredths } from './tally';

/** What each sign, at full strength, says for a weight. docs/prediction.md tells how these were chosen. */
const WORTH = {
  sameJump: 2.5,
  sameLanding: 2,
  sameDirection: 2,
  known: 1.8,
  followsEffort: 1.2,
  lastTime: 1,
  usualStep: 1,
  nextOnTheRack: 0.5,
  heavier: 0.3,
};

export const isLoggable = (weight: number, unit: Unit): boolean =>
  weight >= 0 && toKg(weight, unit) <= MAX_WEIGHT_KG;

/** From -1 to 1: more reps than usual call for more weight, and fewer for less. */
function repsToSpare({ sessions, today }: ShownHistory, anchor: ShownSet): number {
  const position = Math.max(0, today.length - 1);
  const usual = sessions.flatMap((sets) => (sets[position] ?? sets.at(-1))?.reps ?? []);
  if (usual.length === 0) return 0;
  const mean = usual.reduce((sum, reps) => sum + reps) / usual.length;
  return Math.max(-1, Math.min(1, Math.log(anchor.reps / mean)));
}

/** The weights that the next set may have, likeliest first. Empty when the exercise has never been done. */
export function likelyWeights(history: ShownHistory): number[] {
  const { sessions, today, unit } = history;
  const anchor = today.at(-1) ?? sessions[0]?.[0];
  if (!anchor) return [];
  const held = anchor.weight;

  const past = precedents(history, anchor);
  const jump = tally(past.map(({ from, to, likeness }) => [to - from, likeness]));
  const landing = tally(past.map(({ from, to, likeness }) => [from === to ? held : to, likeness]));
  const direction = tally(past.map(({ from, to, likeness }) => [Math.sign(to - from), likeness]));
  const steps = usualSteps(history);
  const step = tally(steps);
  const known = knownWeights(history);
  const rack = [...known.keys()].sort((a, b) => a - b);
  const neighbours = [rack[rack.indexOf(held) - 1], rack[rack.indexOf(held) + 1]];
  const effort = repsToSpare(history, anchor);

  const score = (weight: number) =>
    WORTH.sameJump * jump(weight - held) +
    WORTH.sameLanding * landing(weight) +
    WORTH.sameDirection * direction(Math.sign(weight - held)) +
    WORTH.known * (known.get(weight) ?? 0) +
    WORTH.followsEffort * effort * Math.sign(weight - held) +
    WORTH.lastTime * Number(weight === sessions[0]?.[today.length]?.weight) +
    WORTH.usualStep * step(Math.abs(weight - held)) +
    WORTH.nextOnTheRack * Number(neighbours.includes(weight)) +
    WORTH.heavier * Number(weight > held);

  const reach = withinReach(history, Math.max(...rack));
  const changes = [...past.map(({ from, to }) => to - from), ...steps.flatMap(([size]) => [size, -size])];
  return [...new Set([...rack, ...changes.map((change) => toHundredths(held + change))])]
    .filter((weight) => known.has(weight) || (weight <= reach && isLoggable(weight, unit)))
    .map((weight) => ({ weight, score: score(weight) }))
    .sort((a, b) => b.score - a.score)
    .map(({ weight }) => weight);
}
