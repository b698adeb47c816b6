import { findChromium } from '../tests/support/chromium';
import { findFirefox, findGeckodriver } from '../tests/support/firefox';
import { HERMES, WITHOUT_HERMES } from '../tests/hermes/hermes';
import { findProgram } from '../tests/support/programs';
import { succeeds } from './run';

interface Suite {
  name: string;
  command: string;
  /** What this machine lacks to run it. */
  missing?: string;
}

const lacking = (...programs: string[]) =>
  programs.filter((name) => !findProgram(name)).join(', ') || undefined;

const SUITES: Suite[] = [
  { name: 'core, server, command and simulation', command: 'vitest run' },
  {
    name: 'server on MariaDB, and replicas',
    command: 'vitest run --config tests/cluster/vitest.config.ts',
    missing: lacking('mariadbd', 'redis-server', 'nginx'),
  },
  { name: 'phone screens', command: 'jest --config apps/app/jest.config.js' },
  {
    name: 'web app in a browser',
    command: 'playwright test',
    missing: findChromium() ? undefined : 'Chromium (put it on the PATH, or set CHROMIUM)',
  },
  {
    name: 'web app in Firefox',
    command: 'vitest run --config tests/firefox/vitest.config.ts',
    missing: findFirefox() && findGeckodriver() ? undefined : 'Firefox and geckodriver',
  },
];

const outcomes = SUITES.map(({ name, command, missing }) => {
  if (!missing) return { name, result: succeeds(command) ? 'passed' : 'FAILED' };
  // CI installs everything, so a skip there is a suite that has silently stopped running.
  return {
    name,
    result: `${process.env.CI === 'true' ? 'FAILED' : 'SKIPPED'} for want of ${missing}`,
  };
});

console.log();
for (const { name, result } of outcomes) console.log(`${name}: ${result}`);
if (!HERMES) console.log(`the core on Hermes: ${WITHOUT_HERMES}`);
process.exitCode = outcomes.some(({ result }) => result.startsWith('FAILED')) ? 1 : 0;
