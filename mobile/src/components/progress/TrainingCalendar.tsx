import { firstDayOf, rangeAround } from '@rackmates/core/progress/calendarUnits';
import { groupWorkouts } from '@rackmates/core/progress/groups';
import { lengthInDays } from '@rackmates/core/progress/period';
import { dateOf, dayOf, type Day } from '@rackmates/core/time/day';
import type { WorkoutDigest } from '@rackmates/core/workouts/digest';
import { addMonths } from 'date-fns/addMonths';
import { clamp } from 'date-fns/clamp';
import { useState } from 'react';
import { View } from 'react-native';
import { formatDay } from '../../format/dates';
import { useDigests } from '../../hooks/data/digests';
import { usePremium } from '../../hooks/premium/usePremium';
import { useAllTime } from '../../hooks/progress/useAllTime';
import { useToday } from '../../hooks/useNow';
import { space, themedStyles } from '../../theme';
import { IconButton, Notice, Row, Text, type IconName } from '../ui';
import { MonthGrid } from './MonthGrid';

interface TrainingCalendarProps {
  onPick: (day: Day, workouts: WorkoutDigest[]) => unknown;
}

/** A month with its trained days marked. It steps from the first workout's month to this one. */
export function TrainingCalendar({ onPick }: TrainingCalendarProps) {
  const today = useToday();
  const history = useAllTime();
  const { firstOpenDay } = usePremium();
  const [month, setMonth] = useState(firstDayOf('month', today));
  const { data: digests = [], error, retry } = useDigests(rangeAround('month', month));
  const spansYears = lengthInDays(history) > 366;

  function stepper(months: number, icon: IconName, label: string) {
    const limits = { start: dateOf(history.from), end: dateOf(history.to) };
    const target = firstDayOf('month', dayOf(clamp(addMonths(dateOf(month), months), limits)));
    return (
      <IconButton
        label={label}
        icon={icon}
        ground="clear"
        disabled={target === month}
        onPress={() => setMonth(target)}
      />
    );
  }

  return (
    <View style={styles.wide}>
      <Row style={styles.steppers}>
        {spansYears && stepper(-12, 'play-skip-back-outline', 'Previous year')}
        {stepper(-1, 'chevron-back', 'Previous month')}
        <Text role="heading" aria-live="polite" variant="heading" centered grow>
          {formatDay(month, spansYears ? 'shortMonthYear' : 'monthYear')}
        </Text>
        {stepper(1, 'chevron-forward', 'Next month')}
        {spansYears && stepper(12, 'play-skip-forward-outline', 'Next year')}
      </Row>
      <MonthGrid
        firstDay={month}
        today={today}
        firstOpenDay={firstOpenDay}
        workoutsByDay={groupWorkouts('day', digests)}
        onPick={onPick}
      />
      {error !== null && <Notice kind="error" message={error} action={{ label: 'Retry', onPress: retry }} />}
    </View>
  );
}

const styles = themedStyles(() => ({
  // Seven thumb-sized days need some of the surrounding padding on a small phone.
  wide: { marginHorizontal: -space.md },
  steppers: { marginBottom: space.xs, paddingHorizontal: space.xs },
}));
