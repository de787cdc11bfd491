import type { ExpoConfig } from 'expo/config';

const PAGE_COLOR = '#0f172a';
const ACTION_COLOR = '#2563eb';

/** Libraries and Expo's template ask for these, and the app uses none of them. */
const UNUSED_ON_ANDROID = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'android.permission.WRITE_CONTACTS',
  'com.google.android.c2dm.permission.RECEIVE',
];

const config: ExpoConfig = {
  name: 'Rackmates',
  slug: 'rackmates',
  scheme: 'rackmates',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: PAGE_COLOR,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: 'app.rackmates',
    supportsTablet: true,
    // Lets the rest timer's notification through Focus modes.
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
  },
  android: {
    package: 'app.rackmates',
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-foreground.png',
      backgroundColor: ACTION_COLOR,
    },
    // Without it Android may deliver the end of a 90-second rest an hour late.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: UNUSED_ON_ANDROID,
  },
  plugins: [
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 120, backgroundColor: PAGE_COLOR }],
    ['./plugins/withStorageSize', { megabytes: 200 }],
    // Plugins change a file in reverse order, so this one has to stand before expo-notifications.
    './plugins/withoutRemotePush',
    ['expo-notifications', { icon: './assets/notification-icon.png', color: ACTION_COLOR }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Rackmates uses the camera when you take a selfie to post after a workout.',
        photosPermission: 'Rackmates opens your photos when you choose a selfie to post after a workout.',
        microphonePermission: false,
      },
    ],
    [
      'expo-calendar',
      {
        calendarPermission:
          'Rackmates adds your split’s sessions to your calendar, and finds them again when you change the split.',
        remindersPermission: false,
      },
    ],
    [
      'expo-contacts',
      {
        contactsPermission:
          'Rackmates sends scrambled copies of your contacts’ email addresses to find friends, and keeps none.',
      },
    ],
  ],
};

export default config;
