import { STORES } from '@rackmates/core/premium/plans';
import { Button, Chip, Row } from '@rackmates/mobile/src/components/ui';
import { capitalise } from '@rackmates/mobile/src/format/words';
import { useState } from 'react';
import { announceStoreChange, billingState, STORE_ANSWERS } from '../../app/standIns/localBilling';
import { devStoreRoutes, STORE_EVENTS, type StoreEvent } from '../../server/storeStandIns/contract';
import { appSession, devApi } from '../devApi';
import { PanelSection } from '../PanelSection';
import { useDevState } from '../useDevState';

async function cause(event: StoreEvent): Promise<string> {
  const me = (await appSession())?.me;
  if (!me) return 'Sign in to the app first.';
  const { found } = await devApi.call(devStoreRoutes.cause, { body: { buyerId: me.id, event } });
  announceStoreChange();
  return found
    ? `${capitalise(event)}: done for ${me.displayName}.`
    : `${me.displayName} has never subscribed.`;
}

export function BillingSection() {
  const { store, answer, listsPrices } = useDevState(billingState);
  const [hint, setHint] = useState('Choose how the next purchase goes, or act on the current subscription.');
  const { change } = billingState;
  return (
    <PanelSection title="Store" hint={hint}>
      <Row wrap gap="xs">
        {STORE_ANSWERS.map((next) => (
          <Chip
            key={next}
            label={capitalise(next)}
            selected={next === answer}
            onPress={() => change({ answer: next })}
          />
        ))}
      </Row>
      <Row wrap gap="xs">
        {STORES.map((next) => (
          <Chip
            key={next}
            label={capitalise(next)}
            selected={next === store}
            onPress={() => change({ store: next })}
          />
        ))}
        <Chip
          label="Lists prices"
          selected={listsPrices}
          onPress={() => change({ listsPrices: !listsPrices })}
        />
      </Row>
      <Row wrap gap="xs">
        {STORE_EVENTS.map((event) => (
          <Button
            key={event}
            small
            look="secondary"
            title={capitalise(event)}
            label={`${capitalise(event)} the subscription`}
            onPress={() => cause(event).then(setHint)}
          />
        ))}
      </Row>
    </PanelSection>
  );
}
