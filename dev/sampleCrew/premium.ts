import { randomUUID } from 'node:crypto';
import { inWeekOrder, newSplit } from '@rackmates/core/splits/building';
import type { Split } from '@rackmates/core/splits/split';
import { PUSH_PULL_LEGS } from '@rackmates/core/splits/starters';
import { editBetween } from '@rackmates/core/sync/edit';
import { dayOf, mondayOf, weekdayOf, type Day } from '@rackmates/core/time/day';
import { DEFAULT_PREFERENCES } from '@rackmates/core/users/preferences';
import type { DevServer } from '../server/devServer';
import { grantPremium } from '../server/grantPremium';
import type { SignedUp } from '../server/signUp';
import { SAMPLE_PEOPLE, type SampleName } from './people';
import { pushChanges } from './upload';

/** Saves a split and makes it the active one. */
export const uploadSplit = (lifter: SignedUp, split: Split): Promise<void> =>
  pushChanges(lifter, [
    { kind: 'split', id: split.id, ...editBetween(undefined, split) },
    {
      kind: 'preferences',
      ...editBetween(DEFAULT_PREFERENCES, { ...DEFAULT_PREFERENCES, activeSplitId: split.id }),
    },
  ]);

/** Push falls today, so that the first launch has a day to start. */
function splitFrom(today: Day): Split {
  const days = PUSH_PULL_LEGS.rotation.map((day, index) => ({
    ...day,
    id: randomUUID(),
    weekday: (weekdayOf(today) + 2 * index) % 7,
  }));
  return {
    ...newSplit(randomUUID(), { name: PUSH_PULL_LEGS.name, days: inWeekOrder(days) }),
    startDate: mondayOf(today),
  };
}

export async function seedPremium(server: DevServer, crew: Record<SampleName, SignedUp>): Promise<void> {
  const payers = Object.values(SAMPLE_PEOPLE).filter((person) => person.premium);
  for (const lifter of Object.values(crew)) {
    if (payers.some(({ handle }) => handle === lifter.me.handle)) await grantPremium(server, lifter);
  }
  await uploadSplit(crew.noor, splitFrom(dayOf(server.clock.now())));
}
