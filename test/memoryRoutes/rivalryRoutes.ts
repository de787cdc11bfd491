import { rankBy } from '@rackmates/core/board/ranks';
import { startOfDayIn } from '@rackmates/core/board/zonedDay';
import { builtInExercise } from '@rackmates/core/exercises/catalogue';
import { gateRefusal, isPremiumAt } from '@rackmates/core/premium/gates';
import { rivalryRoutes, type NewRivalry, type Rivalry } from '@rackmates/core/rivalries/contract';
import { dueAt, WAIT_FOR_RIVALS } from '@rackmates/core/rivalries/rivalry';
import { shiftDay } from '@rackmates/core/time/day';
import { ApiError } from '@rackmates/mobile/src/api/ApiError';
import { refuse, type Serve } from './router';
import { friendsOf, lifterOf, workoutsOf, type Account, type World } from './world';

interface Contest extends Pick<NewRivalry, 'id' | 'metric' | 'muscle'> {
  state: 'pending' | 'active';
  startAt: number;
  endAt: number;
  creator: Account;
  joined: Account[];
  invited: Account[];
}

function scoreOf(member: Account, { metric, muscle, startAt, endAt }: Contest) {
  const isInside = (instant: number | null) => instant !== null && startAt <= instant && instant < endAt;
  const counted = workoutsOf(member).filter(({ state, imported }) => state !== 'discarded' && !imported);
  if (metric === 'sessions') return counted.filter(({ endedAt }) => isInside(endedAt)).length;
  const muscleOf = (id: string) => (member.exercises.get(id)?.value ?? builtInExercise(id))?.primaryMuscle;
  return counted
    .flatMap((workout) => workout.sets)
    .filter(
      (set) => isInside(set.completedAt) && (metric === 'volume' || muscleOf(set.exerciseId) === muscle),
    )
    .reduce((volume, set) => volume + set.reps * set.weightKg, 0);
}

export function serveRivalries(serve: Serve, world: World) {
  const contests = new Map<string, Contest>();

  function seenBy(viewer: Account, contest: Contest): Rivalry {
    const { creator, joined, invited, state, ...terms } = contest;
    const closed = state === 'pending' ? 'cancelled' : 'ended';
    const scores = joined.map((member) => ({ lifter: lifterOf(member), score: scoreOf(member, contest) }));
    return {
      ...terms,
      state: world.now() < dueAt(contest) ? state : closed,
      creator: lifterOf(creator),
      standings: rankBy(scores, ({ score }) => score),
      invited: invited.map(lifterOf),
      myStatus: joined.includes(viewer) ? 'joined' : 'invited',
      unread: 0,
    };
  }

  serve(rivalryRoutes.list, ({ account }) =>
    [...contests.values()]
      .filter(({ joined, invited }) => [...joined, ...invited].includes(account))
      .map((contest) => seenBy(account, contest)),
  );

  serve(rivalryRoutes.create, ({ account, body: { endDay, inviteeIds, ...terms } }) => {
    if (!isPremiumAt(account.profile, world.now())) throw new ApiError(403, gateRefusal('rivalry'));
    const friends = friendsOf(account, world).map(({ friend }) => friend);
    const contest: Contest = contests.get(terms.id) ?? {
      ...terms,
      state: 'pending',
      startAt: world.now() + WAIT_FOR_RIVALS,
      endAt: startOfDayIn(shiftDay(endDay, 1), account.profile.timeZone),
      creator: account,
      joined: [account],
      invited: friends.filter(({ profile }) => inviteeIds.includes(profile.id)),
    };
    contests.set(contest.id, contest);
    return seenBy(account, contest);
  });

  serve(rivalryRoutes.join, ({ account, params }) => {
    const contest = contests.get(params.rivalryId);
    if (!contest?.invited.includes(account)) throw refuse(404, 'not_found', 'That isn’t here any more.');
    if (contest.state === 'pending') Object.assign(contest, { state: 'active', startAt: world.now() });
    contest.invited = contest.invited.filter((other) => other !== account);
    contest.joined.push(account);
    return seenBy(account, contest);
  });
}
