import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';

const readExport = (...options: string[]) =>
  promisify(execFile)('npm', [
    'run',
    '-s',
    'read-export',
    '--',
    'core/test/exports/strong-no-unit.csv',
    ...options,
  ]);

test('read-export prints a file’s totals as JSON', async () => {
  const { stdout } = await readExport('--unit', 'lb');
  expect(JSON.parse(stdout)).toEqual({
    workouts: 2,
    sets: 4,
    reps: 27,
    volumeKg: 1330.16,
    matchedSets: 4,
    skipped: 3,
  });
});

test('it fails, naming the option, where the app would ask', async () => {
  await expect(readExport()).rejects.toMatchObject({
    code: 1,
    stdout: '',
    stderr: expect.stringContaining('--unit kg'),
  });
});
