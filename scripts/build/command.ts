import { build } from 'esbuild';
import { rm } from 'node:fs/promises';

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
    external: ['better-sqlite3'],
    // Bundled CommonJS packages still `require` Node's own modules.
    banner: {
      js: "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);",
    },
    logLevel: 'warning',
  });
}
