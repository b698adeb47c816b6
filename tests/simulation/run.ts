import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import { parseSeeds } from '../support/seeds';
import { runSeeds } from './pool';
import { savedStories } from './story';

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    processes: { type: 'string', default: String(availableParallelism()) },
    save: { type: 'string' },
  },
});

const seeds = (positionals.length > 0 ? positionals : ['1-10000']).flatMap<number | string>(
  (given) => (savedStories().includes(given) ? given : parseSeeds(given)),
);
const [total, startedAt] = [seeds.length, Date.now()];
let [done, failed] = [0, 0];
await runSeeds({
  seeds,
  processes: Math.min(Number(values.processes), total),
  isTraced: total === 1,
  saveAs: values.save,
  onOutcome({ seed, failure }) {
    done++;
    if (failure) {
      failed++;
      console.log(`Seed ${seed}: ${total === 1 ? failure.details : failure.promise}`);
    }
    if (done % 100 === 0 || done === total) {
      const seconds = Math.round((Date.now() - startedAt) / 1000);
      console.log(`${done} of ${total} seeds in ${seconds} s, ${failed} failed`);
    }
  },
});
process.exitCode = failed > 0 || done < total ? 1 : 0;
