import { DAY, MINUTE } from '@rackmates/core/time/spans';
import { markChatRead } from '@rackmates/mobile/src/api/rivalries';
import type { DevServer } from '../../server/devServer';
import type { SignedUp } from '../../server/signUp';
import type { SampleName } from '../people';
import type { LoggedWorkout } from '../training';
import { uploadTraining } from '../upload';
import { challenge, say, startRivalry } from './acts';

const FIRST_RIVALRY_DAYS_AGO = 27;

const endOf = ({ workout }: LoggedWorkout) => workout.endedAt ?? workout.startedAt;

/**
 * Uploads the training of a crew who are friends already. The last weeks go up one workout at a time, with the
 * clock turned back, so that an ended and an active rivalry get their cards as they would have.
 */
export async function seedRivalries(
  server: DevServer,
  { noor, ines, theo, omar, mika }: Record<SampleName, SignedUp>,
  histories: { lifter: SignedUp; training: LoggedWorkout[] }[],
): Promise<void> {
  const { clock } = server;
  const present = clock.now();
  const aheadBy = present - Date.now();
  const isOld = (logged: LoggedWorkout) => endOf(logged) < present - FIRST_RIVALRY_DAYS_AGO * DAY;
  await Promise.all(histories.map(({ lifter, training }) => uploadTraining(lifter, training.filter(isOld))));
  const unsent = histories
    .flatMap(({ lifter, training }) =>
      training.flatMap((logged) => (isOld(logged) ? [] : { lifter, ...logged })),
    )
    .sort((a, b) => endOf(a) - endOf(b));

  async function liveUntil(daysAgo: number) {
    const moment = present - daysAgo * DAY;
    for (const logged of unsent.splice(0, unsent.filter((one) => endOf(one) < moment).length)) {
      clock.set(endOf(logged));
      await uploadTraining(logged.lifter, [logged]);
    }
    clock.set(moment);
  }

  await liveUntil(FIRST_RIVALRY_DAYS_AGO);
  const ended = await startRivalry(server, ines, [noor, theo, mika], { metric: 'sessions', weeks: 2 });
  await say(ines, ended.id, 'Two weeks. Whoever comes last buys the coffee ☕');
  await liveUntil(18);
  await say(mika, ended.id, 'Does walking past the gym count?');
  await liveUntil(11);
  await server.runJobs();
  const lastWord = await say(theo, ended.id, 'Well played. Next time we count volume.');
  await markChatRead(noor.api, ended.id, lastWord.position);

  const active = await startRivalry(server, noor, [theo, omar], { metric: 'volume', weeks: 3 });
  await say(noor, active.id, 'You asked for it, Theo');
  await liveUntil(6);
  await say(omar, active.id, 'I’m pacing myself. It’s a strategy.');
  await liveUntil(1);
  const taunt = await say(theo, active.id, 'Catch me if you can');
  await markChatRead(noor.api, active.id, taunt.position);
  clock.advance(4 * MINUTE);
  await say(noor, active.id, 'Leg day is coming 😤');

  await liveUntil(0);
  await challenge(server, ines, [noor, mika], { metric: 'muscle', muscle: 'back', weeks: 4 });
  clock.set(Date.now() + aheadBy);
}
