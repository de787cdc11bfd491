import type { Day } from '../time/day';
import { DAY } from '../time/spans';
import type { NewRivalry, Rivalry } from './contract';
import { weeksAhead } from './endDay';
import { MAX_WEEKS, MIN_WEEKS } from './rivalry';

const USUAL_WEEKS = 2;

/** What the form opens with. A rematch keeps the metric, the length and the rivals who are friends. */
export function startingTerms(
  today: Day,
  friends: readonly { id: string }[],
  earlier?: Rivalry,
): Omit<NewRivalry, 'id'> {
  if (!earlier)
    return { metric: 'volume', muscle: null, endDay: weeksAhead(today, USUAL_WEEKS), inviteeIds: [] };
  const { metric, muscle, startAt, endAt, standings } = earlier;
  const weeks = Math.min(MAX_WEEKS, Math.max(MIN_WEEKS, Math.round((endAt - startAt) / (7 * DAY))));
  const rivals = friends.filter(({ id }) => standings.some(({ lifter }) => lifter?.id === id));
  return { metric, muscle, endDay: weeksAhead(today, weeks), inviteeIds: rivals.map(({ id }) => id) };
}
