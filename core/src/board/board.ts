import type { Lifter } from '../users/contract';
import type { BoardRow } from './contract';
import { rankBy } from './ranks';
import type { BoardWeek } from './week';

export interface BoardEntry {
  lifter: Lifter;
  /** When they became the viewer's friend, or for the viewer, when the account was made. */
  since: number;
  xp: number;
  workouts: number;
  xpAtSamePointLastWeek: number;
}

/** Someone who came later than a ranking is left out of it, and so has no arrow in the week after. */
export function rankBoard(
  entries: readonly BoardEntry[],
  { endsAt, samePointLastWeek }: Pick<BoardWeek, 'endsAt' | 'samePointLastWeek'>,
): BoardRow[] {
  const thereLastWeek = entries.filter(({ since }) => since <= samePointLastWeek);
  const rankLastWeek = new Map(
    rankBy(thereLastWeek, (entry) => entry.xpAtSamePointLastWeek).map(({ lifter, rank }) => [
      lifter.id,
      rank,
    ]),
  );
  const thereThisWeek = entries.filter(({ since }) => since < endsAt);
  return rankBy(thereThisWeek, ({ xp }) => xp).map(({ lifter, xp, workouts, rank }) => {
    const before = rankLastWeek.get(lifter.id);
    return { lifter, xp, workouts, rank, moved: before === undefined ? null : before - rank };
  });
}

/** Those whom a workout's XP took someone past. Friends who have not trained yet are no catch. */
export const passedWith = (gainedXp: number, own: BoardRow, rows: readonly BoardRow[]): Lifter[] =>
  rows.filter(({ xp }) => xp > 0 && xp < own.xp && xp >= own.xp - gainedXp).map(({ lifter }) => lifter);
