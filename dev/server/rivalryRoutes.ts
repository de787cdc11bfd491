import type { RivalryState } from '@rackmates/core/rivalries/rivalry';
import type { Context } from '@rackmates/server/context';
import type { Feature } from '@rackmates/server/feature';
import { closeDueRivalries } from '@rackmates/server/rivalries/closing';
import { rivalries } from '@rackmates/server/rivalries/tables';
import { and, eq } from 'drizzle-orm';
import { devRivalryRoutes } from './rivalryContract';

export const rivalryDevFeature = (context: Context): Feature => ({
  routes(serve) {
    serve(devRivalryRoutes.closeNow, async ({ params }) => {
      const { db, clock } = context;
      const ifItIs = (state: RivalryState) =>
        and(eq(rivalries.id, params.rivalryId), eq(rivalries.state, state));
      await db.update(rivalries).set({ startAt: clock.now() }).where(ifItIs('pending'));
      await db.update(rivalries).set({ endAt: clock.now() }).where(ifItIs('active'));
      await closeDueRivalries(context);
    });
  },
});
