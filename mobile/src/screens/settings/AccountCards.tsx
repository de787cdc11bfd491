import { useNavigation } from '@react-navigation/native';
import { describeSubscription } from '../../components/premium/describeSubscription';
import { PremiumLink } from '../../components/premium/PremiumLink';
import { Avatar, Card, Column, Icon, Row, Tap, Text } from '../../components/ui';
import { useMe } from '../../hooks/data/account';
import { usePremium } from '../../hooks/premium/usePremium';
import { useEntitlement } from '../../hooks/query/billing';

export function AccountCards() {
  const navigation = useNavigation();
  const me = useMe();
  const { isPremium } = usePremium();
  const subscription = useEntitlement().data?.subscription;
  const standing = describeSubscription({ isPremium, premiumUntil: me.premiumUntil, subscription });
  return (
    <>
      <Tap label="Edit profile" onPress={() => navigation.navigate('EditProfile')}>
        <Card>
          <Row gap="md">
            <Avatar person={me} size={52} />
            <Column grow>
              <Text variant="heading" numberOfLines={2}>
                {me.displayName}
              </Text>
              <Text variant="secondary" color="muted" numberOfLines={1}>
                {me.email}
              </Text>
            </Column>
            <Icon name="chevron-forward" size={18} color="muted" />
          </Row>
        </Card>
      </Tap>
      <PremiumLink
        icon="sparkles"
        title="Subscription"
        summary={isPremium ? `Premium · ${standing}` : 'Free · See what Premium adds'}
        onPress={() => navigation.navigate('Subscription')}
      />
    </>
  );
}
