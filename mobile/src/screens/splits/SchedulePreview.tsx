import { WEEKDAYS } from '@rackmates/core/splits/building';
import type { Session } from '@rackmates/core/splits/schedule';
import {
  dateOf,
  daysBetween,
  isWithin,
  mondayOf,
  shiftDay,
  type Day,
  type DayRange,
} from '@rackmates/core/time/day';
import { memo } from 'react';
import { View } from 'react-native';
import { weekdayName } from '../../components/splits/splitWords';
import { Column, Row, Text } from '../../components/ui';
import { formatDay, formatDayRange } from '../../format/dates';
import { formatCount } from '../../format/numbers';
import { radius, themedStyles } from '../../theme';

interface SchedulePreviewProps {
  range: DayRange;
  sessions: Session[];
  today: Day;
}

function weeksOf({ from, to }: DayRange): Day[][] {
  const monday = mondayOf(from);
  const length = Math.floor(daysBetween(monday, to) / 7) + 1;
  return Array.from({ length }, (_, week) => WEEKDAYS.map((weekday) => shiftDay(monday, week * 7 + weekday)));
}

/** A week is labelled with the month that starts in it, and the first week always is. */
function monthLabel(week: Day[], range: DayRange) {
  const shown = week.filter((day) => isWithin(day, range));
  const day =
    shown.find((candidate) => candidate.endsWith('-01')) ??
    shown.find((candidate) => candidate === range.from);
  return day && formatDay(day, 'shortMonth');
}

interface DayCellProps {
  day: Day;
  today: Day;
  hasSession: boolean;
}

const DayCell = memo(function DayCell({ day, today, hasSession }: DayCellProps) {
  const fill = day < today ? styles.past : styles.ahead;
  return (
    <Column grow centered>
      <View style={[styles.day, hasSession && fill, day === today && styles.today]}>
        <Text variant="caption" color={hasSession ? 'text' : 'muted'} tabular maxFontSizeMultiplier={1.2}>
          {dateOf(day).getDate()}
        </Text>
      </View>
    </Column>
  );
});

/** The whole schedule at a glance, a row to a week. */
export function SchedulePreview({ range, sessions, today }: SchedulePreviewProps) {
  const training = new Set(sessions.map((session) => session.day));
  const summary = `${formatCount(sessions.length, 'session')}, ${formatDayRange(range)}`;
  return (
    <Column accessible role="img" aria-label={summary} style={styles.grid}>
      <Row>
        <View style={styles.month} />
        {WEEKDAYS.map((weekday) => (
          <Text key={weekday} variant="caption" color="muted" centered grow>
            {weekdayName(weekday, 'weekdayLetter')}
          </Text>
        ))}
      </Row>
      {weeksOf(range).map((week) => (
        <Row key={week[0]}>
          <Text variant="caption" color="premiumBright" maxFontSizeMultiplier={1} style={styles.month}>
            {monthLabel(week, range)}
          </Text>
          {week.map((day) =>
            isWithin(day, range) ? (
              <DayCell key={day} day={day} today={today} hasSession={training.has(day)} />
            ) : (
              <Column key={day} grow />
            ),
          )}
        </Row>
      ))}
    </Column>
  );
}

const styles = themedStyles((palette) => ({
  grid: { gap: 5 },
  month: { width: 36 },
  day: { width: 28, height: 28, alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  ahead: { backgroundColor: palette.premium },
  past: { backgroundColor: palette.premiumTint },
  today: { borderWidth: 2, borderColor: palette.text },
}));
