import { weeklyStreak } from '@rackmates/core/progress/streak';
import type { Day } from '@rackmates/core/time/day';
import type { WorkoutDigest } from '@rackmates/core/workouts/digest';
import { useMemo } from 'react';
import { TrainingCalendar } from '../../components/progress/TrainingCalendar';
import { Card, Pill, Row, Text, useMenu } from '../../components/ui';
import { formatDay, formatTime } from '../../format/dates';
import { useDigests } from '../../hooks/data/digests';
import { useAllTime } from '../../hooks/progress/useAllTime';
import { useOpenWorkout } from '../../hooks/progress/useOpenWorkout';
import { useToday } from '../../hooks/useNow';

function Streak() {
  const today = useToday();
  const { data: digests } = useDigests(useAllTime());
  const weeks = useMemo(() => digests && weeklyStreak(digests, today), [digests, today]);
  if (weeks === undefined) return null;
  return weeks > 0 ? (
    <Pill icon="flame" color="streak" text={`${weeks}-week streak`} />
  ) : (
    <Pill icon="flame-outline" color="soft" text="No streak yet" />
  );
}

export function CalendarCard() {
  const open = useOpenWorkout();
  const showMenu = useMenu();

  function openDay(day: Day, workouts: WorkoutDigest[]) {
    const items = workouts.map((workout) => ({
      label: workout.name,
      detail: formatTime(workout.startedAt),
      onPress: () => open(workout),
    }));
    return items.length === 1 ? items[0]?.onPress() : showMenu({ title: formatDay(day), items });
  }

  return (
    <Card gap="xs">
      <Row spread wrap>
        <Text role="heading" variant="heading">
          Training days
        </Text>
        <Streak />
      </Row>
      <TrainingCalendar onPick={openDay} />
    </Card>
  );
}
