import { OfflineBanner } from '../../../components/sync/OfflineBanner';
import {
  Avatar,
  Button,
  EmptyState,
  Header,
  ListGroup,
  ListRow,
  QueryState,
  Screen,
  Scroll,
  Text,
} from '../../../components/ui';
import { useUnblock } from '../../../hooks/query/friendships';
import { useBlockedPeople } from '../../../hooks/query/lifters';

export function BlockedPeopleScreen() {
  const blocked = useBlockedPeople();
  const unblock = useUnblock();
  const people = blocked.data;
  return (
    <Screen header={<Header title="Blocked people" />}>
      <Scroll>
        <OfflineBanner />
        {!people && <QueryState query={blocked} height={64} />}
        {people?.length === 0 && (
          <EmptyState
            icon="shield-checkmark"
            color="gain"
            title="Nobody is blocked"
            message="You can block anyone from their card, a post or a comment."
          />
        )}
        {people && people.length > 0 && (
          <>
            <ListGroup>
              {people.map((person) => (
                <ListRow
                  key={person.id}
                  leading={<Avatar person={person} />}
                  title={person.displayName}
                  subtitle={`@${person.handle}`}
                  trailing={
                    <Button
                      small
                      look="secondary"
                      title="Unblock"
                      label={`Unblock ${person.displayName}`}
                      busy={unblock.isPending && unblock.variables === person.id}
                      onPress={() => unblock.mutate(person.id)}
                    />
                  }
                />
              ))}
            </ListGroup>
            <Text variant="secondary" color="muted">
              You and they can’t see each other, except in the standings of a rivalry you share. Unblocking
              doesn’t make you friends again.
            </Text>
          </>
        )}
      </Scroll>
    </Screen>
  );
}
