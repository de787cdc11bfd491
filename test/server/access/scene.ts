import { challenge, say } from '@rackmates/dev/sampleCrew/rivalries/acts';
import { comment, makeFriends, uploadJpeg } from '@rackmates/dev/sampleCrew/social/acts';
import { signUp } from '@rackmates/dev/server/signUp';
import { befriend, block, postCheer, unfriend } from '@rackmates/mobile/src/api/crew';
import { joinRivalry, leaveRivalry } from '@rackmates/mobile/src/api/rivalries';
import { aWorkout } from '../../../core/test/builders';
import { train } from '../../support/competing';
import { aPhoto, trainAndPost } from '../../support/posting';
import { beat } from '../../support/presence';
import type { TestServer } from '../../support/testServer';

// What each is to the owner. The owner comes last, so that the others have tried before anything is deleted.
// `blocked` was a friend and is still a member. `member`, `invited` and `left` are friends no longer, so that
// whatever they reach is owed to the rivalry alone.
export const SIGNED_IN = ['friend', 'pending', 'stranger', 'blocked', 'member', 'invited', 'left', 'owner'];
export const EVERYONE = ['signedOut', ...SIGNED_IN];
export const OWNER = ['owner'];
export const CREW = ['friend', 'owner'];
export const MEMBERS = ['blocked', 'member', 'owner'];
export const MEMBERS_AND_INVITED = [...MEMBERS, 'invited'];
export const allBut = (...roles: string[]) => SIGNED_IN.filter((role) => !roles.includes(role));

export const WORDS = {
  note: 'A private note',
  caption: 'For my crew',
  lift: 'Zercher Squat',
  chat: 'For my rivals',
};

/** An owner who has one of everything, and one person in each relation to them. */
export async function setScene(server: TestServer) {
  const lifters = await Promise.all(
    SIGNED_IN.map((displayName, index) => signUp(server, { displayName, bodyWeightKg: 70.125 + index })),
  );
  const people = Object.fromEntries(SIGNED_IN.map((role, index) => [role, lifters[index]]));
  const { owner, friend, pending, blocked, member, invited, left } = people;

  const waiting = await challenge(server, owner, [invited]);
  const rivalry = await challenge(server, owner, [blocked, member, invited, left]);
  for (const { api } of [blocked, member, left]) await joinRivalry(api, rivalry.id);
  await leaveRivalry(left.api, rivalry.id);
  for (const { me } of [member, invited, left]) await unfriend(owner.api, me.id);
  await block(owner.api, blocked.me.id);
  await befriend(pending.api, owner.me.id);
  await makeFriends(owner, friend);

  const post = await trainAndPost(owner, WORDS.caption, aWorkout({ note: WORDS.note }));
  const live = await beat(owner, { exerciseName: WORDS.lift });
  await postCheer(friend.api, live);

  return {
    server,
    people,
    owner,
    post,
    rivalryId: rivalry.id,
    pendingRivalryId: waiting.id,
    cheeredWorkoutId: live.workoutId,
    workout: await train(server, owner),
    unpostedImageKey: await uploadJpeg(owner, await aPhoto().toBuffer()),
    commentId: await comment(owner, post.id, WORDS.caption),
    messageId: (await say(owner, rivalry.id, WORDS.chat)).id,
  };
}
export type Scene = Awaited<ReturnType<typeof setScene>>;

/** What a reply or an event holds that someone in this role must never be given. */
export function leaksTo(role: string, { people }: Scene, received: unknown): string[] {
  const audiences = [
    [WORDS.note, OWNER],
    [WORDS.caption, CREW],
    [WORDS.lift, CREW],
    [WORDS.chat, ['member', 'owner']],
    ...Object.entries(people).flatMap(([holder, { me, token }]) =>
      [me.email, String(me.bodyWeightKg), token].map((secret) => [secret, [holder]]),
    ),
  ] as [string, string[]][];
  const text = JSON.stringify(received ?? null);
  return audiences
    .filter(([secret, audience]) => !audience.includes(role) && text.includes(secret))
    .map(([secret]) => secret);
}
