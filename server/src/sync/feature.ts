import { syncRoutes } from '@rackmates/core/sync/contract';
import { MAX_PUSH_BYTES } from '@rackmates/core/sync/limits';
import { DAY, HOUR, MINUTE } from '@rackmates/core/time/spans';
import { lt } from 'drizzle-orm';
import type { Context } from '../context';
import { inSnapshot } from '../db/transaction';
import type { Feature } from '../feature';
import { accountWriter } from './accountWrite';
import { closeForgotten } from './closeForgotten';
import { exportTraining } from './exportTraining';
import { readHistory } from './history';
import { emptyPage, readChanges } from './pull';
import { pushItems } from './push';
import { syncReceipts } from './tables';

const RECEIPT_LIFE_MS = 365 * DAY;

/** `features` are those that hear of changed workouts. */
export function syncFeature(context: Context, features: Feature[]): Feature {
  const { db, clock } = context;
  const writeAccount = accountWriter(context, features);
  return {
    routes(serve) {
      serve(
        syncRoutes.push,
        async ({ user, body }) => ({ verdicts: await pushItems(writeAccount, user.id, body.items) }),
        { bodyLimit: MAX_PUSH_BYTES },
      );

      serve(syncRoutes.changes, ({ user, query }) => {
        if (query.after >= user.lastStamp) return emptyPage(user, clock.now());
        return inSnapshot(db, (tx) => readChanges(tx, user.id, query, clock.now()));
      });

      serve(syncRoutes.history, ({ user, query }) => inSnapshot(db, (tx) => readHistory(tx, user.id, query)));
    },
    jobs: [
      { name: 'close forgotten workouts', everyMs: MINUTE, run: () => closeForgotten(context, writeAccount) },
      {
        name: 'drop old receipts',
        everyMs: HOUR,
        run: () => db.delete(syncReceipts).where(lt(syncReceipts.appliedAt, clock.now() - RECEIPT_LIFE_MS)),
      },
    ],
    exportAccount: exportTraining,
  };
}
