import { moderationRoutes } from '@rackmates/core/moderation/contract';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../context';
import type { Feature } from '../feature';
import { notFound, Refused } from '../http/Refused';
import { reports } from './tables';
import { FIND_TARGET } from './targets';

const REPORTS_PER_MINUTE = 30;

export const moderationFeature = ({ db, clock, log }: Context): Feature => ({
  routes(serve) {
    serve(
      moderationRoutes.report,
      async ({ user, body }) => {
        const { kind, targetId, reason } = body;
        const isRepeat = and(
          eq(reports.reporterId, user.id),
          eq(reports.kind, kind),
          eq(reports.targetId, targetId),
        );
        const { rowCount } = await db.update(reports).set({ reason, closedAt: null }).where(isRepeat);
        if (rowCount) return;

        const target = await FIND_TARGET[kind](db, user.id, targetId);
        if (!target) throw notFound();
        const { authorId, words } = target;
        if (authorId === user.id)
          throw new Refused(400, { code: 'yourself', message: 'You can’t report yourself.' });
        await db
          .insert(reports)
          .values({ ...body, reporterId: user.id, authorId, words, createdAt: clock.now() })
          .onConflictDoNothing();
        log.info({ kind, reason }, 'a report is waiting');
      },
      { perMinute: REPORTS_PER_MINUTE },
    );
  },

  async exportAccount(user, tx) {
    const { kind, targetId, reason, createdAt } = reports;
    return {
      reports: await tx
        .select({ kind, targetId, reason, createdAt })
        .from(reports)
        .where(eq(reports.reporterId, user.id)),
    };
  },
});
