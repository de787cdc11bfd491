import { raiseBests, type Bests } from '@rackmates/core/records/record';
import type { ChangesPage } from '@rackmates/core/sync/contract';
import { workoutOf } from '@rackmates/core/sync/mergeWorkout';
import { DEFAULT_PREFERENCES } from '@rackmates/core/users/preferences';
import { loadAllWorkouts } from '@rackmates/mobile/src/store/history/reading';
import { selectXp } from '@rackmates/mobile/src/store/history/selectors';
import { loadRecordEntries } from '@rackmates/mobile/src/store/records/loadRecordEntries';
import { expect } from 'vitest';
import type { Phone } from '../../support/phone';
import type { Ledger } from './ledger';

const sorted = <Item extends { id: string }>(items: Item[]) =>
  items.toSorted((one, other) => one.id.localeCompare(other.id));

const finishedIn = (server: ChangesPage) =>
  sorted(server.workouts.filter(({ state }) => state === 'finished'));

/** The server holds every act that a phone stored, unless a later act of the lifter's undid it. */
export function expectNothingLost(server: ChangesPage, ledger: Ledger) {
  for (const subject of ledger.subjects()) {
    const [kind = '', id = '', setId] = subject.split(' ');
    const workout = server.workouts.find((held) => held.id === id);
    const set = workout?.sets.find((held) => held.id === setId);
    const isDeleted = server.deletedWorkoutIds.includes(id);
    const isDiscarded = workout?.state === 'discarded' && ledger.claimsOn(`discard ${id}`).length > 0;
    const isMoot =
      kind === 'discard' || (kind === 'flag' && !set) || (kind !== 'deletion' && (isDeleted || isDiscarded));
    const { restSeconds } = server.preferences;
    const found: Record<string, unknown> = {
      set: set?.weightKg,
      flag: set?.isPr || undefined,
      name: workout?.name === 'Push' ? undefined : workout?.name,
      finish: (workout?.state === 'finished' && !workout.provisional) || undefined,
      deletion: isDeleted || undefined,
      entry: server.entries.some((entry) => entry.id === id) || undefined,
      exercise: server.exercises.find((exercise) => exercise.id === id)?.name,
      rest: restSeconds === DEFAULT_PREFERENCES.restSeconds ? undefined : restSeconds,
    };
    if (!isMoot) expect(ledger.allowedValues(subject), subject).toContain(found[kind]);
  }
  for (const id of server.deletedWorkoutIds) expect(ledger.claimsOn(`deletion ${id}`)).not.toEqual([]);
}

export function expectSoundTotals(server: ChangesPage) {
  const sets = server.workouts.flatMap((workout) => workout.sets);
  expect(new Set(sets.map(({ id }) => id)).size, 'distinct sets').toBe(sets.length);
  const isBacked = (setId: string) => server.entries.some((entry) => entry.setId === setId);
  let xp = 0;
  for (const workout of finishedIn(server).filter(({ imported }) => !imported)) {
    if (workout.sets.length > 0) xp += 50;
    for (const { id, isPr } of workout.sets) xp += isPr && isBacked(id) ? 26 : 1;
  }
  expect(server.me.xp, 'XP').toBe(xp);
}

export function expectNoRecordFell(before: Record<string, Bests>, after: Record<string, Bests>) {
  for (const [exerciseId, bests] of Object.entries(before === after ? {} : before)) {
    for (const [kind, value] of Object.entries(bests))
      expect(after[exerciseId]?.[kind]).toBeGreaterThanOrEqual(value);
  }
}

export async function expectAgreement(server: ChangesPage, phone: Phone) {
  const bests: Record<string, Bests> = {};
  for (const entry of server.entries)
    bests[entry.exerciseId] = raiseBests(bests[entry.exerciseId] ?? {}, entry);
  const { account, records, queue, imports } = phone.state;
  expect([...queue, ...imports]).toEqual([]);
  expect(sorted(await phone.dispatch(loadAllWorkouts()))).toEqual(finishedIn(server).map(workoutOf));
  expect(sorted(await phone.dispatch(loadRecordEntries()))).toEqual(sorted(server.entries));
  expect(records.bests).toEqual(bests);
  expect(sorted(Object.values(account.exercises))).toEqual(sorted(server.exercises));
  expect(account.preferences).toEqual(server.preferences);
  expect(selectXp(phone.state)).toBe(server.me.xp);
}
