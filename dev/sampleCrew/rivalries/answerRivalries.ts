import {
  fetchMessages,
  fetchRivalries,
  joinRivalry,
  markChatRead,
} from '@rackmates/mobile/src/api/rivalries';
import type { SignedUp } from '../../server/signUp';
import { say } from './acts';

const COMEBACKS = [
  'Enjoy it while it lasts',
  'I’m only warming up 😎',
  'See you at the rack',
  'Noted. Loading the bar.',
  'Bold of you',
] as const;

/** A played lifter takes up challenges from people who are not played, and answers them in the chat. */
export async function answerRivalries(
  lifter: SignedUp,
  isPlayed: (userId: string) => boolean,
): Promise<void> {
  const { api } = lifter;
  for (const { id, creator, myStatus, state, unread } of await fetchRivalries(api)) {
    if (myStatus === 'invited' && creator && !isPlayed(creator.id)) await joinRivalry(api, id);
    if (unread === 0 || state !== 'active') continue;
    const [newest] = (await fetchMessages(api, id)).messages;
    if (!newest) continue;
    await markChatRead(api, id, newest.position);
    if (!isPlayed(newest.author.id))
      await say(lifter, id, COMEBACKS[newest.position % COMEBACKS.length] ?? COMEBACKS[0]);
  }
}
