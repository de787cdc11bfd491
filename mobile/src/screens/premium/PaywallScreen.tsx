import { GATES, type Gate } from '@rackmates/core/premium/gates';
import type { Plan } from '@rackmates/core/premium/plans';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { PageLink } from '../../components/account/PageLink';
import {
  Button,
  Column,
  Glow,
  Header,
  Notice,
  Screen,
  Scroll,
  Tap,
  Text,
  useToast,
} from '../../components/ui';
import { paywallRequest } from '../../hooks/premium/paywallRequest';
import { usePremium } from '../../hooks/premium/usePremium';
import { useEntitlement, useProducts } from '../../hooks/query/billing';
import type { ScreenProps } from '../../navigation/screenTable';
import { space, themedStyles, TOUCH_TARGET } from '../../theme';
import { NoPlans } from './NoPlans';
import { PlanCards } from './PlanCards';
import { PLAN_WORDS } from './planWords';
import { PremiumPerks } from './PremiumPerks';
import { useCheckout } from './useCheckout';

const HEADLINES: Record<Gate, string> = {
  rivalry: 'Start a rivalry\nwith your crew',
  splits: 'Put your split\nin your calendar',
  history: 'See your\nwhole history',
  customExercises: 'Create every\nexercise you need',
};

/** Leaves the Paywall the moment premium arrives, whether by purchase, restore or a late approval. */
function useCarryOn() {
  const navigation = useNavigation();
  const toast = useToast();
  const answer = paywallRequest.useAnswer();
  const { isPremium } = usePremium();
  const carryOn = useEffectEvent(() => {
    answer(true);
    toast({ message: 'Premium is on' });
    navigation.goBack();
  });
  useEffect(() => {
    if (isPremium) carryOn();
  }, [isPremium]);
}

export function PaywallScreen({ route }: ScreenProps<'Paywall'>) {
  useCarryOn();
  // Someone who has just renewed, or paid on another device, must not be sold a second subscription.
  useEntitlement();
  const gate = GATES.find((known) => known === route.params?.gate);
  const query = useProducts();
  const products = query.data ?? [];
  const [plan, setPlan] = useState<Plan>();
  const chosen = products.find((product) => product.plan === plan) ?? products[0];
  const { busy, outcome, buy, restore } = useCheckout();

  const restoreButton = (
    <Tap label="Restore" disabled={busy !== undefined} style={styles.restore} onPress={restore}>
      <Text variant="strong">{busy === 'restoring' ? 'Restoring…' : 'Restore'}</Text>
    </Tap>
  );
  const footer = (
    <>
      {outcome && <Notice {...outcome} />}
      {chosen ? (
        <PlanCards products={products} chosen={chosen.plan} onChoose={setPlan} />
      ) : (
        <NoPlans query={query} />
      )}
      <Button
        label={chosen ? `Subscribe for ${chosen.price} ${PLAN_WORDS[chosen.plan].period}` : 'Subscribe'}
        disabled={!chosen || busy === 'restoring'}
        busy={busy === 'buying'}
        onPress={() => chosen && buy(chosen.id)}
      />
      <Text variant="secondary" color="muted" centered>
        Renews until you cancel in your store account.{'\n'}Logging stays free.{' '}
        <PageLink path="/terms" title="Terms" /> · <PageLink path="/privacy" title="Privacy" />
      </Text>
    </>
  );

  return (
    <Screen
      backdrop={<Glow tone="premium" />}
      header={<Header wayOut="close" actions={restoreButton} />}
      footer={footer}
    >
      <Scroll contentContainerStyle={styles.page}>
        <Column gap="sm">
          <Text variant="overline" color="onPremium">
            Rackmates Premium
          </Text>
          <Text role="heading" variant="title">
            {gate ? HEADLINES[gate] : 'Get more from\nevery session'}
          </Text>
        </Column>
        <PremiumPerks first={gate} />
      </Scroll>
    </Screen>
  );
}

const styles = themedStyles(() => ({
  restore: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  page: { justifyContent: 'center', gap: space.xl },
}));
