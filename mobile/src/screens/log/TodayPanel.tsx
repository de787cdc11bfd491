import { isDayLocked } from '@rackmates/core/premium/gates';
import { dueNext } from '@rackmates/core/progress/dueNext';
import type { Day } from '@rackmates/core/time/day';
import type { WorkoutDigest } from '@rackmates/core/workouts/digest';
import { useNavigation } from '@react-navigation/native';
import { TodaySplitCard } from '../../components/splits/TodaySplitCard';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import { RestoreProgress } from '../../components/sync/RestoreProgress';
import { StorageNotice } from '../../components/sync/StorageNotice';
import { Button, Column } from '../../components/ui';
import { usePremium } from '../../hooks/premium/usePremium';
import { useTodaySplitDay } from '../../hooks/splits/usePlannedDays';
import { useIsLive } from '../../hooks/workout/useLiveStatus';
import { useStartWorkout } from '../../hooks/workout/useStartWorkout';
import { DueNextCard } from './DueNextCard';
import { WeekStrip } from './WeekStrip';

interface TodayPanelProps {
  today: Day;
  recent: readonly WorkoutDigest[];
}

function WaysToStart({ recent }: Pick<TodayPanelProps, 'recent'>) {
  const start = useStartWorkout();
  const { firstOpenDay } = usePremium();
  const isScheduled = Boolean(useTodaySplitDay());
  const due = !isScheduled && dueNext(recent.filter(({ day }) => !isDayLocked(day, firstOpenDay)));
  return (
    <>
      <Button icon="add" label="Start workout" onPress={() => start()} />
      <TodaySplitCard />
      {due && <DueNextCard workout={due} onStart={() => start({ repeatOf: due.id })} />}
    </>
  );
}

/** All that stands above the past workouts. */
export function TodayPanel({ today, recent }: TodayPanelProps) {
  const navigation = useNavigation();
  const isLive = useIsLive();
  return (
    <Column gap="md">
      <WeekStrip today={today} recent={recent} />
      {isLive ? (
        <Button icon="play" label="Resume workout" onPress={() => navigation.navigate('LiveWorkout')} />
      ) : (
        <WaysToStart recent={recent} />
      )}
      <StorageNotice />
      <OfflineBanner />
      <RestoreProgress />
    </Column>
  );
}
