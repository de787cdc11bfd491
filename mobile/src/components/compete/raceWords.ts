import type { Chase } from '@rackmates/core/board/ranks';
import { DAY, HOUR, MINUTE } from '@rackmates/core/time/spans';
import { formatCount } from '../../format/numbers';

/** 3 days left, 5 h left, 12 min left. */
export function formatTimeLeft(ms: number): string {
  if (ms >= 2 * DAY) return `${formatCount(Math.floor(ms / DAY), 'day')} left`;
  if (ms >= HOUR) return `${Math.floor(ms / HOUR)} h left`;
  return ms > 0 ? `${Math.ceil(ms / MINUTE)} min left` : 'Time’s up';
}

/** 61 XP behind Ines. */
export function formatChase(kind: Chase<unknown>['kind'], gap: string, rival: string): string {
  if (kind === 'level') return `Level with ${rival}`;
  return kind === 'behind' ? `${gap} behind ${rival}` : `${gap} ahead of ${rival}`;
}

/** Ines, Theo and Omar. */
export function formatPeople(names: readonly string[], most = 3): string {
  const shown =
    names.length > most ? [...names.slice(0, most - 1), `${names.length - most + 1} others`] : names;
  return shown.length > 1 ? `${shown.slice(0, -1).join(', ')} and ${shown.at(-1)}` : shown.join('');
}
