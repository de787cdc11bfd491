import { postSelfie } from '@rackmates/dev/sampleCrew/social/acts';
import type { SignedUp } from '@rackmates/dev/server/signUp';
import sharp from 'sharp';
import { aWorkout } from '../../core/test/builders';
import { pushChanges, wholeWorkout } from './training';

export const aPhoto = (width = 40, height = 30) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } }).jpeg();

/** Finishes a workout and posts a plain photo of it. */
export async function trainAndPost(lifter: SignedUp, caption = '', workout = aWorkout()) {
  await pushChanges(lifter.api, wholeWorkout(workout));
  return postSelfie(lifter, workout.id, await aPhoto().toBuffer(), caption);
}
