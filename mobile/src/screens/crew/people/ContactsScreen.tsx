import { useNavigation } from '@react-navigation/native';
import { OfflineBanner } from '../../../components/sync/OfflineBanner';
import {
  Button,
  EmptyState,
  ErrorState,
  Glow,
  Header,
  Screen,
  Scroll,
  Skeleton,
} from '../../../components/ui';
import { useCrew } from '../../../hooks/query/crew';
import { useContactMatches } from '../../../hooks/query/lifters';
import { ContactsConsent } from './ContactsConsent';
import { PeopleSection } from './PeopleSection';
import { ShareHandleCard } from './ShareHandleCard';

export function ContactsScreen() {
  const navigation = useNavigation();
  const crew = useCrew();
  const matches = useContactMatches();
  const match = () => matches.mutate();
  const leave = () => navigation.goBack();

  if (matches.isIdle) {
    const footer = (
      <>
        <Button label="Agree and find friends" onPress={match} />
        <Button small look="link" label="Not now" onPress={leave} />
      </>
    );
    return (
      <Screen header={<Header />} backdrop={<Glow tone="action" />} footer={footer}>
        <Scroll>
          <OfflineBanner />
          <ContactsConsent />
        </Scroll>
      </Screen>
    );
  }

  return (
    <Screen header={<Header title="From your contacts" />}>
      <Scroll>
        {matches.isPending && <Skeleton count={4} height={64} />}
        {matches.isError && (
          <ErrorState title="Couldn’t check your contacts" error={matches.error} onRetry={match} />
        )}
        {matches.data === null && (
          <EmptyState
            icon="lock-closed"
            color="muted"
            title="Contacts are off"
            message="You can allow them for Rackmates in your phone’s settings. Search works without them."
          >
            <Button small icon="search" label="Search by handle" onPress={leave} />
          </EmptyState>
        )}
        {matches.data && <PeopleSection title="On Rackmates" people={matches.data} crew={crew.data} />}
        {matches.data?.length === 0 && (
          <EmptyState
            icon="people"
            title="Nobody you know is here yet"
            message="Be the one who gets them lifting."
          />
        )}
        {matches.isSuccess && <ShareHandleCard />}
      </Scroll>
    </Screen>
  );
}
