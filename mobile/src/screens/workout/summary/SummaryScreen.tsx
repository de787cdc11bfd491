import { digestWorkout } from '@rackmates/core/workouts/digest';
import type { Workout } from '@rackmates/core/workouts/workout';
import { workoutXp } from '@rackmates/core/xp/earning';
import { levelProgress } from '@rackmates/core/xp/levels';
import { useNavigation } from '@react-navigation/native';
import { ScrollView } from 'react-native';
import { WorkoutImpact } from '../../../components/compete/WorkoutImpact';
import { WorkoutCheers } from '../../../components/crew/WorkoutCheers';
import { StorageNotice } from '../../../components/sync/StorageNotice';
import { Button, Column, Notice, pageContent, Screen } from '../../../components/ui';
import { useIsOffline } from '../../../hooks/data/sync';
import { useXp } from '../../../hooks/data/totals';
import { useWorkout } from '../../../hooks/data/workouts';
import type { ScreenProps } from '../../../navigation/screenTable';
import { useAppSelector } from '../../../store/hooks';
import { space, themedStyles } from '../../../theme';
import { WorkoutUnavailable } from '../WorkoutUnavailable';
import { LevelUp } from './LevelUp';
import { RecordsCard } from './RecordsCard';
import { SummaryHero } from './SummaryHero';
import { XpCard } from './XpCard';

function Summary({ workout }: { workout: Workout }) {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const digest = digestWorkout(workout);
  // For a moment after Finish the workout is not yet in history, nor its XP in the total.
  const isCounted = useAppSelector((state) => !(workout.id in state.history.open));
  const xp = useXp() + (isCounted ? 0 : digest.xp);
  const [before, after] = [levelProgress(Math.max(0, xp - digest.xp)), levelProgress(xp)];
  const footer = (
    <>
      <Button
        look="secondary"
        icon="camera"
        label="Post selfie"
        onPress={() => navigation.navigate('PostSelfie', { workoutId: workout.id })}
      />
      <Button label="Done" onPress={() => navigation.navigate('Tabs', { screen: 'Log' }, { pop: true })} />
    </>
  );
  return (
    <Screen footer={footer}>
      <ScrollView tabIndex={0} bounces={false}>
        <SummaryHero digest={digest} />
        <Column gap="md" style={styles.cards}>
          <StorageNotice />
          {isOffline && (
            <Notice icon="cloud-offline" message="You’re offline. It will sync when you’re back." />
          )}
          {after.level > before.level && <LevelUp before={before} after={after} />}
          {digest.prs > 0 && (
            <RecordsCard setIds={workout.sets.filter((set) => set.isPr).map((set) => set.id)} />
          )}
          <XpCard earned={workoutXp(digest)} before={before} after={after} />
          <WorkoutImpact workoutId={workout.id} />
          <WorkoutCheers workoutId={workout.id} />
        </Column>
      </ScrollView>
    </Screen>
  );
}

export function SummaryScreen({ route }: ScreenProps<'Summary'>) {
  const stored = useWorkout(route.params.workoutId);
  return stored.data ? <Summary workout={stored.data} /> : <WorkoutUnavailable stored={stored} />;
}

const styles = themedStyles(() => ({
  cards: { ...pageContent, paddingTop: space.lg },
}));
