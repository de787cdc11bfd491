import type { CalendarUnit } from '@rackmates/core/progress/calendarUnits';
import { lengthInDays, type Period } from '@rackmates/core/progress/period';
import type { Day, DayRange } from '@rackmates/core/time/day';
import { periodOfBar } from '@rackmates/core/progress/bars';
import { periodTitle } from '../../../components/progress/periodWords';
import { formatDay, formatNearDay } from '../../../format/dates';

export function axisLabel(from: Day, unit: CalendarUnit, period: Period): string {
  if (period.kind === 'week') return formatDay(from, 'shortWeekday');
  if (period.kind === 'month') return String(Number(from.slice(-2)));
  if (unit === 'month') return formatDay(from, lengthInDays(period) > 366 ? 'shortMonthYear' : 'shortMonth');
  return unit === 'year' ? from.slice(0, 4) : formatDay(from, 'date');
}

export const barTitle = (bar: DayRange, unit: CalendarUnit, today: Day): string =>
  unit === 'day' ? formatNearDay(bar.from, today) : periodTitle(periodOfBar(bar, unit), today);
