import { crewRoutes } from '@rackmates/core/crew/contract';
import type { Context } from '../context';
import type { Feature } from '../feature';
import { notFound } from '../http/Refused';
import { friendsTraining } from '../presence/queries';
import { figuresOf } from './figures';
import { blockedBy, circleOf, findPerson, matchPeople, searchPeople } from './people';
import { befriend, block, unblock, unfriend } from './service';
import { friendIds } from './visibility';

const REQUESTS_PER_MINUTE = 300;
const CONTACT_MATCHES_PER_MINUTE = 10;

export const friendsFeature = (context: Context): Feature => ({
  routes(serve) {
    const { db, clock } = context;

    serve(crewRoutes.crew, async ({ user }) => {
      const circle = await circleOf(db, user.id);
      return { ...circle, training: await friendsTraining(db, user.id, circle.friends, clock.now()) };
    });

    serve(crewRoutes.search, async ({ user, query }) => ({
      people: await searchPeople(db, user.id, query.handle),
    }));

    serve(
      crewRoutes.matchContacts,
      async ({ user, body }) => ({ people: await matchPeople(db, user.id, body.hashes) }),
      {
        perMinute: CONTACT_MATCHES_PER_MINUTE,
      },
    );

    serve(crewRoutes.lifter, async ({ user, params }) => {
      const person = await findPerson(db, user.id, params.userId);
      if (!person) throw notFound('That lifter isn’t here.');
      const isInCrew = person.relation === 'friend' || person.relation === 'self';
      return { person, figures: isInCrew ? await figuresOf(context, user, person.id) : null };
    });

    serve(
      crewRoutes.befriend,
      async ({ user, params }) => ({ relation: await befriend(context, user, params.userId) }),
      {
        perMinute: REQUESTS_PER_MINUTE,
      },
    );
    serve(crewRoutes.unfriend, ({ user, params }) => unfriend(context, user, params.userId));

    serve(crewRoutes.blocked, async ({ user }) => ({ people: await blockedBy(db, user.id) }));
    serve(crewRoutes.block, ({ user, params }) => block(context, user, params.userId));
    serve(crewRoutes.unblock, ({ user, params }) => unblock(context, user, params.userId));
  },

  async beforeAccountDeleted(user, { tx, afterCommit }) {
    const recipientIds = await friendIds(tx, user.id);
    afterCommit(() => context.realtime.emit(recipientIds, 'crew:changed', { userId: user.id }));
  },

  exportAccount: async (user, tx) => ({
    crew: { ...(await circleOf(tx, user.id)), blocked: await blockedBy(tx, user.id) },
  }),
});
