const { transform } = require('jest-expo/jest-preset');

const babel = [
  'babel-jest',
  {
    configFile: require.resolve('./babel.config.js'),
    caller: { name: 'metro', bundler: 'metro', platform: 'android', engine: 'hermes' },
  },
];

module.exports = {
  preset: 'jest-expo/android',
  testMatch: ['<rootDir>/tests/**/*.test.{ts,tsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['./tests/support/setup.ts'],
  transform: { ...transform, '\\.[jt]sx?$': babel, '\\.mjs$': babel },
  // Many packages ship only ES modules or React Native's dialect, so all but these are compiled.
  transformIgnorePatterns: [
    'node_modules/(better-sqlite3|bindings|ws|react|react-test-renderer|@babel)/',
  ],
  moduleNameMapper: {
    '^expo-(sqlite|secure-store|file-system|network|crypto|document-picker|image-picker|notifications|print|sharing|local-authentication|screen-capture)$':
      '<rootDir>/tests/native/expo-$1.ts',
    '^react-native-quick-crypto$': '<rootDir>/tests/native/quick-crypto.ts',
    '^react-native-zip-archive$': '<rootDir>/tests/native/zip-archive.ts',
    '^react-native-worklets$': 'react-native-worklets/lib/module/mock',
    '/PageWebView$': '<rootDir>/tests/native/PageWebView.tsx',
    '^isomorphic-webcrypto/src/react-native$': '<rootDir>/src/platform/webcrypto-for-yjs.ts',
    '^ws$': require.resolve('ws'),
  },
  // The first test of a cold run compiles React Native.
  testTimeout: 180_000,
  maxWorkers: 2,
};
