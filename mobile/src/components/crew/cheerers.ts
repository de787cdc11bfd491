import type { Cheer } from '@rackmates/core/crew/contract';
import type { Lifter } from '@rackmates/core/users/contract';

/** Each person once, however often they cheered. */
export const cheerers = (cheers: Cheer[]): Lifter[] => [
  ...new Map(cheers.map(({ from }) => [from.id, from])).values(),
];
