import { createHash, randomUUID } from 'node:crypto';
import { say } from '@rackmates/dev/sampleCrew/rivalries/acts';
import type { SignedUp } from '@rackmates/dev/server/signUp';
import { fetchBlocked, postCheer, unfriend } from '@rackmates/mobile/src/api/crew';
import { fetchFeed, fetchPost } from '@rackmates/mobile/src/api/posts';
import { leaveRivalry } from '@rackmates/mobile/src/api/rivalries';
import { train } from '../../support/competing';
import { aPhoto, trainAndPost } from '../../support/posting';
import { beat } from '../../support/presence';
import { asItem, wholeWorkout } from '../../support/training';
import {
  allBut,
  CREW,
  EVERYONE,
  MEMBERS,
  MEMBERS_AND_INVITED,
  OWNER,
  SIGNED_IN,
  WORDS,
  type Scene,
} from './scene';

export interface Attempt {
  /** The request. Its path is filled with the owner's things, unless it has `params`. */
  send?: (scene: Scene, caller?: SignedUp) => object;
  /** Whether an accepted request got at the owner's thing. Without this, being accepted is getting at it. */
  gotAtIt?: (reply, scene: Scene) => boolean | Promise<boolean>;
  /** It leaves the scene unfit for the rows after it. */
  wrecksScene?: true;
}

const holds = (reply: unknown, text: string) => JSON.stringify(reply).includes(text);
const showing = (text: string) => ({ gotAtIt: (reply) => holds(reply, text) });
const showingOwner = { gotAtIt: (reply, { owner }) => holds(reply, owner.me.id) };
const withBody = (body) => ({ send: async (scene, caller) => ({ body: await body(scene, caller) }) });
const withQuery = (query) => ({ send: (scene) => ({ query: query(scene) }) });
const reporting = (kind, targetId) =>
  withBody((scene) => ({ kind, targetId: targetId(scene), reason: 'spam' }));
const cheering = withBody(({ owner }) => beat(owner, { exerciseName: WORDS.lift }));
const wrecksScene = true;

const newAddress = () => `${randomUUID()}@example.com`;

async function mailedCode({ server, owner }: Scene) {
  const email = newAddress();
  await owner.api.http.post('/auth/code', { email });
  return { email, code: server.inbox.codeFor(email) };
}

async function photoForm() {
  const form = new FormData();
  form.append('photo', new Blob([new Uint8Array(await aPhoto().toBuffer())], { type: 'image/jpeg' }));
  return form;
}

function ownersReceipt({ server, owner }: Scene) {
  const { store, proof } = server.devStores.ledger.latestOf(owner.me.id);
  return { store, proof };
}

/** Each route and each event that the app can send, with everyone who gets through. */
// prettier-ignore
export const REQUESTS: [name: string, allowed: string[], Attempt?][] = [
  ['GET /health', EVERYONE],
  ['GET /terms', EVERYONE],
  ['GET /privacy', EVERYONE],
  ['GET /delete-account', EVERYONE],
  ['POST /auth/code', EVERYONE, withBody(() => ({ email: newAddress() }))],
  ['POST /auth/session', EVERYONE, withBody(mailedCode)],

  ['GET /handles/:handle', SIGNED_IN],
  ['POST /me', SIGNED_IN, withBody(({ owner }) => owner.me)],
  ['GET /me', OWNER, showingOwner],
  ['PATCH /me', OWNER, { ...withBody(({ owner }) => ({ id: owner.me.id, timeZone: 'UTC' })), ...showingOwner }],
  ['GET /me/export', OWNER, showing(WORDS.note)],
  ['GET /billing/entitlement', OWNER, { gotAtIt: ({ isPremium }) => isPremium }],
  ['POST /billing/receipts', OWNER, withBody(ownersReceipt)],

  ['GET /sync/changes', OWNER, { ...withQuery(() => ({ after: 0 })), ...showing(WORDS.note) }],
  ['GET /sync/history', OWNER, showing(WORDS.note)],
  ['POST /sync/workouts', OWNER, {
    ...withBody(({ workout }) => ({ items: [asItem(wholeWorkout({ ...workout, name: 'Mine now' }))] })),
    gotAtIt: ({ verdicts }) => verdicts[0].refusal === null,
  }],

  ['GET /crew', ['friend'], showing(WORDS.lift)],
  ['GET /lifters', allBut('blocked', 'owner'), { ...withQuery(({ owner }) => ({ handle: owner.me.handle })), ...showingOwner }],
  ['GET /lifters/:userId', allBut('blocked')],
  ['GET /lifters/:userId', CREW, { gotAtIt: ({ figures }) => figures !== null }],
  ['POST /contacts/matches', allBut('blocked', 'owner'), {
    ...withBody(({ owner }) => ({ hashes: [createHash('sha256').update(owner.me.email).digest('hex')] })),
    ...showingOwner,
  }],
  ['GET /blocks', OWNER, { gotAtIt: ({ people }) => people.length > 0 }],
  ['GET /cheers', OWNER, { ...withQuery((scene) => ({ workoutId: scene.cheeredWorkoutId })), ...showing('🔥') }],
  ['POST /cheers', ['friend'], cheering],
  ['cheer:send', ['friend'], cheering],
  ['POST /heartbeat', SIGNED_IN, withBody(() => ({ workoutId: randomUUID(), elapsedMs: 0 }))],

  ['GET /me/export/photos', OWNER, showing(WORDS.caption)],
  ['POST /media', SIGNED_IN, withBody(photoForm)],
  ['GET /media/:imageKey', CREW],
  ['GET /feed', CREW, showingOwner],
  ['GET /posts/:postId', CREW],
  ['POST /posts', OWNER, withBody((scene) => (
    { id: randomUUID(), workoutId: scene.workout.id, imageKey: scene.unpostedImageKey, caption: '' }
  ))],
  ['PUT /posts/:postId/like', CREW],
  ['DELETE /posts/:postId/like', CREW],
  ['POST /posts/:postId/comments', CREW, withBody(() => ({ id: randomUUID(), body: 'Nice' }))],

  ['GET /board', CREW, showingOwner],
  ['GET /board/workouts/:workoutId', OWNER, { gotAtIt: ({ impact }) => impact !== null }],
  ['GET /rivalries', MEMBERS_AND_INVITED, { gotAtIt: (reply, { rivalryId }) => holds(reply, rivalryId) }],
  ['GET /rivalries/:rivalryId', MEMBERS_AND_INVITED],
  ['POST /rivalries', MEMBERS_AND_INVITED, withBody(({ rivalryId, owner }) => (
    { id: rivalryId, metric: 'volume', muscle: null, endDay: '2027-01-01', inviteeIds: [owner.me.id] }
  ))],
  ['GET /rivalries/:rivalryId/messages', MEMBERS],
  ['GET /rivalries/:rivalryId/messages', ['member', 'owner'], showingOwner],
  ['POST /rivalries/:rivalryId/messages', MEMBERS, withBody(() => ({ id: randomUUID(), body: 'Hi' }))],
  ['PUT /rivalries/:rivalryId/read', MEMBERS, withBody(() => ({ position: 1 }))],
  ['POST /rivalries/:rivalryId/cancellation', OWNER, { send: (scene) => ({ params: { rivalryId: scene.pendingRivalryId } }) }],

  // From here on each row uses something up, so their order matters.
  ['POST /reports', ['member'], reporting('message', ({ messageId }) => messageId)],
  ['POST /reports', ['friend'], reporting('comment', ({ commentId }) => commentId)],
  ['POST /reports', ['friend'], reporting('post', ({ post }) => post.id)],
  ['POST /reports', allBut('owner'), reporting('person', ({ owner }) => owner.me.id)],
  ['PUT /rivalries/:rivalryId/membership', MEMBERS_AND_INVITED],
  ['DELETE /auth/session', SIGNED_IN, { wrecksScene }],

  ['DELETE /comments/:commentId', OWNER, {
    gotAtIt: async (_, { owner, post, commentId }) => !holds(await fetchPost(owner.api, post.id), commentId),
  }],
  ['DELETE /posts/:postId', OWNER, { gotAtIt: async (_, { owner, post }) => !holds(await fetchFeed(owner.api), post.id) }],
  ['DELETE /rivalries/:rivalryId/membership', MEMBERS_AND_INVITED],
  ['PUT /friends/:userId', ['friend'], { gotAtIt: ({ relation }) => relation === 'friend' }],
  ['DELETE /friends/:userId', allBut('owner')],
  ['PUT /blocks/:userId', allBut('owner')],
  ['DELETE /blocks/:userId', OWNER, {
    send: ({ owner, people }, caller) => ({ params: { userId: (caller === people.blocked ? owner : people.blocked).me.id } }),
    gotAtIt: async (_, { owner }) => (await fetchBlocked(owner.api)).length === 0,
  }],
  ['DELETE /me', SIGNED_IN, { wrecksScene }],
];

const ownerTrains = ({ server, owner }: Scene) => train(server, owner, { note: WORDS.note });
const ownerWrites = ({ owner, rivalryId }: Scene) => say(owner, rivalryId, WORDS.chat);

/** Each event that the server sends, with everyone who hears it, and its cause. */
export const EVENTS: [name: string, hearers: string[], cause: (scene: Scene) => Promise<unknown>][] = [
  ['presence:update', ['friend'], ({ owner }) => beat(owner, { exerciseName: WORDS.lift })],
  ['cheer:received', OWNER, async ({ owner, people }) => postCheer(people.friend.api, await beat(owner))],
  ['feed:changed', CREW, ({ owner }) => trainAndPost(owner, WORDS.caption)],
  ['board:changed', CREW, ownerTrains],
  ['rivalry:standings', MEMBERS, ownerTrains],
  ['rivalry:message', ['member', 'owner'], ownerTrains],
  ['rivalry:message', ['member', 'owner'], ownerWrites],
  ['push:message', ['member'], ownerWrites],
  ['crew:changed', CREW, ({ owner, people }) => unfriend(owner.api, people.friend.me.id)],
  ['rivalry:changed', MEMBERS_AND_INVITED, ({ owner, rivalryId }) => leaveRivalry(owner.api, rivalryId)],
];
