import type { Store } from '@rackmates/core/premium/plans';
import { useNavigation } from '@react-navigation/native';
import { Linking } from 'react-native';
import { reasonFor } from '../../api/ApiError';
import { describeSubscription } from '../../components/premium/describeSubscription';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import {
  Button,
  Card,
  Column,
  Header,
  IconDisc,
  ListGroup,
  ListRow,
  Notice,
  Row,
  Screen,
  Scroll,
  SectionTitle,
  Text,
} from '../../components/ui';
import { useMe } from '../../hooks/data/account';
import { usePremium } from '../../hooks/premium/usePremium';
import { useEntitlement } from '../../hooks/query/billing';
import { PLAN_WORDS } from './planWords';
import { PremiumPerks } from './PremiumPerks';
import { useCheckout } from './useCheckout';

const STORE_PAGES: Record<Store, { name: string; url: string }> = {
  apple: { name: 'the App Store', url: 'https://apps.apple.com/account/subscriptions' },
  google: { name: 'Google Play', url: 'https://play.google.com/store/account/subscriptions' },
};

export function SubscriptionScreen() {
  const navigation = useNavigation();
  const { isPremium } = usePremium();
  const { premiumUntil } = useMe();
  const query = useEntitlement();
  const subscription = query.data?.subscription;
  const { busy, outcome, restore } = useCheckout();
  const planName = subscription ? `Premium · ${PLAN_WORDS[subscription.plan].name}` : 'Premium';

  return (
    <Screen
      header={<Header title="Subscription" />}
      footer={!isPremium && <Button label="See plans" onPress={() => navigation.navigate('Paywall')} />}
    >
      <Scroll>
        <OfflineBanner />
        <Card tone={isPremium ? 'premium' : undefined}>
          <Row gap="md">
            <Column grow gap="xs">
              <Text variant="overline" color={isPremium ? 'onPremium' : 'muted'}>
                Your plan
              </Text>
              <Text variant="figure">{isPremium ? planName : 'Free'}</Text>
              <Text variant="secondary" color={isPremium ? 'onPremium' : 'muted'}>
                {describeSubscription({ isPremium, premiumUntil, subscription })}
              </Text>
            </Column>
            <IconDisc icon={isPremium ? 'sparkles' : 'barbell'} color="text" ground="veil" size={52} />
          </Row>
        </Card>
        {query.error && (
          <Notice
            kind="error"
            message={reasonFor(query.error)}
            action={{ label: 'Retry', onPress: () => query.refetch() }}
          />
        )}
        <ListGroup>
          {subscription && (
            <ListRow
              icon="card"
              title="Manage subscription"
              subtitle={`Change or cancel it in ${STORE_PAGES[subscription.store].name}`}
              role="link"
              onPress={() => Linking.openURL(STORE_PAGES[subscription.store].url)}
            />
          )}
          <ListRow
            icon="refresh"
            title="Restore purchases"
            subtitle={busy ? 'Asking the store…' : 'If you’ve paid and it doesn’t show here'}
            trailing={null}
            disabled={busy !== undefined}
            onPress={restore}
          />
        </ListGroup>
        {outcome && <Notice {...outcome} />}
        <SectionTitle title={isPremium ? 'What you have' : 'What Premium adds'} />
        <Card>
          <PremiumPerks />
        </Card>
        <Text variant="secondary" color="muted" centered>
          Nothing is deleted when Premium ends.
        </Text>
      </Scroll>
    </Screen>
  );
}
