import type { Cheer, Heartbeat } from '@rackmates/core/crew/contract';
import type { CustomExercise, ExerciseSettings } from '@rackmates/core/exercises/exercise';
import { isPremiumAt } from '@rackmates/core/premium/gates';
import type { RecordEntry } from '@rackmates/core/records/record';
import type { Split } from '@rackmates/core/splits/split';
import type { HeldWorkout } from '@rackmates/core/sync/mergeWorkout';
import type { Lifter, Me } from '@rackmates/core/users/contract';
import { DEFAULT_PREFERENCES } from '@rackmates/core/users/preferences';
import { digestWorkout } from '@rackmates/core/workouts/digest';
import { levelProgress } from '@rackmates/core/xp/levels';

/** Values by id, each with the stamp of the last write to it. */
export type Stamped<Value> = Map<string, { stamp: number; value: Value }>;

export const createAccount = ({ unit, ...profile }: Omit<Me, 'xp' | 'level' | 'tier' | 'isPremium'>) => ({
  profile,
  preferences: { ...DEFAULT_PREFERENCES, unit },
  stamp: 0,
  receipts: new Set<string>(),
  workouts: new Map() as Stamped<HeldWorkout>,
  entries: new Map() as Stamped<RecordEntry>,
  exercises: new Map() as Stamped<CustomExercise>,
  exerciseSettings: new Map() as Stamped<ExerciseSettings>,
  splits: new Map() as Stamped<Split>,
  /** When this lifter asked each other one to be friends. Two who have both asked are friends. */
  asked: new Map<string, number>(),
  heartbeat: null as (Heartbeat & { at: number }) | null,
  cheers: [] as Cheer[],
});

export type Account = ReturnType<typeof createAccount>;

export interface World {
  now: () => number;
  /** By address. */
  accounts: Map<string, Account>;
  codes: Map<string, string>;
  /** Addresses by token. */
  sessions: Map<string, string>;
}

export const valuesOf = <Value>(table: Stamped<Value>) => [...table.values()].map(({ value }) => value);

export const workoutsOf = (account: Account) =>
  valuesOf(account.workouts).filter((held) => held !== 'deleted');

export const earningsOf = (account: Account) =>
  workoutsOf(account)
    .map(digestWorkout)
    .filter(({ xp }) => xp > 0);

export const xpIn = (earnings: { xp: number }[]) => earnings.reduce((sum, { xp }) => sum + xp, 0);

export function lifterOf(account: Account): Lifter {
  const { id, handle, displayName } = account.profile;
  const { level, tier } = levelProgress(xpIn(earningsOf(account)));
  return { id, handle, displayName, level, tier };
}

export const meOf = (account: Account, { now }: World): Me => ({
  ...account.profile,
  ...lifterOf(account),
  unit: account.preferences.unit,
  xp: xpIn(earningsOf(account)),
  isPremium: isPremiumAt(account.profile, now()),
});

export const friendsOf = (account: Account, { accounts }: World) =>
  [...accounts.values()].flatMap((friend) => {
    const [mine, theirs] = [account.asked.get(friend.profile.id), friend.asked.get(account.profile.id)];
    return mine === undefined || theirs === undefined ? [] : { friend, since: Math.max(mine, theirs) };
  });
