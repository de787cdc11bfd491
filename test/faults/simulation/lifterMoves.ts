import type { RecordEntry } from '@rackmates/core/records/record';
import { shiftDay } from '@rackmates/core/time/day';
import { DAY } from '@rackmates/core/time/spans';
import type { SetEntry, Workout } from '@rackmates/core/workouts/workout';
import { changePreferences, saveCustomExercise } from '@rackmates/mobile/src/store/account/thunks';
import { deleteWorkout } from '@rackmates/mobile/src/store/history/deleteWorkout';
import { importWorkouts } from '@rackmates/mobile/src/store/history/importWorkouts';
import { loadAllDigests, loadWorkout } from '@rackmates/mobile/src/store/history/reading';
import { saveWorkout } from '@rackmates/mobile/src/store/history/saveWorkout';
import { aCustomExercise } from '../../../core/test/exerciseBuilders';
import { aWorkout } from '../../../core/test/builders';
import { checkSet, endWorkout, liveWorkoutOn, recordsSetBy, withSet } from '../../support/lifting';
import { pick, type Move, type Turn } from './turn';

const setFact = (workoutId: string, set: SetEntry) => ({ [`set ${workoutId} ${set.id}`]: set.weightKg });

const entryFacts = (entries: RecordEntry[]) =>
  Object.fromEntries(entries.map(({ id }) => [`entry ${id}`, true]));

function check({ phone, ledger }: Turn, lift: Partial<SetEntry>) {
  const { workoutId, set, entries } = checkSet(phone, lift);
  const flag = set.isPr && { [`flag ${workoutId} ${set.id}`]: true };
  ledger.claim(phone, { ...setFact(workoutId, set), ...entryFacts(entries), ...flag });
}

function save({ phone, ledger }: Turn, base: Workout, workout: Workout, facts: Record<string, unknown>) {
  const entries = recordsSetBy(phone, base, workout);
  const saving = phone.dispatch(
    saveWorkout({ workout, entries, base: base.state === 'live' ? undefined : base }),
  );
  ledger.claim(phone, { ...facts, ...entryFacts(entries) }, saving);
}

function removeSet(turn: Turn, workout: Workout) {
  const set = pick(workout.sets, turn.dice);
  if (!set) return;
  const sets = workout.sets.filter((other) => other !== set);
  save(turn, workout, { ...workout, sets }, { [`set ${workout.id} ${set.id}`]: undefined });
  if (workout.state === 'live') turn.unchecked.set(workout.id, set);
}

function editSet(turn: Turn, workout: Workout) {
  const set = pick(workout.sets, turn.dice);
  const weightKg = turn.dice / 4;
  if (set)
    save(turn, workout, withSet(workout, set.id, { weightKg }), setFact(workout.id, { ...set, weightKg }));
}

const onLive =
  (move: (turn: Turn, workout: Workout) => void): Move =>
  (turn) => {
    const live = liveWorkoutOn(turn.phone);
    if (live) move(turn, live);
  };

const onPast =
  (move: (turn: Turn, workout: Workout) => void): Move =>
  async (turn) => {
    const { dispatch } = turn.phone;
    const digest = pick(await dispatch(loadAllDigests()), turn.dice >> 2);
    const workout = digest && (await dispatch(loadWorkout(digest.id)));
    if (workout && turn.phone.isRunning) move(turn, workout);
  };

/** Each with how often it is made. */
export const lifterMoves: Record<string, [weight: number, Move]> = {
  checkSet: [
    14,
    (turn) => {
      const exerciseId = pick(
        ['bench-press', 'squat', ...Object.keys(turn.phone.state.account.exercises)],
        turn.dice,
      );
      check(turn, { exerciseId, weightKg: turn.dice / 4, reps: 1 + (turn.dice % 15) });
    },
  ],
  uncheckSet: [3, onLive(removeSet)],
  checkAgain: [
    3,
    onLive((turn, { id, sets }) => {
      const set = turn.unchecked.get(id);
      if (set && !sets.some((held) => held.id === set.id)) check(turn, set);
    }),
  ],
  editLiveSet: [3, onLive(editSet)],
  finish: [
    7,
    onLive(({ phone, ledger }, { id, sets }) =>
      ledger.claim(phone, { [`${sets.length > 0 ? 'finish' : 'discard'} ${id}`]: true }, endWorkout(phone)),
    ),
  ],
  discard: [
    1,
    onLive(({ phone, ledger }, { id }) =>
      ledger.claim(phone, { [`discard ${id}`]: true }, endWorkout(phone, { state: 'discarded' })),
    ),
  ],
  editPastSet: [6, onPast(editSet)],
  removePastSet: [2, onPast(removeSet)],
  rename: [
    2,
    onPast((turn, past) =>
      save(turn, past, { ...past, name: `${turn.dice}` }, { [`name ${past.id}`]: `${turn.dice}` }),
    ),
  ],
  redate: [2, onPast((turn, past) => save(turn, past, { ...past, day: shiftDay(past.day, -turn.dice) }, {}))],
  deleteWorkout: [
    1,
    onPast(({ phone, ledger }, { id }) =>
      ledger.claim(phone, { [`deletion ${id}`]: true }, phone.dispatch(deleteWorkout(id))),
    ),
  ],
  importWorkout: [
    2,
    ({ phone, ledger, dice }) => {
      const startedAt = phone.clock.now() - dice * DAY;
      const workout = aWorkout({ imported: true, startedAt, sets: [{ weightKg: dice / 4 }] });
      const entries = recordsSetBy(phone, { ...workout, sets: [] }, workout);
      const facts = Object.assign(
        entryFacts(entries),
        ...workout.sets.map((set) => setFact(workout.id, set)),
      );
      ledger.claim(phone, facts, phone.dispatch(importWorkouts({ workouts: [workout], entries })));
    },
  ],
  saveExercise: [
    2,
    ({ phone, ledger, dice }) => {
      const held = pick([undefined, ...Object.values(phone.state.account.exercises)], dice);
      const exercise = { ...(held ?? aCustomExercise()), name: `Lift ${dice}` };
      phone.dispatch(saveCustomExercise(exercise));
      ledger.claim(phone, { [`exercise ${exercise.id}`]: exercise.name });
    },
  ],
  changeRest: [
    1,
    ({ phone, ledger, dice }) => {
      const restSeconds = 100 + (dice % 800);
      phone.dispatch(changePreferences({ restSeconds }));
      ledger.claim(phone, { rest: restSeconds });
    },
  ],
};
