/** Weights are typed to two decimals, and sums of them must land on the same keys. */
export const toHundredths = (weight: number): number => Math.round(weight * 100) / 100;

export type Vote = [choice: number, strength: number];

/** Gives each choice's support, from 0 to 1. It is the root of its share, so that a rare habit still gets a key. */
export function tally(votes: Vote[]): (choice: number) => number {
  const totals = new Map<number, number>();
  let all = 0;
  for (const [choice, strength] of votes) {
    const key = toHundredths(choice);
    totals.set(key, (totals.get(key) ?? 0) + strength);
    all += strength;
  }
  return (choice) => Math.sqrt((totals.get(toHundredths(choice)) ?? 0) / all);
}
