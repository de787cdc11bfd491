import { billingRoutes } from '@rackmates/core/premium/contract';
import { MINUTE } from '@rackmates/core/time/spans';
import type { Context } from '../context';
import type { Feature } from '../feature';
import { Refused } from '../http/Refused';
import { listSubscriptions, readEntitlement } from './entitlement';
import { recheckDueSubscriptions } from './recheck';
import { verifyReceipt } from './verify';

/** Each one costs a call to a store, which has its own quota. */
const RECEIPTS_PER_MINUTE = 20;

const UNKNOWN = { code: 'unknown_purchase', message: 'The store doesn’t know that purchase.' };
const TAKEN = {
  code: 'purchase_taken',
  message: 'That subscription belongs to another Rackmates account. Sign in with that one to use it.',
};

export const billingFeature = (context: Context): Feature => ({
  routes(serve) {
    serve(billingRoutes.entitlement, ({ user }) => readEntitlement(context, user.id));

    serve(
      billingRoutes.redeem,
      async ({ user, body }) => {
        const ownerId = await verifyReceipt(context, body, user.id);
        if (ownerId === undefined) throw new Refused(422, UNKNOWN);
        if (ownerId !== user.id) throw new Refused(409, TAKEN);
        return readEntitlement(context, user.id);
      },
      { perMinute: RECEIPTS_PER_MINUTE },
    );
  },
  jobs: [{ name: 'recheck subscriptions', everyMs: MINUTE, run: () => recheckDueSubscriptions(context) }],
  exportAccount: async (user, tx) => ({ subscriptions: await listSubscriptions(tx, user.id) }),
});
