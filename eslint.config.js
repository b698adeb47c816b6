import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

/** Code that a phone runs on Hermes. The editor's page runs in a web view, and so has a browser. */
const ON_HERMES = {
  files: ['apps/app/src/**', 'packages/{core,crypto,formats,protocol,markdown}/src/**'],
  ignores: [
    '**/*.{web,test}.{ts,tsx}',
    'packages/crypto/src/adapters/web.ts',
    'apps/app/src/editor/page/{Page.tsx,PageWebView.tsx,web-view-policy.ts}',
  ],
};
/** Of what the DOM and worker typings declare, a phone has only this. */
const PHONE_GLOBALS = [
  ...['console', 'queueMicrotask', 'structuredClone', 'AbortController', 'AbortSignal'],
  ...['TextEncoder', 'TextDecoder', 'URL', 'URLSearchParams', 'atob', 'btoa'],
  ...['ReadableStream', 'WritableStream'],
];
/** The core reaches these through its ports. */
const WORLD_GLOBALS = [
  ...['fetch', 'WebSocket', 'setTimeout', 'clearTimeout', 'setInterval', 'clearInterval'],
  ...['requestAnimationFrame', 'cancelAnimationFrame', 'requestIdleCallback'],
];
const onlyGlobals = (allowed) => [
  'error',
  ...Object.keys(globals.browser)
    .filter((name) => !allowed.includes(name))
    .map((name) => ({ name, message: 'A phone lacks this, or it must come through a port.' })),
];

const REJECTION_HANDLERS = [
  "CallExpression[callee.property.name='catch'] > .arguments",
  "CallExpression[callee.property.name='then'] > .arguments:nth-child(2)",
];
const DOES_NOTHING = [
  "[body.type='Identifier'][body.name='undefined']",
  "[body.raw='null']",
  '[body.body.length=0]',
];
const NO_SILENT_FAILURE = {
  selector: `:matches(${REJECTION_HANDLERS.join()}):matches(${DOES_NOTHING.join()})`,
  message: "Leave a trace: `.catch(log.failed('doing something'))`.",
};

/** The module of apps/server/src in which every query of a table stands. It may join other tables. */
const TABLE_OWNERS = {
  users: 'tables/users.ts',
  items: 'tables/items.ts',
  memberships: 'tables/memberships.ts',
  invitations: 'tables/invitations.ts',
  contacts: 'tables/contacts.ts',
  feed_marks: 'tables/feed-marks.ts',
  shared_files: 'tables/shared-files.ts',
  file_grants: 'resources/lent-files.ts',
  links: 'tables/links.ts',
  revocations: 'tables/revocations.ts',
  shut_notes: 'tables/shut-notes.ts',
  versions: 'tables/versions.ts',
  sessions: 'accounts/sessions.ts',
  setup_codes: 'accounts/setup.ts',
  jobs: 'jobs/queue.ts',
  server_keys: 'push/vapid.ts',
  unused_files: 'upkeep/purge-files.ts',
};

/** Refuses queries of every table but `own`. Without one, also adding to another module's query. */
function onlyQueriesOf(own) {
  const notOwn = own ? `(?!${own}\\b)` : '';
  const table = `:not([value=/^${own ?? ''}( as |$)/])`;
  const selectors = [
    `CallExpression[callee.property.name=/^(selectFrom|deleteFrom|\\w+Into|updateTable)$/] > .arguments${table}`,
    `CallExpression[callee.name='insertAll'] > .arguments:nth-child(2)${table}`,
    `TaggedTemplateExpression[tag.name='sql'] TemplateElement[value.raw=/\\b(FROM|INTO|UPDATE)\\s+${notOwn}\\S/i]`,
    ...(own ? [] : ['CallExpression[callee.property.name=/^(where|select|selectAll|\\w+Join)$/]']),
  ];
  const message = "A query stands in its table's module. See TABLE_OWNERS in eslint.config.js.";
  return {
    'no-restricted-syntax': ['error', ...selectors.map((selector) => ({ selector, message }))],
  };
}

/** For each file or folder of packages/core/src, the tables that nothing else may name. */
const CORE_TABLE_OWNERS = {
  'store/items.ts': ['items'],
  'store/outbox.ts': ['outbox', 'bases'],
  'store/device-value.ts': ['device'],
  'store/note-index.ts': ['notes', 'note_tags', 'notebooks', 'tags', 'saved_searches'],
  'store/text-index.ts': ['search', 'links', 'aliases'],
  'store/tallies.ts': ['tallies'],
  'trust/rosters.ts': ['rosters'],
  'trust/quarantine.ts': ['quarantine'],
  'sync/state/kept-notes.ts': ['kept_notes'],
  'sync/state/public-links.ts': ['public_links'],
  'sync/state/unseen.ts': ['unseen_notes'],
  'sync/files/*': ['files', 'note_files'],
  'sync/pull/deletion-guard.ts': ['recent_deletions'],
  'store/history.ts': ['history', 'history_bases'],
  'features/attachments/thumbnails.ts': ['thumbnails'],
  'features/trash/trash.ts': ['trash_arrivals'],
};
/** These are derived from the items so that any layer can query them. Only their owner writes them. */
const DERIVED_TABLES = [
  ...['store/note-index.ts', 'store/text-index.ts', 'store/tallies.ts'].flatMap(
    (owner) => CORE_TABLE_OWNERS[owner],
  ),
  'note_files',
];

function onlyCoreTables(own) {
  const others = Object.values(CORE_TABLE_OWNERS)
    .flat()
    .filter((table) => !own.includes(table));
  const uses = (verbs, tables) => `\\b(${verbs})\\s+(${tables.join('|')})\\b`;
  const writes = uses('INTO|UPDATE|DELETE FROM', others);
  const reads = uses(
    'FROM|JOIN',
    others.filter((table) => !DERIVED_TABLES.includes(table)),
  );
  const selector = `TaggedTemplateExpression[tag.name='sql'] TemplateElement[value.raw=/${writes}|${reads}/]`;
  const message = "Use the table's own module. See CORE_TABLE_OWNERS in eslint.config.js.";
  return { 'no-restricted-syntax': ['error', NO_SILENT_FAILURE, { selector, message }] };
}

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
    files: ['apps/app/*.js', 'apps/app/plugins/*.js', '**/*.cjs'],
    languageOptions: { sourceType: 'commonjs' },
  },
  {
    ...ON_HERMES,
    rules: {
      'no-restricted-globals': onlyGlobals(PHONE_GLOBALS),
      // What is newer than ES2022, such as `toSorted`, the type checker refuses.
      'no-restricted-properties': [
        'error',
        { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
        { property: 'matchAll', message: 'On Hermes it gives no `groups`. Use `matchesIn`.' },
      ],
    },
  },
  {
    files: ['apps/app/src/**'],
    ignores: ON_HERMES.ignores,
    rules: { 'no-restricted-globals': onlyGlobals([...PHONE_GLOBALS, ...WORLD_GLOBALS]) },
  },
  {
    files: ['apps/app/src/**', 'packages/core/src/**'],
    rules: { 'no-restricted-syntax': ['error', NO_SILENT_FAILURE] },
  },
  // Shelves copy every table, whatever it holds.
  {
    files: ['packages/core/src/**'],
    ignores: ['packages/core/src/store/shelves.ts'],
    rules: onlyCoreTables([]),
  },
  ...Object.entries(CORE_TABLE_OWNERS).map(([owner, tables]) => ({
    files: [`packages/core/src/${owner}`],
    rules: onlyCoreTables(tables),
  })),
  // `database/` migrates, copies and rebuilds tables, whatever they hold.
  {
    files: ['apps/server/src/**'],
    ignores: ['apps/server/src/database/**'],
    rules: onlyQueriesOf(),
  },
  ...Object.entries(TABLE_OWNERS).map(([table, file]) => ({
    files: [`apps/server/src/${file}`],
    rules: onlyQueriesOf(table),
  })),
  { files: ['apps/app/src/**'], extends: [reactHooks.configs.flat.recommended] },
);
