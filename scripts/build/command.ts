import { build, type Plugin } from 'esbuild';
import { readFile, rm } from 'node:fs/promises';

/**
 * ofetch sets up a default client as it loads. Nothing here uses that one, but its mention of
 * `Headers` makes Node load all of `fetch`: a tenth of the time of a command that stays offline.
 */
const withoutDefaultClient: Plugin = {
  name: 'without-default-client',
  setup(bundler) {
    bundler.onLoad({ filter: /ofetch.dist.index\.mjs$/ }, async ({ path }) => ({
      contents: (await readFile(path, 'utf8')).replace('_globalThis.Headers', 'null'),
    }));
  },
};

/** Bundles `shn`, in chunks so that each subcommand loads only what it uses. */
export async function buildCommand(): Promise<void> {
  await rm('dist/chunks', { recursive: true, force: true });
  await build({
    entryPoints: { shn: 'apps/cli/src/main.ts' },
    outdir: 'dist',
    chunkNames: 'chunks/[name]-[hash]',
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    // Its entry for Node loads an HTTP client, which a command that stays offline never needs.
    alias: { ofetch: './node_modules/ofetch/dist/index.mjs' },
    plugins: [withoutDefaultClient],
    external: ['better-sqlite3'],
    // Bundled CommonJS packages still `require` Node's own modules.
    banner: {
      js: "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);",
    },
    logLevel: 'warning',
  });
}
