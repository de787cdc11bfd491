import { expect, test } from 'vitest';
import { catalogue } from './catalogue';
import { browseSections, passesFilter } from './pickerSections';

const idsOf = (exercises) => exercises.map(({ id }) => id);

test('recent exercises come first, then the most used of the rest, and each is listed once', () => {
  const trained = idsOf(catalogue().slice(0, 10));
  const usage = Object.fromEntries(
    trained.map((id, index) => [id, { lastAt: 100 - index, workouts: 1 + index }]),
  );
  const sections = browseSections(catalogue(), (id) => usage[id]);
  expect(idsOf(sections[0].exercises)).toEqual(trained.slice(0, 8));
  expect(idsOf(sections[1].exercises)).toEqual([trained[9], trained[8]]);
  expect(sections.flatMap(({ exercises }) => idsOf(exercises)).sort()).toEqual(idsOf(catalogue()).sort());
});

test('a new lifter is offered the big lifts first', () => {
  const listed = browseSections(catalogue(), () => undefined).flatMap(({ exercises }) => idsOf(exercises));
  expect(listed.slice(0, 3)).toEqual(['bench-press', 'squat', 'deadlift']);
});

test('a muscle and an equipment chip narrow the list together', () => {
  const shown = catalogue().filter((exercise) =>
    passesFilter(exercise, { muscle: 'calves', equipment: 'smith' }),
  );
  expect(idsOf(shown)).toEqual(['smith-machine-calf-raise']);
});
