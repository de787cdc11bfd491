import { randomUUID } from 'node:crypto';
import { boardRoutes } from '@rackmates/core/board/contract';
import { crewRoutes } from '@rackmates/core/crew/contract';
import { rivalryRoutes } from '@rackmates/core/rivalries/contract';
import { DAY, HOUR, MINUTE } from '@rackmates/core/time/spans';
import { expect, test } from 'vitest';
import { aWorkout } from '../../../core/test/builders';
import { refusalOf } from '../../support/refusalOf';
import { pushChanges, wholeWorkout } from '../../support/training';
import { onBothBackends } from './backends';

const A_WEDNESDAY_NOON = Date.UTC(2027, 0, 13, 12);

onBothBackends((backend) => {
  async function twoFriends() {
    backend.clock.set(A_WEDNESDAY_NOON);
    const [noor, theo] = [await backend.signUp(), await backend.signUp()];
    await noor.api.call(crewRoutes.befriend, { params: { userId: theo.me.id } });
    await theo.api.call(crewRoutes.befriend, { params: { userId: noor.me.id } });
    return { noor, theo };
  }

  test('a heartbeat shows a friend as training for two minutes, to be cheered once a minute', async () => {
    const { noor, theo } = await twoFriends();
    const workout = aWorkout({ state: 'live', startedAt: backend.clock.now() });
    const workoutId = workout.id;
    await pushChanges(noor.api, wholeWorkout(workout));
    await noor.api.call(crewRoutes.heartbeat, { body: { workoutId, elapsedMs: 0 } });
    const crew = crewRoutes.crew.reply.parse(await theo.api.call(crewRoutes.crew));
    expect(crew).toMatchObject({
      friends: [{ id: noor.me.id }],
      training: [{ userId: noor.me.id, workoutId }],
    });

    const cheer = () =>
      theo.api.call(crewRoutes.cheer, { body: { toUserId: noor.me.id, workoutId, emoji: '🔥' } });
    await cheer();
    expect(await refusalOf(cheer())).toMatchObject({ status: 429 });
    const { cheers } = await noor.api.call(crewRoutes.cheers, { query: { workoutId } });
    expect(cheers).toMatchObject([{ from: { id: theo.me.id }, emoji: '🔥' }]);

    backend.clock.advance(3 * MINUTE);
    expect((await theo.api.call(crewRoutes.crew)).training).toEqual([]);
  });

  test('a workout moves the board and a rivalry', async () => {
    const { noor, theo } = await twoFriends();
    const body = {
      id: randomUUID(),
      metric: 'volume' as const,
      muscle: null,
      endDay: '2027-01-27',
      inviteeIds: [theo.me.id],
    };
    expect(await refusalOf(noor.api.call(rivalryRoutes.create, { body }))).toMatchObject({
      code: 'premium_required',
    });
    await backend.setPremiumUntil(noor.me.email, A_WEDNESDAY_NOON + DAY);
    await noor.api.call(rivalryRoutes.create, { body });
    await theo.api.call(rivalryRoutes.join, { params: { rivalryId: body.id } });
    backend.clock.advance(3 * HOUR);
    await pushChanges(theo.api, wholeWorkout(aWorkout({ startedAt: A_WEDNESDAY_NOON + HOUR })));

    const [first, second] = [
      { lifter: { id: theo.me.id }, rank: 1 },
      { lifter: { id: noor.me.id }, rank: 2 },
    ];
    const board = boardRoutes.read.reply.parse(await noor.api.call(boardRoutes.read, { query: {} }));
    expect(board).toMatchObject({ week: '2027-01-11', rows: [{ ...first, xp: 51, moved: null }, second] });
    const rivalries = rivalryRoutes.list.reply.parse(await noor.api.call(rivalryRoutes.list));
    expect(rivalries).toMatchObject([{ state: 'active', standings: [{ ...first, score: 300 }, second] }]);
  });
});
