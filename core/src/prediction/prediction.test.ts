import fc from 'fast-check';
import { expect, test } from 'vitest';
import { aSet } from '../../test/builders';
import { toKg, UNITS } from '../weights/units';
import { isGoldKey, repKeys, weightKeys } from './keys';
import { predictSet } from './predictSet';
import { loadOf, shownLoad } from './situation';

/** Sets written as lifters write them: `60x8 80x5`. */
const sets = (written, unit = 'kg') =>
  (written.match(/\S+/g) ?? []).map((set) => {
    const [weight, reps] = set.split('x').map(Number);
    return aSet({ weightKg: toKg(weight, unit), typedIn: unit, reps });
  });
const given = (sessions, today = '', unit = 'kg') => ({
  sessions: sessions.map((written) => ({ sets: sets(written, unit) })),
  today: sets(today, unit),
  unit,
});
const prefill = (situation) => {
  const set = predictSet(situation);
  return `${shownLoad(set, situation.unit)}x${set.reps}`;
};
const keys = (situation, selected = predictSet(situation)) =>
  weightKeys(situation, selected).map((key) => shownLoad(key, situation.unit));

const anySet = fc
  .tuple(fc.integer({ min: 0, max: 800 }), fc.constantFrom(...UNITS), fc.integer({ min: 1, max: 100 }))
  .map(([plates, typedIn, reps]) => aSet({ weightKg: toKg(plates * 1.25, typedIn), typedIn, reps }));
const anySession = fc.record({ sets: fc.array(anySet, { minLength: 1, maxLength: 6 }) });
const anySituation = fc.record({
  sessions: fc.array(anySession, { maxLength: 5 }),
  today: fc.array(anySet, { maxLength: 4 }),
  unit: fc.constantFrom(...UNITS),
});

test('an exercise never done has no prefill, and rep keys from 1 to 12', () => {
  expect(predictSet(given([]))).toBeNull();
  expect(repKeys([])).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12]);
});

test('accepting every prefill repeats last time exactly, in either unit', () => {
  fc.assert(
    fc.property(anySession, anySituation, (lastTime, { sessions, unit }) => {
      lastTime.sets.forEach((set, position) => {
        const today = lastTime.sets.slice(0, position);
        expect(predictSet({ sessions: [lastTime, ...sessions], today, unit })).toEqual({
          ...loadOf(set),
          reps: set.reps,
        });
      });
    }),
  );
});

test('a lifter of straight sets who went up stays up', () => {
  expect(prefill(given(['80x8 80x8 80x7'], '82.5x6'))).toBe('82.5x6');
  expect(prefill(given([], '60x5'))).toBe('60x5');
});

test('a lifter who ramps up from a new start is offered the usual next weight, and the usual jump', () => {
  const ramping = given(['135x5 185x5 225x5', '135x5 185x5 215x5'], '145x5', 'lb');
  expect(prefill(ramping)).toBe('185x5');
  expect(keys(ramping)).toContain(195);
});

test('the jump from a warm-up is not offered again from the working weight', () => {
  const offered = keys(given(Array(6).fill('42.5x10 82.5x8 82.5x8 82.5x7'), '42.5x10 82.5x8 82.5x8'));
  expect(offered).toContain(85);
  expect(offered.at(-1)).toBeLessThan(100);
});

test('weight keys follow the stack of the machine in use', () => {
  expect(keys(given(['52x10 52x10', '45x10 52x8', '45x12 59x5']))).toEqual(
    expect.arrayContaining([45, 52, 59]),
  );
});

test('there are five ascending weight keys, and tapping one moves none', () => {
  fc.assert(
    fc.property(anySituation, (situation) => {
      const offered = weightKeys(situation, predictSet(situation));
      const shown = keys(situation);
      expect(shown).toEqual([...new Set(shown)].sort((a, b) => a - b));
      expect(offered.filter(({ kg }) => kg >= 0 && kg <= 1000)).toHaveLength(5);
      for (const key of offered) expect(keys(situation, key)).toEqual(shown);
    }),
  );
});

test('a typed weight gets a key of its own', () => {
  expect(keys(given(['80x8']), { kg: 33.3, typedIn: 'kg' })).toContain(33.3);
});

test('a key for a weight from the other unit logs the stored kilograms', () => {
  const inKg = { ...given(['205x5', '225x3'], '', 'lb'), unit: 'kg' };
  expect(weightKeys(inKg, predictSet(inKg))).toContainEqual({ kg: toKg(225, 'lb'), typedIn: 'lb' });
});

test('on an assisted exercise the help is predicted', () => {
  const sessions = [{ sets: [aSet({ weightKg: 0, assistKg: 20, reps: 8 })] }];
  expect(prefill({ sessions, today: [], unit: 'kg' })).toBe('20x8');
});

test('twelve rep keys hold the reps that the lifter does', () => {
  const offered = repKeys(given(['0x30 0x25 0x20', '0x100']).sessions);
  expect(offered).toHaveLength(12);
  expect(offered).toEqual(expect.arrayContaining([20, 25, 30, 100]));
  expect(offered.at(-1)).toBe(100);
});

test('a key is gold when it would beat a record, and never before there is one', () => {
  const bests = { max_weight: 100, est_1rm: 116.666667 };
  expect([5, 6].map((reps) => isGoldKey(bests, { weightKg: 100, reps }))).toEqual([false, true]);
  expect(isGoldKey({}, { weightKg: 100, reps: 5 })).toBe(false);
});
