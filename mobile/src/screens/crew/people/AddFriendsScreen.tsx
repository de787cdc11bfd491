import { normalHandle } from '@rackmates/core/users/contract';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { OfflineBanner } from '../../../components/sync/OfflineBanner';
import {
  Header,
  IconDisc,
  ListGroup,
  ListRow,
  QueryState,
  Screen,
  Scroll,
  SearchField,
} from '../../../components/ui';
import { useCrew } from '../../../hooks/query/crew';
import { useDebounced } from '../../../hooks/useDebounced';
import { PeopleSection } from './PeopleSection';
import { SearchResults } from './SearchResults';
import { ShareHandleCard } from './ShareHandleCard';

export function AddFriendsScreen() {
  const navigation = useNavigation();
  const crew = useCrew();
  const [typed, setTyped] = useState('');
  const handle = useDebounced(normalHandle(typed));

  const header = (
    <Header title="Add friends">
      <SearchField label="Search by handle" value={typed} onChangeText={setTyped} />
    </Header>
  );
  return (
    <Screen hasFields header={header}>
      <Scroll>
        <OfflineBanner />
        {handle === '' ? (
          <>
            {crew.data && <PeopleSection title="Requests" people={crew.data.incoming} crew={crew.data} />}
            <ShareHandleCard />
            <ListGroup>
              <ListRow
                leading={<IconDisc icon="book" ground="actionTint" />}
                title="Find from contacts"
                subtitle="See who you know on Rackmates"
                onPress={() => navigation.navigate('Contacts')}
              />
            </ListGroup>
            {crew.data ? (
              <PeopleSection title="Sent" people={crew.data.outgoing} crew={crew.data} />
            ) : (
              <QueryState query={crew} count={2} height={64} />
            )}
          </>
        ) : (
          <SearchResults handle={handle} crew={crew.data} />
        )}
      </Scroll>
    </Screen>
  );
}
