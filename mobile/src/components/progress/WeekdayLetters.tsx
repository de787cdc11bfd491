import { daysOfWeek } from '@rackmates/core/progress/calendarUnits';
import type { Day } from '@rackmates/core/time/day';
import { formatDay } from '../../format/dates';
import { Row, Text } from '../ui';

/** The heads of seven columns, Monday first in every locale. */
export function WeekdayLetters({ around }: { around: Day }) {
  return (
    <Row aria-hidden>
      {daysOfWeek(around).map((day) => (
        <Text key={day} variant="caption" color="muted" centered grow>
          {formatDay(day, 'weekdayLetter')}
        </Text>
      ))}
    </Row>
  );
}
