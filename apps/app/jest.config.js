const { readdirSync } = require('node:fs');
const { transform } = require('jest-expo/jest-preset');

const STAND_INS = readdirSync(`${module.path}/tests/native`).flatMap(
  (file) => /^expo-(.+)\.ts$/.exec(file)?.[1] ?? [],
);

function project(platform) {
  const babel = [
    'babel-jest',
    {
      configFile: require.resolve('./babel.config.js'),
      plugins: ['@babel/plugin-transform-dynamic-import'],
      caller: { name: 'metro', bundler: 'metro', platform, engine: 'hermes' },
    },
  ];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: module.path,
    testMatch: ['<rootDir>/tests/**/*.test.{ts,tsx}'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['./tests/support/setup.ts'],
    transform: { ...transform, '\\.[jt]sx?$': babel, '\\.mjs$': babel },
    // Many packages ship only ES modules or React Native's dialect, so all but these are compiled.
    transformIgnorePatterns: [
      'node_modules/(better-sqlite3|bindings|ws|react|react-test-renderer|@babel)/',
    ],
    moduleNameMapper: {
      [`^expo-(${STAND_INS.join('|')})$`]: '<rootDir>/tests/native/expo-$1.ts',
      '/android-system$': '<rootDir>/tests/native/android-system.ts',
      '^react-native-keyboard-controller$': '<rootDir>/tests/native/keyboard-controller.tsx',
      '^react-native-quick-crypto$': '<rootDir>/tests/native/quick-crypto.ts',
      '^react-native-zip-archive$': '<rootDir>/tests/native/zip-archive.ts',
      '^react-native-worklets$': 'react-native-worklets/lib/module/mock',
      '/PageWebView$': '<rootDir>/tests/native/PageWebView.tsx',
      '^isomorphic-webcrypto/src/react-native$': '<rootDir>/src/platform/webcrypto-for-yjs.ts',
      '^ws$': require.resolve('ws'),
    },
  };
}

module.exports = {
  projects: ['android', 'ios'].map(project),
  // The first test of a cold run compiles React Native.
  testTimeout: 180_000,
  maxWorkers: 2,
};
