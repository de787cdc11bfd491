import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import { Linking } from 'react-native';
import { describeSync } from '../../components/sync/describeSync';
import { Header, ListRow, Screen, Scroll } from '../../components/ui';
import { useSyncStatus } from '../../hooks/data/sync';
import { useSignOut } from '../../hooks/session/useSignOut';
import { useServices } from '../../hooks/useServices';
import { AccountCards } from './AccountCards';
import { AlertSettings } from './AlertSettings';
import { PrivacySettings } from './PrivacySettings';
import { SettingsGroup } from './SettingsGroup';
import { TrainingSettings } from './TrainingSettings';

function DataSettings() {
  const navigation = useNavigation();
  const sync = describeSync(useSyncStatus());
  return (
    <SettingsGroup title="Your data">
      <ListRow
        icon={sync.icon}
        title="Sync"
        subtitle={sync.title}
        onPress={() => navigation.navigate('SyncStatus')}
      />
      <ListRow
        icon="download"
        title="Import"
        subtitle="Bring your history from another app"
        onPress={() => navigation.navigate('Import')}
      />
      <ListRow
        icon="share"
        title="Export"
        subtitle="Everything you’ve logged, free"
        onPress={() => navigation.navigate('Export')}
      />
    </SettingsGroup>
  );
}

function About() {
  const { apiUrl } = useServices();
  return (
    <SettingsGroup title="About">
      <ListRow
        role="link"
        icon="document-text"
        title="Terms and contact"
        onPress={() => Linking.openURL(`${apiUrl}/terms`)}
      />
      <ListRow
        role="link"
        icon="shield-checkmark"
        title="Privacy Policy"
        onPress={() => Linking.openURL(`${apiUrl}/privacy`)}
      />
      <ListRow icon="information-circle" title="Version" value={Constants.expoConfig?.version} />
    </SettingsGroup>
  );
}

function WaysOut() {
  const navigation = useNavigation();
  const signOut = useSignOut();
  return (
    <SettingsGroup title="Account">
      <ListRow icon="log-out" title="Sign out" trailing={null} onPress={signOut} />
      <ListRow
        icon="trash"
        color="danger"
        title="Delete account"
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </SettingsGroup>
  );
}

export function SettingsScreen() {
  return (
    <Screen header={<Header title="Settings" />}>
      <Scroll>
        <AccountCards />
        <TrainingSettings />
        <AlertSettings />
        <PrivacySettings />
        <DataSettings />
        <About />
        <WaysOut />
      </Scroll>
    </Screen>
  );
}
