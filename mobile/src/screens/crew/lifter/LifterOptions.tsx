import type { Person } from '@rackmates/core/crew/contract';
import { useNavigation } from '@react-navigation/native';
import { IconButton, useMenu, type MenuItem } from '../../../components/ui';
import { useEndFriendship } from '../people/useEndFriendship';
import { useSafetyItems } from '../useSafetyItems';

export function LifterOptions({ person }: { person: Person }) {
  const navigation = useNavigation();
  const showMenu = useMenu();
  const end = useEndFriendship(person);
  const safetyItems = useSafetyItems({ kind: 'person', targetId: person.id }, person, () =>
    navigation.goBack(),
  );
  const remove: MenuItem = {
    label: 'Remove friend',
    icon: 'person-remove-outline',
    onPress: () => end('friend'),
  };
  return (
    <IconButton
      label={`Options for ${person.displayName}`}
      icon="ellipsis-horizontal"
      ground="veil"
      onPress={() =>
        showMenu({
          title: person.displayName,
          items: [person.relation === 'friend' && remove, ...safetyItems],
        })
      }
    />
  );
}
