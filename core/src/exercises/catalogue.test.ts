import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { builtInExercise, catalogue } from './catalogue';
import { MAX_EXERCISE_NAME } from './exercise';

const shippedIds = readFileSync(new URL('../../test/shippedExerciseIds.txt', import.meta.url), 'utf8');

describe('the catalogue', () => {
  it('holds every id that has ever shipped, once', () => {
    const ids = catalogue().map(({ id }) => id);
    expect(ids.sort()).toEqual(shippedIds.trim().split('\n'));
    expect(ids.length).toBeGreaterThanOrEqual(300);
  });

  it('calls the barbell bench press "Bench Press"', () => {
    expect(builtInExercise('bench-press')).toMatchObject({
      name: 'Bench Press',
      equipment: 'barbell',
      primaryMuscle: 'chest',
      loadType: 'weighted',
    });
  });

  it('keeps names within the limit, and a primary muscle out of the secondary ones', () => {
    const faulty = catalogue().filter(
      ({ name, primaryMuscle, secondaryMuscles }) =>
        name.length > MAX_EXERCISE_NAME || secondaryMuscles.includes(primaryMuscle),
    );
    expect(faulty).toEqual([]);
  });

  it('treats the number as help on exactly the assisted exercises', () => {
    const faulty = catalogue().filter(
      ({ name, loadType }) => name.includes('Assisted') !== (loadType === 'assisted'),
    );
    expect(faulty).toEqual([]);
  });
});
