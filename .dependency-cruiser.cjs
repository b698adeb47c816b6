// Who may import what. `npm run lint` checks these rules, and counts imports of types too.

/** The workspaces that each one may import. Anyone may import `packages/protocol`. */
const MAY_IMPORT = {
  'apps/app': ['packages/core', 'packages/editor'],
  'apps/cli': ['packages/core', 'apps/server'],
  'apps/server': ['packages/markdown'],
  'apps/reader': ['packages/crypto', 'packages/markdown'],
  'packages/editor': ['packages/markdown'],
  'packages/core': ['packages/formats', 'packages/markdown', 'packages/crypto'],
  'packages/formats': ['packages/markdown'],
  'packages/markdown': [],
  'packages/crypto': [],
  'packages/protocol': [],
};
const RUNS_ON_NODE = ['apps/cli', 'apps/server'];

/** Matches these folders and all that is in them. */
const within = (folders) => `^(${folders.join('|')})(/|$)`;
const ANY_WORKSPACE = within(Object.keys(MAY_IMPORT));

const betweenWorkspaces = [
  ...Object.entries(MAY_IMPORT).map(([workspace, allowed]) => ({
    name: 'workspace-not-allowed',
    comment: `${workspace} may import only: ${['packages/protocol', ...allowed].join(', ')}.`,
    from: { path: within([workspace]) },
    to: { path: ANY_WORKSPACE, pathNot: within([workspace, 'packages/protocol', ...allowed]) },
  })),
  {
    name: 'workspace-by-path',
    comment: 'Import another workspace by its name.',
    from: { path: ANY_WORKSPACE },
    to: { path: ANY_WORKSPACE, pathNot: '^$1/', dependencyTypes: ['local'] },
  },
];

const platforms = [
  {
    name: 'node-only',
    comment: 'This code also runs on phones and in browsers.',
    from: { path: ANY_WORKSPACE, pathNot: within(RUNS_ON_NODE) },
    to: { dependencyTypes: ['core'] },
  },
  {
    name: 'app-only',
    comment: 'React and Expo belong to the app.',
    from: { path: ANY_WORKSPACE, pathNot: within(['apps/app']) },
    to: { path: '(^|node_modules/(@types/)?)(react|expo)(-|/|$)' },
  },
];

/** From the bottom up. Each may use those before it, and `core.ts` puts them all together. */
const CORE_LAYERS = ['model', 'store', 'trust', 'sync', 'features'];
const inCore = (folders) => within(folders.map((folder) => `packages/core/src/${folder}`));

const coreLayers = CORE_LAYERS.map((layer, index) => ({
  name: 'core-layer',
  comment: `${layer} may use only the layers below it. See docs/architecture.md.`,
  from: { path: inCore([layer]) },
  to: { path: '^packages/core/', pathNot: inCore(CORE_LAYERS.slice(0, index + 1)) },
}));

const cycles = [
  {
    name: 'file-cycle',
    comment: 'Move what both files need to where it belongs, or hand it in.',
    from: { path: ANY_WORKSPACE },
    to: { circular: true },
  },
  {
    name: 'folder-cycle',
    comment: 'Of two folders, only one may depend on the other, even by way of a third.',
    scope: 'folder',
    from: { path: ANY_WORKSPACE },
    to: { circular: true },
  },
];

/** @type {import('dependency-cruiser').IConfiguration} */
module.exports = {
  forbidden: [...betweenWorkspaces, ...platforms, ...coreLayers, ...cycles].map((rule) => ({
    severity: 'error',
    ...rule,
  })),
  options: {
    tsPreCompilationDeps: true,
    exclude: '\\.test\\.ts$',
    doNotFollow: 'node_modules',
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default', 'types'],
    },
  },
};
