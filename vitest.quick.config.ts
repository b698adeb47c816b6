import { defineConfig } from 'vitest/config';
import { BaseSequencer, type TestSpecification } from 'vitest/node';
import everything from './vitest.config.js';

/** Until Vitest has timed the files it starts with the largest, and the stories' small files take longest. */
class StoriesFirst extends BaseSequencer {
  override async sort(files: TestSpecification[]): Promise<TestSpecification[]> {
    const rank = ({ moduleId }: TestSpecification) => (moduleId.includes('/simulation/') ? 0 : 1);
    return (await super.sort(files)).sort((a, b) => rank(a) - rank(b));
  }
}

/** The tests for daily work. They need no build, and must stay within 90 seconds on two cores. */
export default defineConfig({
  test: {
    ...everything.test,
    include: ['packages/*/src/**/*.test.ts', 'tests/{core,sync,simulation}/*.test.ts'],
    exclude: [
      '**/command.test.ts', // runs the built command
      '**/*-trials.test.ts', // tries many random cases
      'tests/sync/{revival,deletion-guard,history,quotas}.test.ts', // many long stories each
      'tests/core/{live-document,todos,history}.test.ts',
      'packages/editor/src/writing/commands/tools.test.ts', // tries many random cases
    ],
    // Devices derive a password's key in one round. `npm test` gives them every round.
    env: { SHN_QUICK_TESTS: '1' },
    sequence: { sequencer: StoriesFirst },
  },
});
