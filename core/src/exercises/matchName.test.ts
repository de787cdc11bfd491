import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { catalogue } from './catalogue';
import { keysOf, matchBuiltIn } from './matchName';

test('no name or alias could mean two exercises', () => {
  const keys = catalogue().flatMap((exercise) => [...new Set(keysOf(exercise))]);
  expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual([]);
});

test('the names that lifters commonly use in Strong, Hevy and FitNotes all match', () => {
  const names = readFileSync(new URL('../../test/namesInOtherApps.txt', import.meta.url), 'utf8');
  expect(
    names
      .trim()
      .split('\n')
      .filter((name) => !matchBuiltIn(name)),
  ).toEqual([]);
});

test.each([
  ['Bench Press (Barbell)', 'bench-press'],
  ['Flat Barbell Bench Press', 'bench-press'],
  ['Bench Press (Dumbbell)', 'dumbbell-bench-press'],
  ['Bench Press (Smith Machine)', 'smith-machine-bench-press'],
  ['Lateral Dumbbell Raise', 'lateral-raise'],
  ['one-arm DB rows', 'dumbbell-row'],
  ['Pullups (Weighted)', 'pull-up'],
  ['Pull Up (Assisted)', 'assisted-pull-up'],
  ['Cable Twist (Down to up)', 'low-cable-woodchop'],
  ['Cable Twist (Up to down)', 'high-cable-woodchop'],
])('word order and spelling aside, %s is %s', (name, id) => {
  expect(matchBuiltIn(name)?.id).toBe(id);
});

test.each([
  ['Press de Banca Inclinado (Mancuerna)', 'incline-dumbbell-press'],
  ['Remo Inclinado (Barra)', 'barbell-row'],
  ['Supino (Halter)', 'dumbbell-bench-press'],
  ['Puxada Alta na Polia (Máquina)', 'lat-pulldown'],
  ['Barra Fixa', 'pull-up'],
  ['Soulevé de Terre Roumain (Haltère)', 'dumbbell-romanian-deadlift'],
  ['Presse Épaules Assis (Machine)', 'machine-shoulder-press'],
  ['Bankdrücken (Langhantel)', 'bench-press'],
  ['Sitzendes Rudern am Kabelzug - V-Griff (Kabel)', 'close-grip-cable-row'],
])('translated, %s is %s', (name, id) => {
  expect(matchBuiltIn(name)?.id).toBe(id);
});

test.each([
  'Squat A',
  'Sentadilla con Cadenas',
  'Bench Press (Kettlebell)',
  'Benhc Press',
  'Bench Press with Chains',
  'Press',
  'Dumbbell',
  '',
])('a near miss is no match: “%s”', (name) => expect(matchBuiltIn(name)).toBeUndefined());

test.each([
  ['Panca Piana (Bilanciere)', 'bench-press'],
  ['Stacco da Terra Rumeno (Bilanciere)', 'romanian-deadlift'],
  ['Trazione (Assistita)', 'assisted-pull-up'],
])('the Italian name “%s” matches %s', (name, expectedId) => {
  expect(matchBuiltIn(name)?.id).toBe(expectedId);
});
