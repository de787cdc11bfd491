import { execFile } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { beforeAll, expect, test } from 'vitest';

const ROOT = join(import.meta.dirname, '../..');

/** Every permission that the app or one of its Expo modules may declare, with what needs it. */
const ANDROID_PERMISSIONS = {
  ACCESS_NETWORK_STATE: 'noticing that the phone is offline',
  CAMERA: 'taking a selfie',
  INTERNET: 'reaching our server',
  MODIFY_AUDIO_SETTINGS: 'playing the rest chime over music',
  POST_NOTIFICATIONS: 'rest and crew alerts',
  READ_CALENDAR: 'finding our own events again',
  READ_CONTACTS: 'finding friends',
  RECEIVE_BOOT_COMPLETED: 'keeping a scheduled alert over a restart',
  SCHEDULE_EXACT_ALARM: 'ending a rest on time',
  VIBRATE: 'haptics',
  WRITE_CALENDAR: 'scheduling a split',
  WRITE_EXTERNAL_STORAGE: 'the camera on Android 9 and older',
};

async function ask(tool: string, ...args: string[]) {
  const { stdout } = await promisify(execFile)(join(ROOT, 'node_modules/.bin', tool), [...args, '--json'], {
    cwd: join(ROOT, 'mobile'),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  return JSON.parse(stdout);
}

let generated, apple, android;
beforeAll(async () => {
  [generated, apple, android] = await Promise.all([
    ask('expo', 'config', '--type', 'introspect').then((config) => config._internal.modResults),
    ask('expo-modules-autolinking', 'resolve', '--platform', 'apple'),
    ask('expo-modules-autolinking', 'resolve', '--platform', 'android'),
  ]);
});

test('iOS asks only for the calendar, camera, contacts and photos, each with our own reason', () => {
  const reasons = Object.entries(generated.ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
  const ours = expect.stringMatching(/^Rackmates /);
  expect(Object.fromEntries(reasons)).toEqual({
    NSCalendarsFullAccessUsageDescription: ours,
    NSCalendarsUsageDescription: ours,
    NSCameraUsageDescription: ours,
    NSContactsUsageDescription: ours,
    NSPhotoLibraryUsageDescription: ours,
  });
});

test('iOS declares no background mode', () => {
  expect(generated.ios.infoPlist.UIBackgroundModes).toBeUndefined();
});

test('iOS declares only the time-sensitive notifications entitlement', () => {
  expect(generated.ios.entitlements).toEqual({
    'com.apple.developer.usernotifications.time-sensitive': true,
  });
});

test('Android declares only permissions that the app uses', () => {
  const own = generated.android.manifest.manifest['uses-permission'].map((entry) => entry.$);
  const fromModules = android.modules
    .flatMap((module) => module.projects ?? [])
    .map(({ sourceDir }) => join(sourceDir, 'src/main/AndroidManifest.xml'))
    .filter((manifest) => existsSync(manifest))
    .flatMap((manifest) => [
      ...readFileSync(manifest, 'utf8').matchAll(/<uses-permission\s+android:name="(.+?)"/g),
    ])
    .map(([, name]) => name);
  const declared = new Set([...own.map((entry) => entry['android:name']), ...fromModules]);
  for (const entry of own) if (entry['tools:node'] === 'remove') declared.delete(entry['android:name']);

  expect([...declared].sort()).toEqual(
    Object.keys(ANDROID_PERMISSIONS).map((name) => `android.permission.${name}`),
  );
});

test('Android has room for years of training', () => {
  const size = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '200' };
  expect(generated.android.gradleProperties).toContainEqual(size);
});

test('autolinking finds the billing module on both platforms', () => {
  const billingIn = ({ modules }) => modules.find(({ packageName }) => packageName === 'store-billing');
  expect(billingIn(apple)).toMatchObject({
    pods: [{ podName: 'StoreBilling' }],
    modules: [{ class: 'StoreBillingModule' }],
  });
  expect(billingIn(android).projects).toMatchObject([
    { modules: [{ classifier: 'app.rackmates.billing.StoreBillingModule' }] },
  ]);
});
