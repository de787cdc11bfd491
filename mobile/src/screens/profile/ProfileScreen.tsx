import { countPrs } from '@rackmates/core/progress/climb';
import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import type { ScrollView } from 'react-native';
import { ReadOnlyTiles } from '../../components/progress/ReadOnlyTiles';
import { SplitsCard } from '../../components/splits/SplitsCard';
import { RestoreProgress } from '../../components/sync/RestoreProgress';
import { DeferredRender, Header, IconButton, Screen, Scroll } from '../../components/ui';
import { useRecordEntries } from '../../hooks/data/records';
import { useLifetimeTotals, useXp } from '../../hooks/data/totals';
import { CalendarCard } from './CalendarCard';
import { LevelCard } from './LevelCard';
import { TierLadder } from './TierLadder';

function LifetimeTotals() {
  const totals = useLifetimeTotals();
  const { data: entries } = useRecordEntries();
  return (
    <ReadOnlyTiles
      metrics={['workouts', 'volumeKg', 'prs', 'sets', 'reps', 'durationMs']}
      totals={entries ? { ...totals, prs: countPrs(entries) } : totals}
    />
  );
}

export function ProfileScreen() {
  const navigation = useNavigation();
  const xp = useXp();
  const page = useRef<ScrollView>(null);
  useScrollToTop(page);

  const actions = (
    <>
      <IconButton
        label="Edit profile"
        icon="create-outline"
        onPress={() => navigation.navigate('EditProfile')}
      />
      <IconButton label="Settings" icon="settings-outline" onPress={() => navigation.navigate('Settings')} />
    </>
  );
  return (
    <Screen header={<Header title="Profile" wayOut="none" actions={actions} />}>
      <Scroll ref={page}>
        <LevelCard xp={xp} />
        <RestoreProgress />
        <LifetimeTotals />
        <SplitsCard />
        <DeferredRender>
          <CalendarCard />
          <TierLadder xp={xp} />
        </DeferredRender>
      </Scroll>
    </Screen>
  );
}
