import type { Muscle } from '@rackmates/core/exercises/exercise';
import type { Side } from './figure';

type Band = [downTo: number, muscle: Muscle | null];

const ARMS_END = 122;

const TRUNK: Record<Side, Band[]> = {
  front: [
    [32, null],
    [43, 'back'],
    [67, 'chest'],
    [112, 'core'],
    [168, 'quads'],
    [216, 'calves'],
  ],
  back: [
    [26, null],
    [99, 'back'],
    [126, 'glutes'],
    [164, 'hamstrings'],
    [216, 'calves'],
  ],
};

const ARM: Record<Side, Band[]> = {
  front: [
    [34, null],
    [59, 'shoulders'],
    [84, 'biceps'],
    [ARMS_END, 'forearms'],
  ],
  back: [
    [34, null],
    [57, 'shoulders'],
    [84, 'triceps'],
    [ARMS_END, 'forearms'],
  ],
};

/** The muscle under a point of the figure. Its bands are wider than its outlines, so a thumb can hit a forearm. */
export function muscleAt(side: Side, x: number, y: number): Muscle | null {
  const isArm = Math.abs(x) > 25 && y < ARMS_END;
  return (isArm ? ARM : TRUNK)[side].find(([downTo]) => y < downTo)?.[1] ?? null;
}
