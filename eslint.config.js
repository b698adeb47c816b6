import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import { builtinModules } from 'node:module';
import tseslint from 'typescript-eslint';

/** The workspaces that each one may import. Anyone may import `protocol`. */
const MAY_IMPORT = {
  'apps/app': ['core', 'editor'],
  'apps/cli': ['core', 'server'],
  'apps/server': ['markdown'],
  'apps/reader': ['crypto', 'markdown'],
  'packages/editor': ['markdown'],
  'packages/core': ['formats', 'markdown', 'crypto'],
  'packages/formats': ['markdown'],
  'packages/markdown': [],
  'packages/crypto': [],
  'packages/protocol': [],
};
const RUNS_ON_NODE = ['apps/cli', 'apps/server'];

const importRules = Object.entries(MAY_IMPORT).map(([folder, allowed]) => ({
  files: [`${folder}/src/**`],
  ignores: ['**/*.test.ts'],
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          {
            regex: `^@shn/(?!(${['protocol', ...allowed].join('|')})(/|$))`,
            message: `${folder} may import only: ${['protocol', ...allowed].join(', ')}.`,
          },
          { regex: '^(\\.\\./)+.*\\bsrc/', message: 'Import another workspace by its name.' },
          !RUNS_ON_NODE.includes(folder) && {
            regex: `^(node:|(${builtinModules.join('|')})$)`,
            message: 'This code also runs on phones and in browsers.',
          },
          folder !== 'apps/app' && {
            regex: '^(react|expo)(-|/|$)',
            message: 'React and Expo belong to the app.',
          },
        ].filter(Boolean),
      },
    ],
  },
}));

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.expo',
    'apps/app/{public,public-web,android,ios}',
    'test-results',
  ]),
  js.configs.recommended,
  {
    files: ['**/*.{ts,tsx}'],
    extends: [tseslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { process: 'readonly', console: 'readonly' } },
  },
  {
    files: ['apps/app/*.js', 'apps/app/plugins/*.js'],
    languageOptions: { sourceType: 'commonjs' },
  },
  ...importRules,
  {
    files: ['packages/core/src/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...[
          ...['fetch', 'WebSocket', 'crypto', 'navigator', 'self', 'indexedDB'],
          ...['setTimeout', 'setInterval', 'performance'],
        ].map((name) => ({ name, message: 'The core reaches the world through its ports.' })),
      ],
    },
  },
  { files: ['apps/app/src/**'], extends: [reactHooks.configs.flat.recommended] },
);
