import type { Exercise } from '../../exercises/exercise';
import { raiseBests, type Bests, type Lift, type RecordEntry } from '../../records/record';
import type { FileSet } from '../read/exportFile';

/** Other apps write an assisted lift's help as its weight. Our own export states a load type, and keeps the two apart. */
export const liftOf = (
  { reps, weightKg, assistKg, exercise }: FileSet,
  { loadType }: Exercise,
): Required<Lift> =>
  loadType === 'assisted' && exercise.load === ''
    ? { reps, weightKg: 0, assistKg: weightKg }
    : { reps, weightKg, assistKg };

/** The records as they stood at each point of a walk through history, oldest first. */
export function openRecordBook(held: readonly RecordEntry[]) {
  const coming = [...held].sort((one, other) => other.achievedAt - one.achievedAt);
  const bests = new Map<string, Bests>();
  const bestsOf = (exerciseId: string) => bests.get(exerciseId) ?? {};
  const raise = (exerciseId: string, lift: Lift) =>
    void bests.set(exerciseId, raiseBests(bestsOf(exerciseId), lift));

  /** Takes in the account's own records up to that instant. */
  function turnTo(instant: number) {
    for (let next = coming.at(-1); next && next.achievedAt <= instant; next = coming.at(-1)) {
      raise(next.exerciseId, next);
      coming.pop();
    }
  }

  return { bestsOf, raise, turnTo };
}
