import { crewRoutes, newCheerSchema } from '@rackmates/core/crew/contract';
import { eq, or } from 'drizzle-orm';
import type { Context } from '../context';
import type { Feature } from '../feature';
import { socketEvent } from '../realtime/socketEvents';
import { cheersFor, isCheerFor } from './queries';
import { sendCheer } from './service';
import { cheers } from './tables';

export const cheersFeature = (context: Context): Feature => ({
  routes(serve) {
    serve(crewRoutes.cheer, ({ user, body }) => sendCheer(context, user, body));
    serve(crewRoutes.cheers, async ({ user, query }) => ({
      cheers: await cheersFor(context.db, user.id, query.workoutId),
    }));
  },

  socketEvents: {
    'cheer:send': socketEvent(newCheerSchema, (user, cheer) => sendCheer(context, user, cheer)),
  },

  async onWorkoutChanged({ user, workoutId, after }, { tx }) {
    if (!after) await tx.delete(cheers).where(isCheerFor(user.id, workoutId));
  },

  exportAccount: async (user, tx) => ({
    cheers: await tx
      .select()
      .from(cheers)
      .where(or(eq(cheers.fromUserId, user.id), eq(cheers.toUserId, user.id)))
      .orderBy(cheers.createdAt),
  }),
});
