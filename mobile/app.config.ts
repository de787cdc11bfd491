import type { ExpoConfig } from 'expo/config';

const PAGE_COLOR = '#0f172a';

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
  ios: { bundleIdentifier: 'app.rackmates', supportsTablet: true },
  android: {
    package: 'app.rackmates',
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-foreground.png',
      backgroundColor: '#2563eb',
    },
  },
  plugins: [
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 120, backgroundColor: PAGE_COLOR }],
  ],
};

export default config;
