import { useNavigation } from '@react-navigation/native';
import { reasonFor } from '../../api/ApiError';
import { ListRow, SwitchRow, useToast } from '../../components/ui';
import { useMe } from '../../hooks/data/account';
import { useUpdateMe } from '../../hooks/query/me';
import { SettingsGroup } from './SettingsGroup';

export function PrivacySettings() {
  const navigation = useNavigation();
  const toast = useToast();
  const { findableByContacts } = useMe();
  const update = useUpdateMe();
  // The switch moves only once the server agrees: a lifter must not believe they are hidden while they are not.
  const setFindable = (on: boolean) =>
    update.mutate(
      { findableByContacts: on },
      { onError: (error) => toast({ kind: 'error', message: reasonFor(error) }) },
    );
  return (
    <SettingsGroup title="Privacy">
      <SwitchRow
        icon="search"
        title="Let contacts find me"
        subtitle="People who have your email address"
        on={findableByContacts}
        disabled={update.isPending}
        onChange={setFindable}
      />
      <ListRow icon="ban" title="Blocked people" onPress={() => navigation.navigate('BlockedPeople')} />
    </SettingsGroup>
  );
}
