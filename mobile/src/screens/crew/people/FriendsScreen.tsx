import { normalHandle } from '@rackmates/core/users/contract';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { FlatList } from 'react-native';
import { OfflineBanner } from '../../../components/sync/OfflineBanner';
import { TierBadge } from '../../../components/tiers/TierBadge';
import {
  Button,
  Card,
  EmptyState,
  Header,
  IconButton,
  pageContent,
  QueryState,
  Screen,
  SearchField,
} from '../../../components/ui';
import { formatCount } from '../../../format/numbers';
import { useCrew } from '../../../hooks/query/crew';
import { space, themedStyles } from '../../../theme';
import { useKnownTraining } from '../useKnownTraining';
import { PersonRow } from './PersonRow';

const WORTH_SEARCHING = 8;

export function FriendsScreen() {
  const navigation = useNavigation();
  const crew = useCrew();
  const [typed, setTyped] = useState('');
  const { training } = useKnownTraining();
  const friends = crew.data?.friends ?? [];
  const sought = normalHandle(typed);
  const shown = friends.filter(({ handle, displayName }) =>
    `${handle} ${displayName}`.toLowerCase().includes(sought),
  );
  const addFriends = () => navigation.navigate('AddFriends');

  const header = (
    <Header
      title="Your crew"
      subtitle={friends.length > 0 ? formatCount(friends.length, 'friend') : undefined}
      actions={<IconButton label="Add friends" icon="person-add-outline" onPress={addFriends} />}
    >
      <OfflineBanner />
      {(friends.length >= WORTH_SEARCHING || typed !== '') && (
        <SearchField label="Search your crew" value={typed} onChangeText={setTyped} />
      )}
    </Header>
  );
  const nobody = (
    <EmptyState
      icon="people"
      title={friends.length > 0 ? 'No friend by that name' : 'No friends yet'}
      message="Search by handle, or look through your contacts."
    >
      <Button small icon="person-add" label="Find friends" onPress={addFriends} />
    </EmptyState>
  );

  return (
    <Screen hasFields header={header}>
      <FlatList
        tabIndex={0}
        data={shown}
        keyExtractor={({ id }) => id}
        renderItem={({ item: friend }) => (
          <Card flush style={styles.friend}>
            <PersonRow person={friend} isTraining={training?.some(({ userId }) => userId === friend.id)}>
              <TierBadge tier={friend.tier} level={friend.level} size={38} />
            </PersonRow>
          </Card>
        )}
        ListEmptyComponent={crew.data ? nobody : <QueryState query={crew} count={5} height={64} />}
        contentContainerStyle={pageContent}
        keyboardShouldPersistTaps="handled"
      />
    </Screen>
  );
}

const styles = themedStyles(() => ({
  friend: { marginBottom: space.sm },
}));
