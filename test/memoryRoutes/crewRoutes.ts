import { randomUUID } from 'node:crypto';
import { cheerWait } from '@rackmates/core/crew/cheers';
import { crewRoutes } from '@rackmates/core/crew/contract';
import { PRESENCE_LIFE } from '@rackmates/core/crew/presence';
import { refuse, type Serve } from './router';
import { friendsOf, lifterOf, type Account, type World } from './world';

/** A heartbeat does not wait behind the queue, so it can name a workout that has not arrived yet. */
function isLive({ workouts, heartbeat }: Account, workoutId: string) {
  const held = workouts.get(workoutId)?.value;
  return held ? held !== 'deleted' && held.state === 'live' : heartbeat?.workoutId === workoutId;
}

export function serveCrew(serve: Serve, world: World) {
  const lifters = (accounts: Account[]) => accounts.map(lifterOf);

  function waitToCheer(sender: Account, receiver: Account, workoutId: string) {
    const last = receiver.cheers.findLast(
      (cheer) => cheer.workoutId === workoutId && cheer.from.id === sender.profile.id,
    );
    return cheerWait(last?.createdAt ?? null, world.now());
  }

  function presenceOf(friend: Account, viewer: Account) {
    if (!friend.heartbeat) return [];
    const { at, ...beat } = friend.heartbeat;
    const age = world.now() - at;
    if (age > PRESENCE_LIFE || !isLive(friend, beat.workoutId)) return [];
    const cheerWaitMs = waitToCheer(viewer, friend, beat.workoutId);
    return { ...beat, userId: friend.profile.id, elapsedMs: beat.elapsedMs + age, cheerWaitMs };
  }

  serve(crewRoutes.befriend, ({ account, params: { userId } }) => {
    if (!account.asked.has(userId)) account.asked.set(userId, world.now());
    const isFriend = friendsOf(account, world).some(({ friend }) => friend.profile.id === userId);
    return { relation: isFriend ? 'friend' : 'outgoing' };
  });

  serve(crewRoutes.crew, ({ account }) => {
    const friends = friendsOf(account, world).map(({ friend }) => friend);
    const others = [...world.accounts.values()].filter((other) => !friends.includes(other));
    return {
      friends: lifters(friends),
      training: friends.flatMap((friend) => presenceOf(friend, account)),
      incoming: lifters(others.filter((other) => other.asked.has(account.profile.id))),
      outgoing: lifters(others.filter((other) => account.asked.has(other.profile.id))),
    };
  });

  serve(crewRoutes.heartbeat, ({ account, body }) => {
    account.heartbeat = { ...body, at: world.now() };
  });

  serve(crewRoutes.cheer, ({ account, body: { toUserId, workoutId, emoji } }) => {
    const friend = friendsOf(account, world).find((each) => each.friend.profile.id === toUserId)?.friend;
    if (!friend || !isLive(friend, workoutId)) throw refuse(404, 'not_found', 'That workout is over.');
    if (waitToCheer(account, friend, workoutId) > 0)
      throw refuse(429, 'cheer_cooldown', 'One cheer a minute.');
    friend.cheers.push({
      id: randomUUID(),
      from: lifterOf(account),
      workoutId,
      emoji,
      createdAt: world.now(),
    });
  });

  serve(crewRoutes.cheers, ({ account, query }) => ({
    cheers: account.cheers.filter((cheer) => cheer.workoutId === query.workoutId),
  }));
}
