import { FREE_HISTORY_DAYS, isDayLocked } from '@rackmates/core/premium/gates';
import { useState } from 'react';
import { LockedHistory } from '../../../components/progress/LockedHistory';
import { Header, Screen, Scroll } from '../../../components/ui';
import { formatDay } from '../../../format/dates';
import { useWorkout } from '../../../hooks/data/workouts';
import { usePremium } from '../../../hooks/premium/usePremium';
import type { ScreenProps } from '../../../navigation/screenTable';
import { WorkoutUnavailable } from '../WorkoutUnavailable';
import { WorkoutEdit } from './WorkoutEdit';
import { WorkoutView } from './WorkoutView';

export function WorkoutDetailScreen({ route }: ScreenProps<'WorkoutDetail'>) {
  const stored = useWorkout(route.params.workoutId);
  const { firstOpenDay } = usePremium();
  const [isEditing, setIsEditing] = useState(false);
  const workout = stored.data;
  if (!workout) return <WorkoutUnavailable stored={stored} />;
  if (isEditing) return <WorkoutEdit workout={workout} onDone={() => setIsEditing(false)} />;
  if (!isDayLocked(workout.day, firstOpenDay))
    return <WorkoutView workout={workout} onEdit={() => setIsEditing(true)} />;
  return (
    <Screen header={<Header title={workout.name} subtitle={formatDay(workout.day, 'fullDate')} />}>
      <Scroll>
        <LockedHistory
          title={`Older than ${FREE_HISTORY_DAYS} days`}
          message="Every set is kept. Premium opens your whole history."
        />
      </Scroll>
    </Screen>
  );
}
