import { expect, test } from 'vitest';
import { createCustom, isNameTaken } from './custom';

const traits = {
  name: 'Sled Push',
  primaryMuscle: 'quads',
  secondaryMuscles: [],
  equipment: 'other',
  loadType: 'weighted',
};
const sled = createCustom(traits, [], { id: 'sled', createdAt: 1 });

test('two exercises in the picker never share a name', () => {
  expect(isNameTaken('bench-press', [])).toBe(true);
  expect(isNameTaken('SLED PUSH', [sled])).toBe(true);
  expect(isNameTaken('SLED PUSH', [sled], 'sled')).toBe(false);
  expect(isNameTaken('Sled Push', [{ ...sled, deletedAt: 5 }])).toBe(false);
});

test.each([{ deletedAt: 5 }, { historyOnly: true }])(
  'creating a name again brings back its history: %o',
  (retired) => {
    expect(createCustom(traits, [{ ...sled, ...retired }], { id: 'fresh', createdAt: 9 })).toEqual(sled);
  },
);

test('the main muscle is never also a secondary one', () => {
  const created = createCustom({ ...traits, secondaryMuscles: ['quads', 'calves'] }, [], sled);
  expect(created.secondaryMuscles).toEqual(['calves']);
});
