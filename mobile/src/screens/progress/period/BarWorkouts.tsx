import type { Bar } from '@rackmates/core/progress/bars';
import type { Day } from '@rackmates/core/time/day';
import { Button, Column, Divider, ListRow, Text } from '../../../components/ui';
import { formatNearDay } from '../../../format/dates';
import { formatCount } from '../../../format/numbers';
import { formatWeight } from '../../../format/weights';
import { useUnit } from '../../../hooks/data/account';
import { useOpenWorkout } from '../../../hooks/progress/useOpenWorkout';
import { space, themedStyles } from '../../../theme';

interface BarWorkoutsProps {
  bar: Bar;
  today: Day;
  /** Opens a bar that is longer than a day as a period of its own. */
  zoom?: { label: string; onPress: () => void };
}

const MOST_LISTED = 4;

export function BarWorkouts({ bar: { workouts }, today, zoom }: BarWorkoutsProps) {
  const unit = useUnit();
  const open = useOpenWorkout();
  const listed = zoom ? workouts.slice(0, MOST_LISTED) : workouts;
  const unlisted = workouts.length - listed.length;
  return (
    <Column style={styles.flush}>
      <Divider />
      {listed.map((workout) => (
        <ListRow
          key={workout.id}
          title={workout.name}
          subtitle={`${formatNearDay(workout.day, today)} · ${formatCount(workout.sets, 'set')} · ${formatWeight(workout.volumeKg, unit)}`}
          onPress={() => open(workout)}
        />
      ))}
      {(unlisted > 0 || listed.length === 0) && (
        <Text variant="secondary" color="muted" style={styles.note}>
          {unlisted > 0 ? `And ${formatCount(unlisted, 'earlier workout')}` : 'No workouts'}
        </Text>
      )}
      {zoom && listed.length > 0 && <Button small look="link" {...zoom} />}
    </Column>
  );
}

const styles = themedStyles(() => ({
  flush: { marginHorizontal: -space.lg, marginBottom: -space.md },
  note: { paddingHorizontal: space.lg, paddingVertical: space.md },
}));
