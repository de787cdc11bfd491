import { isPremiumAt } from '@rackmates/core/premium/gates';
import type { Lifter, Me } from '@rackmates/core/users/contract';
import { DEFAULT_PREFERENCES, type Preferences } from '@rackmates/core/users/preferences';
import { levelProgress } from '@rackmates/core/xp/levels';
import { users, type User } from './tables';

/** What a query selects in order to call `toLifter`. */
export const lifterColumns = {
  id: users.id,
  handle: users.handle,
  displayName: users.displayName,
  xp: users.xp,
};

export function toLifter({ id, handle, displayName, xp }: Pick<User, keyof typeof lifterColumns>): Lifter {
  const { level, tier } = levelProgress(xp);
  return { id, handle, displayName, level, tier };
}

export function toMe(user: User, now: number): Me {
  const { email, unit, bodyWeightKg, timeZone, findableByContacts, xp, premiumUntil, createdAt } = user;
  const account = { email, unit, bodyWeightKg, timeZone, findableByContacts, xp, premiumUntil, createdAt };
  return { ...toLifter(user), ...account, isPremium: isPremiumAt(user, now) };
}

export const preferencesOf = ({ preferences, unit }: Pick<User, 'preferences' | 'unit'>): Preferences => ({
  ...DEFAULT_PREFERENCES,
  ...preferences,
  unit,
});
