import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import { Header, Screen, Segments } from '../../components/ui';
import { useCompeteBadge } from '../../hooks/compete/useCompeteBadge';
import { useCompetePolling } from '../../hooks/compete/useCompetePolling';
import type { TabParams } from '../../navigation/tabParams';
import { WeeklyBoard } from './board/WeeklyBoard';
import { NewRivalryButton } from './NewRivalryButton';
import { RivalryList } from './rivalries/RivalryList';

export function CompeteScreen({ route, navigation }: BottomTabScreenProps<TabParams, 'Compete'>) {
  const showsRivalries = route.params?.segment === 'rivalries';
  const badge = useCompeteBadge();
  useCompetePolling();
  const header = (
    <Header title="Compete" wayOut="none">
      <Segments
        label="Board or rivalries"
        options={[
          { value: 'board', label: 'Weekly board' },
          { value: 'rivalries', label: 'Rivalries', badge },
        ]}
        value={showsRivalries ? 'rivalries' : 'board'}
        onChange={(segment) => navigation.setParams({ segment })}
      />
      <OfflineBanner />
    </Header>
  );
  return (
    <Screen header={header} footer={showsRivalries && <NewRivalryButton label="New rivalry" icon="add" />}>
      {showsRivalries ? <RivalryList /> : <WeeklyBoard />}
    </Screen>
  );
}
