import { chaseOf } from '@rackmates/core/board/ranks';
import type { Rivalry, RivalryCard } from '@rackmates/core/rivalries/contract';
import { leadChange, leadersOf } from '@rackmates/core/rivalries/lead';
import { dueAt } from '@rackmates/core/rivalries/rivalry';
import { dayOf } from '@rackmates/core/time/day';
import type { Lifter } from '@rackmates/core/users/contract';
import type { Unit } from '@rackmates/core/weights/units';
import { formatDay } from '../../format/dates';
import { formatCount, formatOrdinal } from '../../format/numbers';
import { formatWeight } from '../../format/weights';
import { formatChase, formatPeople, formatTimeLeft, shortName } from './raceWords';

/** A rivalry as it reads to one lifter. */
export function rivalryWords(rivalry: Rivalry, viewerId: string, unit: Unit) {
  const { state, standings } = rivalry;
  const own = standings.find(({ lifter }) => lifter?.id === viewerId);
  const lastDay = formatDay(dayOf(rivalry.endAt - 1));

  const name = (lifter: Lifter | null) =>
    lifter?.id === viewerId ? 'You' : (lifter?.displayName ?? 'Former member');
  const score = (value: number) =>
    rivalry.metric === 'sessions' ? formatCount(value, 'session') : formatWeight(value, unit);

  function race() {
    const chase = own && chaseOf(standings, own, (standing) => standing.score);
    return chase
      ? formatChase(chase.kind, score(chase.gap), name(chase.rival.lifter))
      : 'No rivals in the race';
  }

  function result() {
    const winners = leadersOf(standings).sort((a, b) => Number(b === own) - Number(a === own));
    const names = formatPeople(winners.map(({ lifter }) => name(lifter)));
    return winners.length > 1 ? `${names} share the win` : `${names} won`;
  }

  return {
    own,
    lastDay,
    name,
    score,
    place: own && `${formatOrdinal(own.rank)} of ${standings.length}`,

    timing(now: number): string {
      if (state === 'cancelled') return 'Cancelled before it started';
      if (state === 'ended') return `Ended ${lastDay}`;
      const left = formatTimeLeft(dueAt(rivalry) - now);
      return state === 'pending' ? `Open to join · ${left}` : `Ends ${lastDay} · ${left}`;
    },

    /** Where things stand, in one line. */
    headline(): string {
      if (rivalry.myStatus === 'invited') return `${name(rivalry.creator)} challenged you`;
      if (state === 'pending') return `Waiting for ${formatPeople(rivalry.invited.map(name))}`;
      if (state === 'cancelled') return 'Nobody joined';
      return state === 'active' ? race() : result();
    },

    cardLine(card: RivalryCard, author: Lifter): string {
      const who = shortName(name(author));
      const whoIs = author.id === viewerId ? 'You are' : `${who} is`;
      const gap = score(Math.abs(card.marginAfter));
      return {
        tookLead: `${who} took the lead`,
        drewLevel: `${who} drew level at the top`,
        level: `${whoIs} level at the top`,
        ahead: `${whoIs} ${gap} ahead`,
        behind: `${whoIs} ${gap} behind`,
      }[leadChange(card)];
    },
  };
}
