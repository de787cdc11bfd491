import { SCHEDULE_WEEKS, type Split, type SplitDay } from './split';
import type { DayTemplate } from './starters';

const SIX_IN_THE_EVENING = 18 * 60;

export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

/** The weekdays that spread one to six sessions best. */
const SPREADS = [[0], [0, 3], [0, 2, 4], [0, 1, 3, 4], [0, 1, 2, 4, 5], [0, 1, 2, 3, 4, 5]];
const spreadOf = (count: number) => SPREADS[count - 1] ?? WEEKDAYS;

export const inWeekOrder = (days: readonly SplitDay[]): SplitDay[] =>
  [...days].sort((one, other) => one.weekday - other.weekday);

interface NewDays {
  rotation: readonly DayTemplate[];
  newId: () => string;
}

/** Adds or drops days at the end. Weekdays are spread again, unless the lifter has picked their own. */
export function resizeWeek(
  days: readonly SplitDay[],
  count: number,
  { rotation, newId }: NewDays,
): SplitDay[] {
  const isHandPicked = days.some((day, index) => day.weekday !== spreadOf(days.length)[index]);
  const picked = isHandPicked ? days.map((day) => day.weekday) : [];
  const weekdays = [...new Set([...picked, ...spreadOf(count)])].slice(0, count);
  return weekdays.map((weekday, index) => {
    const template = rotation[index % rotation.length] ?? { name: `Day ${index + 1}`, exerciseIds: [] };
    return { ...(days[index] ?? { id: newId(), ...template }), weekday };
  });
}

/** Moving a day onto a taken weekday swaps the two, so that no weekday ever has two sessions. */
export function moveToWeekday(days: readonly SplitDay[], moved: SplitDay, weekday: number): SplitDay[] {
  return days.map((day) => {
    if (day.id === moved.id) return { ...day, weekday };
    return day.weekday === weekday ? { ...day, weekday: moved.weekday } : day;
  });
}

export const newSplit = (id: string, { name, days }: Pick<Split, 'name' | 'days'>): Split => ({
  id,
  name,
  days,
  weeks: SCHEDULE_WEEKS,
  startDate: null,
  timeOfDay: SIX_IN_THE_EVENING,
  calendarDeviceId: null,
  deletedAt: null,
});
