import type { Plugin } from 'esbuild';
import { readFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { parseSeeds } from '../support/seeds';
import { runSeeds } from './pool';
import { savedStories } from './story';
import type { Outcome } from './worker';

// Shows that the simulation can fail. Each safeguard is broken in a bundle, never in the checkout.

interface Safeguard {
  name: string;
  file: string;
  sound: string;
  broken: string;
  /** The check that must notice. */
  caughtBy: string;
}

const SAFEGUARDS: Safeguard[] = [
  {
    name: 'the losing side of a conflict is kept as a copy',
    file: 'packages/core/src/sync/pull/apply.ts',
    sound: "all('copy')",
    broken: '[]',
    caughtBy: 'Saved text was lost',
  },
  {
    name: 'a restored server is noticed',
    file: 'apps/server/src/tables/feed-marks.ts',
    sound: 'if (!known) {',
    broken: 'if (false) {',
    caughtBy: 'Devices disagree',
  },
  {
    name: 'a merge starts from the last version that both sides had',
    file: 'packages/core/src/model/plan/fork.ts',
    sound: 'findBase(theirs, mine, pending?.bases ?? [])',
    broken: 'undefined',
    caughtBy: 'A conflict copy has no cause',
  },
  {
    name: 'a revoked note leaves its former member’s devices',
    file: 'packages/core/src/sync/pull/pull.ts',
    sound: 'await withdraw(tx, page.withdrawn ?? []);',
    broken: '',
    caughtBy: 'Someone holds what they may not read',
  },
  {
    name: 'a daily note that is folded again adds only what is new',
    file: 'packages/core/src/features/daily/fold.ts',
    sound: 'wasFolded ? linesNotIn(kept.body, text) : text',
    broken: 'text',
    caughtBy: 'Text was doubled in a note',
  },
  {
    name: 'History keeps a version before each removal',
    file: 'packages/core/src/features/history/record.ts',
    sound: '(!removes || holdsWhatIsRemoved(last, old, next))',
    broken: 'true',
    caughtBy: 'Overwritten text is not in History',
  },
  {
    name: 'a merge mends the lines that both sides changed',
    file: 'packages/core/src/model/document/document.ts',
    sound: 'this.write(findMends(weave), FIRST_MENDER);',
    broken: '',
    caughtBy: 'A line of a list is no item',
  },
  {
    name: 'only the server’s own answers count',
    file: 'packages/core/src/sync/server/http.ts',
    sound: 'if (isOurs) return',
    broken: 'if (true) return',
    caughtBy: 'A revoked link answers',
  },
  {
    name: 'a restore keeps sign-outs',
    file: 'apps/server/src/backups/restore.ts',
    sound: '...(await carryAccountsOver(tx, accounts))',
    broken: 'deletedIds: []',
    caughtBy: 'A revoked token answers',
  },
  {
    name: 'the status counts unsent files',
    file: 'packages/core/src/sync/standing.ts',
    sound: 'await db.size(except(UNSENT_FILES, WITHHELD_FILES))',
    broken: '0',
    caughtBy: 'A device says Synced, and a new one lacks something',
  },
  {
    name: 'notes are removed only once the server holds them',
    file: 'packages/core/src/features/account/account.ts',
    sound: 'private async erase(wasWarned: boolean)',
    broken: 'private async erase(_: boolean, wasWarned = true)',
    caughtBy: 'Saved text was lost',
  },
  {
    name: 'a clock that jumps is not believed',
    file: 'packages/core/src/store/steady-time.ts',
    sound: 'Math.max(-DAY_MS, Math.min(step, DAY_MS))',
    broken: 'step',
    caughtBy: 'Saved text was lost',
  },
  {
    name: 'signing in to another account is a question',
    file: 'packages/core/src/features/account/sign-in-plan.ts',
    sound: "if (!owner && !hasShelf) return 'add';",
    broken: "if (!hasShelf) return 'add';",
    caughtBy: 'Accounts were mixed',
  },
  {
    name: 'the owner’s device settles what is in a shared notebook',
    file: 'packages/core/src/core.ts',
    sound: 'await settlePlaces(tx);',
    broken: '',
    caughtBy: 'A note is not shared as its notebook is',
  },
  {
    name: 'a member who loses a notebook keeps their unsent text',
    file: 'packages/core/src/sync/pull/withdraw.ts',
    sound: 'const isMine = !spaceId ||',
    broken: 'const isMine = !spaceId; void',
    caughtBy: 'Saved text was lost',
  },
];

function breaking({ file, sound, broken }: Safeguard): Plugin {
  return {
    name: 'sabotage',
    setup(build) {
      build.onLoad({ filter: /\.ts$/ }, async ({ path }) => {
        if (path !== resolve(file)) return undefined;
        const source = await readFile(path, 'utf8');
        if (!source.includes(sound)) throw new Error(`${file} no longer has: ${sound}`);
        return { contents: source.replace(sound, broken), loader: 'ts' };
      });
    },
  };
}

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { processes: { type: 'string', default: String(availableParallelism()) } },
});

for (const safeguard of SAFEGUARDS.filter(({ name }) => name.includes(positionals.join(' ')))) {
  // What random seeds seldom meet, a story that once failed may.
  const seeds = [...parseSeeds('1-45'), ...savedStories(), ...parseSeeds('46-600')];
  const catches: Outcome['seed'][] = [];
  await runSeeds({
    seeds,
    processes: Number(values.processes),
    plugins: [breaking(safeguard)],
    onOutcome({ seed, failure }) {
      if (failure?.promise !== safeguard.caughtBy) return;
      catches.push(seed);
      seeds.length = 0;
    },
  });
  const verdict = catches[0] ? `"${safeguard.caughtBy}" at seed ${catches[0]}` : 'NOT CAUGHT';
  console.log(`Unless ${safeguard.name}: ${verdict}`);
  if (!catches[0]) process.exitCode = 1;
}
