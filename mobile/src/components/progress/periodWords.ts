import type { Period } from '@rackmates/core/progress/period';
import { isWithin, shiftDay, type Day, type DayRange } from '@rackmates/core/time/day';
import { formatDay } from '../../format/dates';

const yearOf = (day: Day) => day.slice(0, 4);

/** 4 Jan – 10 Jan, with a year wherever it could be in doubt. */
function rangeTitle({ from, to }: DayRange, today: Day): string {
  const oneYear = yearOf(from) === yearOf(to);
  const end = formatDay(to, yearOf(to) === yearOf(today) ? 'date' : 'fullDate');
  return from === to ? end : `${formatDay(from, oneYear ? 'date' : 'fullDate')} – ${end}`;
}

export function periodTitle(period: Period, today: Day): string {
  switch (period.kind) {
    case 'week':
      if (isWithin(today, period)) return 'This week';
      return isWithin(shiftDay(today, -7), period) ? 'Last week' : rangeTitle(period, today);
    case 'month':
      return formatDay(period.from, 'monthYear');
    case 'year':
      return yearOf(period.from);
    case 'all':
      return 'All time';
    case 'custom':
      return rangeTitle(period, today);
  }
}
