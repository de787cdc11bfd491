import { randomInt } from 'node:crypto';
import { CHEER_EMOJI } from '@rackmates/core/crew/cheers';
import { SECOND } from '@rackmates/core/time/spans';
import { befriend, fetchCrew, postCheer } from '@rackmates/mobile/src/api/crew';
import { fetchFeed, setLike } from '@rackmates/mobile/src/api/posts';
import type { SignedUp } from '../../server/signUp';
import { answerRivalries } from '../rivalries/answerRivalries';
import { comment } from './acts';

const FIRST_CHEER_AFTER = 20 * SECOND;
const BETWEEN_CHEERS = 150 * SECOND;
const COMMENTS_ON_A_POST = 2;
const PRAISE = [
  'Looking strong 💪',
  'Big session!',
  'Save some plates for me',
  'That’s the way 🔥',
  'Same time tomorrow?',
] as const;

/** How played lifters treat everyone else. Each call is one of them glancing at their phone. */
export function createManners(played: SignedUp[]) {
  const isPlayed = (userId: string) => played.some(({ me }) => me.id === userId);
  const nextCheerAfter = new Map<string, number>();

  return async (lifter: SignedUp): Promise<void> => {
    const { incoming, training } = await fetchCrew(lifter.api);
    for (const { id } of incoming) await befriend(lifter.api, id);
    await answerRivalries(lifter, isPlayed);

    for (const { userId, workoutId, elapsedMs, cheerWaitMs } of training) {
      const isDue = elapsedMs >= (nextCheerAfter.get(workoutId) ?? FIRST_CHEER_AFTER);
      if (isPlayed(userId) || !isDue || cheerWaitMs > 0) continue;
      nextCheerAfter.set(workoutId, elapsedMs + BETWEEN_CHEERS);
      const emoji = CHEER_EMOJI[randomInt(CHEER_EMOJI.length)] ?? CHEER_EMOJI[0];
      await postCheer(lifter.api, { toUserId: userId, workoutId, emoji });
    }

    const [newest] = (await fetchFeed(lifter.api)).posts;
    if (!newest || newest.liked || isPlayed(newest.author.id)) return;
    await setLike(lifter.api, newest.id, true);
    const praise = PRAISE[played.indexOf(lifter)];
    if (praise && newest.commentCount < COMMENTS_ON_A_POST) await comment(lifter, newest.id, praise);
  };
}
