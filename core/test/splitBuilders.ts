import { randomUUID } from 'node:crypto';
import { newSplit, resizeWeek } from '../src/splits/building';
import type { Split } from '../src/splits/split';
import { STARTERS } from '../src/splits/starters';

/** Push, pull and legs on Monday, Wednesday and Friday at 18:00, not yet scheduled. */
export function aSplit(overrides: Partial<Split> = {}): Split {
  const days = resizeWeek([], 3, { rotation: STARTERS[0]?.rotation ?? [], newId: randomUUID });
  return { ...newSplit(randomUUID(), { name: 'Push Pull Legs', days }), ...overrides };
}
