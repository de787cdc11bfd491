import { EmptyState, Header, QueryState, Screen, Scroll } from '../../../components/ui';
import { useCompetePolling } from '../../../hooks/compete/useCompetePolling';
import { useRivalries } from '../../../hooks/query/rivalries';
import type { ScreenProps } from '../../../navigation/screenTable';
import { Chat } from './Chat';
import { ChatComposer } from './ChatComposer';
import { Invitation } from './Invitation';
import { RivalryHeader } from './RivalryHeader';

export function RivalryScreen({ route }: ScreenProps<'Rivalry'>) {
  useCompetePolling();
  const query = useRivalries();
  const rivalry = query.data?.find(({ id }) => id === route.params.rivalryId);

  if (!rivalry) {
    const isGone = query.isSuccess && query.fetchStatus === 'idle';
    return (
      <Screen header={<Header title="Rivalry" />}>
        <Scroll>
          {isGone ? (
            <EmptyState
              icon="flag"
              color="muted"
              title="You’re not in this rivalry"
              message="It was called off, or you left it."
            />
          ) : (
            <QueryState query={query} />
          )}
        </Scroll>
      </Screen>
    );
  }
  if (rivalry.myStatus === 'invited') return <Invitation rivalry={rivalry} />;
  return (
    <Screen
      hasFields
      header={<RivalryHeader rivalry={rivalry} />}
      footer={rivalry.state !== 'cancelled' && <ChatComposer rivalryId={rivalry.id} />}
    >
      <Chat rivalry={rivalry} />
    </Screen>
  );
}
