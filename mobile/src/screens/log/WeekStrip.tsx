import { daysOfWeek } from '@rackmates/core/progress/calendarUnits';
import type { Day } from '@rackmates/core/time/day';
import type { WorkoutDigest } from '@rackmates/core/workouts/digest';
import { DayDisc } from '../../components/progress/DayDisc';
import { WeekdayLetters } from '../../components/progress/WeekdayLetters';
import { Column, Row } from '../../components/ui';
import { formatDay } from '../../format/dates';
import { usePlannedDays } from '../../hooks/splits/usePlannedDays';

const SPOKEN = { trained: 'trained', planned: 'planned', rest: 'no workout' };

export function WeekStrip({ today, recent }: { today: Day; recent: readonly WorkoutDigest[] }) {
  const planned = usePlannedDays();
  const stateOf = (day: Day) =>
    recent.some((workout) => workout.day === day) ? 'trained' : planned.has(day) ? 'planned' : 'rest';

  return (
    <Column gap="xs">
      <WeekdayLetters around={today} />
      <Row>
        {daysOfWeek(today).map((day) => {
          const state = stateOf(day);
          const name = `${formatDay(day, 'weekday')}${day === today ? ', today' : ''}: ${SPOKEN[state]}`;
          return (
            <Column key={day} accessible role="img" aria-label={name} grow centered>
              <DayDisc
                day={day}
                today={day === today}
                state={state}
                icon={state === 'trained' ? 'checkmark' : undefined}
              />
            </Column>
          );
        })}
      </Row>
    </Column>
  );
}
