import { SECOND } from '@rackmates/core/time/spans';
import { useState, type ComponentProps } from 'react';
import { ApiError } from '../../api/ApiError';
import type { Notice } from '../../components/ui';
import { useBilling } from '../../hooks/premium/useBilling';
import { useAcceptEntitlement } from '../../hooks/query/billing';

type Outcome = Pick<ComponentProps<typeof Notice>, 'kind' | 'message'>;

const SLOW_AFTER_MS = 15 * SECOND;

const OUTCOMES = {
  cancelled: { kind: 'info', message: 'Purchase cancelled. You weren’t charged.' },
  pending: {
    kind: 'warning',
    message: 'Your payment is waiting for approval. Premium starts once it goes through.',
  },
  slow: {
    kind: 'error',
    message:
      'The store hasn’t answered, so nothing is unlocked yet. If it takes your payment, Premium starts by itself.',
  },
  refused: {
    kind: 'error',
    message: 'The store refused the purchase. Check your payment method, then try again.',
  },
  unconfirmed: {
    kind: 'error',
    message: 'We couldn’t confirm your purchase yet. Don’t buy again: tap Restore in a moment.',
  },
  restored: { kind: 'success', message: 'Your subscription is up to date.' },
  nothingToRestore: { kind: 'info', message: 'This store account has no active subscription to restore.' },
  storeSilent: { kind: 'error', message: 'The store didn’t answer. Try again in a moment.' },
} satisfies Record<string, Outcome>;

/** The server's own words, where it had something to say. */
const refusalOr = (error: unknown, otherwise: Outcome): Outcome =>
  error instanceof ApiError ? { kind: 'error', message: error.message } : otherwise;

/** Buying and restoring, with what to tell the lifter about the last try. */
export function useCheckout() {
  const billing = useBilling();
  const accept = useAcceptEntitlement();
  const [state, setState] = useState<{ busy?: 'buying' | 'restoring'; outcome?: Outcome }>({});

  async function run(busy: typeof state.busy, attempt: Promise<Outcome | undefined>) {
    setState({ busy });
    const slow = setTimeout(() => setState({ outcome: OUTCOMES.slow }), SLOW_AFTER_MS);
    const outcome = await attempt;
    clearTimeout(slow);
    setState({ outcome });
  }

  async function purchase(productId: string) {
    const result = await billing.purchase(productId);
    if (result.outcome !== 'purchased') return OUTCOMES[result.outcome];
    await accept(result.entitlement);
    return result.entitlement.isPremium ? undefined : OUTCOMES.unconfirmed;
  }

  async function restore() {
    const entitlement = await billing.restore();
    await accept(entitlement);
    return entitlement.isPremium ? OUTCOMES.restored : OUTCOMES.nothingToRestore;
  }

  return {
    ...state,
    buy: (productId: string) =>
      run(
        'buying',
        purchase(productId).catch(() => OUTCOMES.unconfirmed),
      ),
    restore: () =>
      run(
        'restoring',
        restore().catch((error: unknown) => refusalOr(error, OUTCOMES.storeSilent)),
      ),
  };
}
