import type { Relation } from '@rackmates/core/crew/friendship';
import type { Lifter } from '@rackmates/core/users/contract';
import { Button, IconButton, Pill, Row } from '../../../components/ui';
import { useBefriend } from '../../../hooks/query/friendships';
import { useEndFriendship } from './useEndFriendship';

/** The next step with a person: add them, answer their request, or take yours back. */
export function FriendAction({ person, relation }: { person: Lifter; relation: Relation }) {
  const befriend = useBefriend();
  const end = useEndFriendship(person);
  const name = person.displayName;
  const add = { small: true, busy: befriend.isPending, onPress: () => befriend.mutate(person.id) };

  switch (relation) {
    case 'none':
      return <Button {...add} icon="person-add" title="Add" label={`Add ${name}`} />;
    case 'incoming':
      return (
        <Row>
          <Button {...add} title="Accept" label={`Accept ${name}`} />
          <IconButton
            label={`Decline ${name}`}
            icon="close"
            color="muted"
            ground="clear"
            onPress={() => end(relation)}
          />
        </Row>
      );
    case 'outgoing':
      return (
        <Button
          small
          look="secondary"
          title="Requested"
          label={`Requested ${name}, withdraw`}
          onPress={() => end(relation)}
        />
      );
    case 'friend':
      return <Pill icon="checkmark" text="Friends" ground="doneTint" color="gain" />;
    case 'self':
      return <Pill text="You" />;
  }
}
