import type { Chase } from '@rackmates/core/board/ranks';
import { DAY, HOUR, MINUTE } from '@rackmates/core/time/spans';
import { formatCount } from '../../format/numbers';

const LONGEST_NAME_IN_A_SENTENCE = 16;

/** A long name would crowd the news out of its sentence, so its first word stands for it. */
export const shortName = (name: string): string =>
  name.length > LONGEST_NAME_IN_A_SENTENCE ? name.replace(/\s.*/, '') : name;

/** 3 days left, 5 h left, 12 min left. */
export function formatTimeLeft(ms: number): string {
  if (ms >= 2 * DAY) return `${formatCount(Math.floor(ms / DAY), 'day')} left`;
  if (ms >= HOUR) return `${Math.floor(ms / HOUR)} h left`;
  return ms > 0 ? `${Math.ceil(ms / MINUTE)} min left` : 'Time’s up';
}

/** 61 XP behind Ines. */
export function formatChase(kind: Chase<unknown>['kind'], gap: string, rivalName: string): string {
  const rival = shortName(rivalName);
  if (kind === 'level') return `Level with ${rival}`;
  return kind === 'behind' ? `${gap} behind ${rival}` : `${gap} ahead of ${rival}`;
}

/** Ines, Theo and Omar. */
export function formatPeople(fullNames: readonly string[], most = 3): string {
  const names = fullNames.map(shortName);
  const shown =
    names.length > most ? [...names.slice(0, most - 1), `${names.length - most + 1} others`] : names;
  return shown.length > 1 ? `${shown.slice(0, -1).join(', ')} and ${shown.at(-1)}` : shown.join('');
}
