const { join } = require('node:path');

const SCRIPTS = '\\.[jt]sx?$';
// These ship as ES modules or uncompiled source, which Metro would transform too.
const UNCOMPILED =
  '@?react-native|@?expo|@react-navigation|standard-navigation|@reduxjs|react-redux|immer|@shopify|@gorhom|d3-|internmap|jest-expo';

function project(platform) {
  const { watchPlugins: _forWatchMode, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, { caller }] = preset.transform[SCRIPTS];
  const babel = [transformer, { caller, presets: ['babel-preset-expo'] }];
  return {
    ...preset,
    rootDir: join(__dirname, '../..'),
    roots: [__dirname],
    testMatch: ['**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver',
    transform: { ...preset.transform, [SCRIPTS]: babel, '\\.mjs$': babel },
    transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED})`],
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: [join(__dirname, 'nativeViews.ts')],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(project),
  testTimeout: 240_000,
  maxWorkers: 2,
};
