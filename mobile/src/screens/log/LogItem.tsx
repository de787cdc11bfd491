import { FREE_HISTORY_DAYS } from '@rackmates/core/premium/gates';
import { calendarPeriod } from '@rackmates/core/progress/period';
import type { Day } from '@rackmates/core/time/day';
import type { Unit } from '@rackmates/core/weights/units';
import type { WorkoutDigest } from '@rackmates/core/workouts/digest';
import { memo } from 'react';
import { LockedHistory } from '../../components/progress/LockedHistory';
import { periodTitle } from '../../components/progress/periodWords';
import { Card, IconButton, ListRow, SectionTitle, Tap } from '../../components/ui';
import { WorkoutCard } from '../../components/workoutCard/WorkoutCard';
import { formatNearDay, formatTime } from '../../format/dates';
import { formatCount } from '../../format/numbers';
import { formatWeight } from '../../format/weights';
import { space, themedStyles, TOUCH_TARGET } from '../../theme';
import { ExerciseNames } from './ExerciseNames';
import type { LogRow } from './logRows';

interface LogItemProps {
  row: LogRow;
  today: Day;
  unit: Unit;
  onOpen: (workout: WorkoutDigest) => unknown;
  onStart: (from: { repeatOf: string }) => unknown;
}

export const LogItem = memo(function LogItem({ row, today, unit, onOpen, onStart }: LogItemProps) {
  if (row.type === 'gate') {
    return (
      <LockedHistory
        title={`Older than ${FREE_HISTORY_DAYS} days`}
        message="Nothing is lost. Premium opens every workout you have logged."
      />
    );
  }
  if (row.type === 'week') {
    const { monday, locked, totals } = row;
    const volume = totals && (locked ? 'totals locked' : formatWeight(totals.volumeKg, unit));
    const detail = totals ? `${formatCount(totals.workouts, 'workout')} · ${volume}` : undefined;
    return <SectionTitle title={periodTitle(calendarPeriod('week', monday), today)} detail={detail} />;
  }

  const { workout } = row;
  const day = formatNearDay(workout.day, today);
  const open = () => onOpen(workout);
  if (row.type === 'locked') {
    return (
      <Card flush>
        <ListRow
          icon="lock-closed"
          title={workout.name}
          subtitle={day}
          label={`${workout.name}, ${day}, locked`}
          onPress={open}
        />
      </Card>
    );
  }
  return (
    <>
      <Tap
        label={`${workout.name}, ${day}`}
        accessibilityHint={`${formatCount(workout.sets, 'set')}, ${formatWeight(workout.volumeKg, unit)}, ${formatCount(workout.prs, 'PR')}`}
        onPress={open}
      >
        <WorkoutCard workout={workout} unit={unit} subtitle={`${day} · ${formatTime(workout.startedAt)}`}>
          <ExerciseNames workout={workout} color="onLogged" style={styles.besideRepeat} />
        </WorkoutCard>
      </Tap>
      <IconButton
        label={`Repeat ${workout.name}`}
        icon="repeat"
        color="onLogged"
        ground="clear"
        style={styles.repeat}
        onPress={() => onStart({ repeatOf: workout.id })}
      />
    </>
  );
});

const styles = themedStyles(() => ({
  besideRepeat: { marginRight: TOUCH_TARGET - space.md },
  repeat: { position: 'absolute', right: space.xs, bottom: space.xs },
}));
