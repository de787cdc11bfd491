import { randomUUID } from 'node:crypto';
import { newSplit, resizeWeek } from '../src/splits/building';
import type { Split } from '../src/splits/split';
import { PUSH_PULL_LEGS } from '../src/splits/starters';

/** Push, pull and legs on Monday, Wednesday and Friday at 18:00, not yet scheduled. */
export function aSplit(overrides: Partial<Split> = {}): Split {
  const days = resizeWeek([], 3, { rotation: PUSH_PULL_LEGS.rotation, newId: randomUUID });
  return { ...newSplit(randomUUID(), { name: PUSH_PULL_LEGS.name, days }), ...overrides };
}
