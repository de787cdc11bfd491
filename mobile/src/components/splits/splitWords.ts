import type { ScheduleStatus } from '@rackmates/core/splits/schedule';
import { shiftDay } from '@rackmates/core/time/day';
import { formatDay } from '../../format/dates';

const A_MONDAY = '2024-01-01';

export const weekdayName = (
  weekday: number,
  style: 'weekday' | 'shortWeekday' | 'weekdayLetter' = 'weekday',
) => formatDay(shiftDay(A_MONDAY, weekday), style);

export function describeSchedule(status: ScheduleStatus): string {
  if (status.stage === 'unscheduled') return 'not scheduled yet';
  const lead = { running: 'scheduled to', lastWeek: 'schedule ends', over: 'schedule ended' }[status.stage];
  return `${lead} ${formatDay(status.lastDay, 'date')}`;
}
