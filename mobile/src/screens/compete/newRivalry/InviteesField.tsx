import type { NewRivalry } from '@rackmates/core/rivalries/contract';
import { MAX_INVITEES } from '@rackmates/core/rivalries/rivalry';
import { normalHandle, type Lifter } from '@rackmates/core/users/contract';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import {
  Avatar,
  Button,
  Column,
  EmptyState,
  FieldError,
  Icon,
  ListGroup,
  ListRow,
  SearchField,
  SectionTitle,
  Text,
} from '../../../components/ui';

const LONGEST_WITHOUT_SEARCH = 12;

export function InviteesField({ control, friends }: { control: Control<NewRivalry>; friends: Lifter[] }) {
  const navigation = useNavigation();
  const { field, fieldState } = useController({ control, name: 'inviteeIds' });
  const [search, setSearch] = useState('');
  const [friendsAtFirst] = useState(friends);
  const isPicked = ({ id }: Lifter) => field.value.includes(id);
  const toggle = (friend: Lifter) =>
    field.onChange(
      isPicked(friend) ? field.value.filter((id) => id !== friend.id) : [...field.value, friend.id],
    );

  // Someone who was picked and has since left the crew stays listed, so that they can be unpicked.
  const departed = friendsAtFirst.filter(
    (lifter) => isPicked(lifter) && !friends.some(({ id }) => id === lifter.id),
  );
  const choices = [...departed, ...friends];
  const matches = choices.filter(({ displayName, handle }) =>
    `${displayName.toLowerCase()} ${handle}`.includes(normalHandle(search)),
  );

  return (
    <Column gap="sm">
      <SectionTitle title="Rivals" detail={`${field.value.length} of ${MAX_INVITEES}`} />
      <FieldError message={fieldState.error?.message} />
      {choices.length > LONGEST_WITHOUT_SEARCH && (
        <SearchField label="Search friends" value={search} onChangeText={setSearch} />
      )}
      <ListGroup>
        {matches.map((friend) => (
          <ListRow
            key={friend.id}
            role="checkbox"
            aria-checked={isPicked(friend)}
            title={friend.displayName}
            subtitle={departed.includes(friend) ? 'No longer in your crew' : `@${friend.handle}`}
            leading={<Avatar person={friend} />}
            trailing={
              isPicked(friend) ? (
                <Icon name="checkmark-circle" size={26} color="streak" />
              ) : (
                <Icon name="ellipse-outline" size={26} color="muted" />
              )
            }
            onPress={() => toggle(friend)}
          />
        ))}
      </ListGroup>
      {choices.length === 0 ? (
        <EmptyState icon="people" title="A rivalry takes two" message="Add a friend, then challenge them.">
          <Button
            small
            icon="person-add"
            label="Add friends"
            onPress={() => navigation.navigate('AddFriends')}
          />
        </EmptyState>
      ) : (
        <Text variant="secondary" color="muted">
          {matches.length === 0
            ? 'No friend by that name.'
            : 'They join for free, and have 48 hours to get it started.'}
        </Text>
      )}
    </Column>
  );
}
