import { isDayLocked } from '@rackmates/core/premium/gates';
import type { Day } from '@rackmates/core/time/day';
import type { WorkoutDigest } from '@rackmates/core/workouts/digest';
import { View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';
import { formatDay } from '../../format/dates';
import { formatNames } from '../../format/words';
import { requiredContext } from '../../hooks/requiredContext';
import { palette, themedStyles, TOUCH_TARGET } from '../../theme';
import { Tap } from '../ui';
import { DayDisc } from './DayDisc';
import { WeekdayLetters } from './WeekdayLetters';

interface Month {
  firstDay: Day;
  today: Day;
  firstOpenDay: Day | null;
  workoutsByDay: ReadonlyMap<Day, WorkoutDigest[]>;
  onPick: (day: Day, workouts: WorkoutDigest[]) => unknown;
}

// The library redraws a day only when its own markings change, so our cells read the month from a context.
const [MonthContext, useMonth] = requiredContext<Month>('The month');

function ColumnHeads() {
  return <WeekdayLetters around={useMonth().today} />;
}

function DayCell({ date }: { date?: DateData }) {
  const { today, firstOpenDay, workoutsByDay, onPick } = useMonth();
  if (!date) return null;
  const day = date.dateString;
  const workouts = workoutsByDay.get(day);
  if (!workouts) {
    return (
      <View style={styles.cell}>
        <DayDisc day={day} today={day === today} state="rest" />
      </View>
    );
  }
  const locked = isDayLocked(day, firstOpenDay);
  const held = locked ? 'locked' : formatNames(workouts.map(({ name }) => name));
  return (
    <Tap
      label={`${formatDay(day, 'fullDate')}: ${held}`}
      style={styles.cell}
      onPress={() => onPick(day, workouts)}
    >
      <DayDisc
        day={day}
        today={day === today}
        state={locked ? 'locked' : 'trained'}
        icon={locked ? 'lock-closed' : undefined}
      />
    </Tap>
  );
}

const MONDAY = 1;
const THEME = { calendarBackground: palette.clear, weekVerticalMargin: 0 };

export function MonthGrid(month: Month) {
  return (
    <MonthContext value={month}>
      <Calendar
        key={month.firstDay}
        current={month.firstDay}
        firstDay={MONDAY}
        hideExtraDays
        customHeader={ColumnHeads}
        dayComponent={DayCell}
        theme={THEME}
      />
    </MonthContext>
  );
}

const styles = themedStyles(() => ({
  cell: { width: TOUCH_TARGET, height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
}));
