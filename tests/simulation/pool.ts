import { build, type Plugin } from 'esbuild';
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import type { Order, Outcome } from './worker';

/** A story that takes this long is stuck. */
const LONGEST_STORY_MS = 60_000;

export interface Run extends Omit<Order, 'seed'> {
  /** Taken from the front as they run. Empty it to stop. */
  seeds: Order['seed'][];
  processes: number;
  onOutcome: (outcome: Outcome) => void;
  plugins?: Plugin[];
}

/** Runs seeds side by side, on a bundle of the code as it is now. */
export async function runSeeds(run: Run): Promise<void> {
  // In here, the bundle finds SQLite's native module.
  mkdirSync('node_modules/.cache', { recursive: true });
  const folder = mkdtempSync('node_modules/.cache/simulation-');
  const outfile = join(folder, 'worker.mjs');
  try {
    await build({
      entryPoints: ['tests/simulation/worker.ts'],
      outfile,
      bundle: true,
      format: 'esm',
      platform: 'node',
      external: ['better-sqlite3'],
      banner: {
        js: "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);",
      },
      plugins: run.plugins ?? [],
    });
    await Promise.all(Array.from({ length: run.processes }, () => work(outfile, run)));
  } finally {
    rmSync(folder, { recursive: true });
  }
}

async function work(bundle: string, { seeds, isTraced, saveAs, onOutcome }: Run): Promise<void> {
  const start = () => fork(bundle, { execArgv: ['--max-semi-space-size=64'] });
  let child = start();
  for (let seed; (seed = seeds.shift()) !== undefined;) {
    child.send({ seed, isTraced, saveAs });
    try {
      const signal = AbortSignal.timeout(LONGEST_STORY_MS);
      onOutcome(((await once(child, 'message', { signal })) as [Outcome])[0]);
    } catch {
      onOutcome({ seed, failure: { promise: 'The story hung or crashed', details: '' } });
      child.kill();
      child = start();
    }
  }
  child.kill();
}
