import { toWorkout } from '@rackmates/core/live/conversion';
import { findRow } from '@rackmates/core/live/draft';
import { UNITS } from '@rackmates/core/weights/units';
import { deleteWorkout } from '@rackmates/mobile/src/store/history/deleteWorkout';
import { loadAllWorkouts } from '@rackmates/mobile/src/store/history/reading';
import { saveWorkout } from '@rackmates/mobile/src/store/history/saveWorkout';
import { selectXp } from '@rackmates/mobile/src/store/history/selectors';
import { edits } from '@rackmates/mobile/src/store/live/editorSlice';
import { discardLive } from '@rackmates/mobile/src/store/live/ending';
import { judgeChange } from '@rackmates/mobile/src/store/live/judging';
import { selectDraft } from '@rackmates/mobile/src/store/live/selectors';
import { selectBests } from '@rackmates/mobile/src/store/records/selectors';
import fc from 'fast-check';
import { expect } from 'vitest';
import { withSet } from '../support/lifting';
import { liveScreen } from '../support/liveScreen';
import { test } from '../support/phoneTest';

const MOVES = {
  log: ({ screen }, { weight, reps }) => screen.log(weight, reps),
  check: ({ screen, row }) => row && screen.check(row.id),
  uncheck: ({ screen, row }) => row && screen.send(edits.rowUnchecked(row.id)),
  editWeight: ({ screen, row }, { weight }) => row && screen.type('load', weight, row.id),
  editReps: ({ screen, row }, { reps }) => row && screen.type('reps', reps, row.id),
  remove: ({ screen, row }) => row && screen.send(edits.rowRemoved(row.id)),
  removeAndUndo({ screen, phone, row }) {
    if (!row) return;
    const blockId = findRow(selectDraft(phone.state), row.id).block.id;
    screen.send(edits.rowRemoved(row.id));
    screen.send(edits.rowRestored({ blockId, index: 0, row }));
  },
  switchUnit: ({ screen }, { unit }) => screen.switchTo(unit),
  finish: ({ screen }) => screen.rows().some((row) => row.completedAt) && screen.finish(),
  discard: ({ phone }) => phone.dispatch(discardLive()),
  deletePast: ({ phone, past }) => past && phone.dispatch(deleteWorkout(past.id)),
  editPast({ phone, past }, { weight, reps }) {
    if (!past) return undefined;
    const workout = withSet(past, past.sets[0].id, { weightKg: weight, reps });
    const entries = phone.dispatch(judgeChange(past, workout)).records.map(({ entry }) => entry);
    return phone.dispatch(saveWorkout({ workout, base: past, entries }));
  },
};

const anyMove = fc.record({
  name: fc.constantFrom('log', 'log', 'check', ...Object.keys(MOVES)),
  pick: fc.nat(),
  // 220.46 lb is 100 kg but for its rounding, and 87.5 × 2 ties with 80 × 5.
  weight: fc.constantFrom(0, 80, 87.5, 100, 102.5, 220.46),
  reps: fc.constantFrom(1, 2, 5, 12, 13),
  unit: fc.constantFrom(...UNITS),
});

/** The rules again, as plainly as they can be put: every lift that ever stood as checked, in the order seen. */
function createReferee() {
  const bests = {};
  const flagged = new Set();
  function see({ id, weightKg, reps }, isLive) {
    const values =
      weightKg === 0
        ? { max_reps: reps }
        : { max_weight: weightKg, ...(reps <= 12 && { est_1rm: weightKg * (1 + reps / 30) }) };
    for (const [kind, value] of Object.entries(values)) {
      if (value <= (bests[kind] ?? 0) + 0.02) continue;
      bests[kind] = value;
      if (isLive) flagged.add(id);
    }
  }
  return { bests, flagged, see };
}

test('no sequence of check, uncheck, edit, delete, discard or unit switch lowers a record, invents one or pays twice', async ({
  newPhone,
  lifter,
}) => {
  await fc.assert(
    fc.asyncProperty(fc.array(anyMove, { minLength: 10, maxLength: 40, size: 'max' }), async (moves) => {
      const phone = newPhone();
      await phone.launch(lifter, { isNew: true });
      const screen = liveScreen(phone, { confirmed: true });
      const referee = createReferee();
      let finished = [];
      await screen.add('bench-press');

      for (const move of moves) {
        const [row, past] = [screen.rows(), finished].map((choices) => choices[move.pick % choices.length]);
        await MOVES[move.name]({ phone, screen, row, past }, move);
        screen.send(edits.keypadDismissed());
        if (!selectDraft(phone.state)) await screen.add('bench-press');

        finished = await phone.dispatch(loadAllWorkouts());
        const [liveSets, pastSets] = [
          toWorkout(selectDraft(phone.state)).sets,
          finished.flatMap(({ sets }) => sets),
        ];
        liveSets.forEach((set) => referee.see(set, true));
        pastSets.forEach((set) => referee.see(set, false));

        const expected = Object.entries<number>(referee.bests).map(([kind, value]) => [
          kind,
          expect.closeTo(value, 1),
        ]);
        expect(selectBests(phone.state)['bench-press'] ?? {}).toEqual(Object.fromEntries(expected));
        for (const set of [...liveSets, ...pastSets]) expect(set.isPr).toBe(referee.flagged.has(set.id));
        const prs = pastSets.filter((set) => referee.flagged.has(set.id)).length;
        expect(selectXp(phone.state)).toBe(50 * finished.length + pastSets.length + 25 * prs);
      }
    }),
  );
});
