import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { runExpoExport } from '../support/expoExport';

let output;

beforeAll(async () => {
  output = await mkdtemp(join(tmpdir(), 'rackmates-bundles-'));
  // Minifying and compiling to bytecode add minutes and change nothing about what goes in.
  const flags = '--platform ios --platform android --source-maps --no-minify --no-bytecode'.split(' ');
  await runExpoExport(join(import.meta.dirname, '../../mobile'), [...flags, '--output-dir', output], {
    NODE_ENV: 'production',
    EXPO_PUBLIC_API_URL: 'https://rackmates.invalid',
  });
}, 900_000);

afterAll(() => rm(output, { recursive: true }));

const readJson = async (path) => JSON.parse(await readFile(join(output, path), 'utf8'));

test.each(['ios', 'android'])(
  'the production %s bundle holds nothing from dev, test or the server',
  async (platform) => {
    const { fileMetadata } = await readJson('metadata.json');
    const { sources } = await readJson(`${fileMetadata[platform].bundle}.map`);
    const ours = sources.filter((source) => /\.tsx?$/.test(source) && !source.includes('node_modules'));

    expect(ours).toContain('/mobile/src/services/billing/storeBilling.ts');
    expect(
      ours.filter((source) => !/^\/(mobile|core\/src)\//.test(source) || source.includes('.test.')),
    ).toEqual([]);
  },
);
