import { generateKeyPairSync } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { connectStores } from './stores';

// These clients hold the stores' real addresses, so nothing here may ask one about a purchase.

function aFile(content) {
  const folder = mkdtempSync(join(tmpdir(), 'rackmates-key-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  writeFileSync(join(folder, 'key'), content);
  return join(folder, 'key');
}

const key = generateKeyPairSync('ec', { namedCurve: 'P-256' }).privateKey.export({
  type: 'pkcs8',
  format: 'pem',
});

test('only a store that is set up gets a client', () => {
  const client = { lookUp: expect.any(Function) };
  const apple = {
    APP_STORE_BUNDLE_ID: 'app',
    APP_STORE_ISSUER_ID: 'us',
    APP_STORE_KEY_ID: '1',
    APP_STORE_KEY_FILE: aFile(key),
  };
  const account = JSON.stringify({ client_email: 'server@example.com', private_key: key });
  expect(connectStores({})).toEqual({});
  expect(connectStores(apple)).toEqual({ apple: client });
  expect(connectStores({ PLAY_STORE_PACKAGE: 'app', PLAY_STORE_KEY_FILE: aFile(account) })).toEqual({
    google: client,
  });
});

test('a store that is half set up is named at start', () => {
  expect(() => connectStores({ APP_STORE_BUNDLE_ID: 'app' })).toThrow('APP_STORE_KEY_ID is missing');
  expect(() => connectStores({ PLAY_STORE_PACKAGE: 'app', PLAY_STORE_KEY_FILE: aFile(key) })).toThrow(
    'PLAY_STORE_KEY_FILE must be a readable file that holds a service account’s key',
  );
});
