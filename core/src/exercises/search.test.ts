import { expect, test } from 'vitest';
import { builtInExercise, catalogue } from './catalogue';
import { createSearch } from './search';

const search = createSearch([
  ...catalogue(),
  { ...builtInExercise('squat'), id: 'own', name: 'Жим Арнольда' },
]);
const find = (typed, used = []) => search(typed, (id) => used.includes(id)).map(({ name }) => name);

test.each([
  ['rdl', 'Romanian Deadlift'],
  ['ohp', 'Overhead Press'],
  ['benhc', 'Bench Press'],
  ['ben', 'Bench Press'],
  ['dedlift', 'Deadlift'],
  ['pullups', 'Pull Up'],
  ['lat pull d', 'Lat Pulldown'],
  ['incline db', 'Incline Dumbbell Press'],
  ['жим', 'Жим Арнольда'],
])('“%s” finds %s first', (typed, name) => {
  expect(find(typed)[0]).toBe(name);
});

test('what the lifter has trained comes before what they have not', () => {
  expect(find('row', ['pendlay-row'])[0]).toBe('Pendlay Row');
});

test('a typo is forgiven only when nothing is spelt that way', () => {
  expect(find('bend')).not.toContain('Band Row');
  expect(find('tyre flip')).toEqual([]);
});
