import { Header, QueryState, Screen, Scroll } from '../../../components/ui';
import { useFriends } from '../../../hooks/query/crew';
import { useRivalries } from '../../../hooks/query/rivalries';
import type { ScreenProps } from '../../../navigation/screenTable';
import { RivalryForm } from './RivalryForm';

export function NewRivalryScreen({ route }: ScreenProps<'NewRivalry'>) {
  const friends = useFriends();
  const earlier = useRivalries().data?.find(({ id }) => id === route.params?.rematchOf);
  const header = <Header title={earlier?.state === 'ended' ? 'Rematch' : 'New rivalry'} wayOut="close" />;

  if (friends.data) return <RivalryForm header={header} friends={friends.data} earlier={earlier} />;
  return (
    <Screen header={header}>
      <Scroll>
        <QueryState query={friends} />
      </Scroll>
    </Screen>
  );
}
