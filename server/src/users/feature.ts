import { userRoutes } from '@rackmates/core/users/contract';
import { and, eq, ne } from 'drizzle-orm';
import type { Context } from '../context';
import type { Feature } from '../feature';
import { deleteAccount, exportAccount, EXPORTS_PER_MINUTE } from './account';
import { toMe } from './lifter';
import { changeProfile, createUser } from './profiles';
import { users } from './tables';

/** `features` are those that hold a part of an account. */
export const usersFeature = (context: Context, features: Feature[]): Feature => ({
  routes(serve) {
    const { db, clock } = context;

    serve(userRoutes.checkHandle, async ({ session, params }) => {
      const holders = await db.$count(
        users,
        and(eq(users.handle, params.handle), ne(users.email, session.email)),
      );
      return { available: holders === 0 };
    });

    serve(userRoutes.onboard, async ({ session, body }) => {
      const now = clock.now();
      return toMe(session.user ?? (await createUser(db, session.email, body, now)), now);
    });

    serve(userRoutes.me, ({ user }) => toMe(user, clock.now()));

    serve(userRoutes.update, async ({ user, body }) =>
      toMe(await changeProfile(db, user, body), clock.now()),
    );

    serve(userRoutes.export, ({ user }) => exportAccount(context, features, user), {
      perMinute: EXPORTS_PER_MINUTE,
    });

    serve(userRoutes.remove, ({ user }) => deleteAccount(context, features, user.id));
  },
});
