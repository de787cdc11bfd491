import { crewRoutes } from '@rackmates/core/crew/contract';
import { SECOND } from '@rackmates/core/time/spans';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../context';
import type { Feature } from '../feature';
import { announce, announceLapses } from './announce';
import { recordHeartbeat } from './heartbeat';
import { presence } from './tables';

export const presenceFeature = (context: Context): Feature => ({
  routes(serve) {
    serve(crewRoutes.heartbeat, ({ user, body }) => recordHeartbeat(context, user.id, body));
  },

  jobs: [{ name: 'announce lapsed presence', everyMs: 10 * SECOND, run: () => announceLapses(context) }],

  async onWorkoutChanged({ user, workoutId, after }, { tx, afterCommit }) {
    // A provisional finish can result from a slow device clock while the user is still training.
    if (after?.state === 'live' || after?.provisional) return;
    const { rowCount } = await tx
      .delete(presence)
      .where(and(eq(presence.userId, user.id), eq(presence.workoutId, workoutId)));
    if (rowCount) afterCommit(() => announce(context, user.id, null));
  },
});
