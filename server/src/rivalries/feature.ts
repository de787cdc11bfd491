import { rivalryRoutes } from '@rackmates/core/rivalries/contract';
import { SECOND } from '@rackmates/core/time/spans';
import type { Context } from '../context';
import type { Feature } from '../feature';
import { exportRivalries } from './accountExport';
import { removeCards } from './cards';
import { markRead, requireMember, sendText } from './chat';
import { closeDueRivalries, closeIfDue } from './closing';
import { createRivalry } from './creation';
import { cancel, join, leave, withdrawEverywhere } from './joining';
import { readPage } from './messages';
import { readRivalries, readRivalry } from './reading';
import { followExercises, followWorkout } from './training';

const MESSAGES_PER_MINUTE = 120;

export const rivalriesFeature = (context: Context): Feature => ({
  routes(serve) {
    const { db } = context;

    serve(rivalryRoutes.list, ({ user }) => readRivalries(context, user.id));
    serve(rivalryRoutes.read, ({ user, params }) => readRivalry(context, user.id, params.rivalryId));

    serve(rivalryRoutes.create, async ({ user, body }) => {
      await createRivalry(context, user.id, body);
      return readRivalry(context, user.id, body.id);
    });

    serve(rivalryRoutes.join, async ({ user, params }) => {
      await join(context, user.id, params.rivalryId);
      return readRivalry(context, user.id, params.rivalryId);
    });

    serve(rivalryRoutes.leave, async ({ user, params }) => {
      // Nobody slips out of a result by leaving between the deadline and the job.
      await closeIfDue(context, params.rivalryId);
      await leave(context, user.id, params.rivalryId);
    });

    serve(rivalryRoutes.cancel, ({ user, params }) => cancel(context, user.id, params.rivalryId));

    serve(rivalryRoutes.messages, async ({ user, params, query }) => {
      await requireMember(db, user.id, params.rivalryId);
      return readPage(db, user.id, params.rivalryId, query.before);
    });

    serve(rivalryRoutes.send, ({ user, params, body }) => sendText(context, user, params.rivalryId, body), {
      perMinute: MESSAGES_PER_MINUTE,
    });

    serve(rivalryRoutes.markRead, async ({ user, params, body }) => {
      await requireMember(db, user.id, params.rivalryId);
      await markRead(db, user.id, params.rivalryId, body.position);
    });
  },

  jobs: [{ name: 'close due rivalries', everyMs: 5 * SECOND, run: () => closeDueRivalries(context) }],
  onWorkoutChanged: (change, transaction) => followWorkout(context, change, transaction),
  onExercisesChanged: (user, transaction) => followExercises(context, user.id, transaction),
  beforeWorkoutDeleted: (workoutId, transaction) => removeCards(context, transaction, workoutId),
  beforeAccountDeleted: (user, transaction) => withdrawEverywhere(context, user.id, transaction),
  exportAccount: exportRivalries,
});
