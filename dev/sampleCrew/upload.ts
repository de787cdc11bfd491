import { workoutEdit, type Change } from '@rackmates/core/sync/change';
import { syncRoutes } from '@rackmates/core/sync/contract';
import { MAX_ITEMS_PER_PUSH } from '@rackmates/core/sync/limits';
import { randomUUID } from 'node:crypto';
import type { SignedUp } from '../server/signUp';
import type { LoggedWorkout } from './training';

type Sender = Pick<SignedUp, 'api'>;

/** Sends changes as a phone's queue would, and throws if any is refused. */
export async function pushChanges({ api }: Sender, changes: Change[]): Promise<void> {
  for (let start = 0; start < changes.length; start += MAX_ITEMS_PER_PUSH) {
    const items = changes
      .slice(start, start + MAX_ITEMS_PER_PUSH)
      .map((change) => ({ id: randomUUID(), change }));
    const { verdicts } = await api.call(syncRoutes.push, { body: { items } });
    const refusal = verdicts.find((verdict) => verdict.refusal)?.refusal;
    if (refusal) throw new Error(`The server refused a change: ${refusal.message}`);
  }
}

export const uploadTraining = (lifter: Sender, training: LoggedWorkout[]): Promise<void> =>
  pushChanges(
    lifter,
    training.map(({ workout, entries }) => workoutEdit(workout, entries)),
  );
