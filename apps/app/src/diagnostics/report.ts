import { CHECK_NAMES } from './checks';
import { exportLog } from './export-log';
import { TIME_LIMIT_SECONDS, type Result, type Results } from './run-check';

function inWords(result: Result | undefined): string {
  if (!result) return 'not run';
  switch (result.state) {
    case 'running':
    case 'passed':
      return result.state;
    case 'timedOut':
      return `FAILED: no result within ${TIME_LIMIT_SECONDS} seconds`;
    case 'failed':
      return `FAILED: ${result.cause}`;
    case 'blocked':
      return `not run: the permission is ${result.obstacle}`;
  }
}

/** A cause may be quoted, unlike in the log, since the checks see only scratch data. */
export function shareReport(results: Results): Promise<void> {
  const lines = CHECK_NAMES.map((name) => `${name}: ${inWords(results[name])}`);
  return exportLog('phone-check.txt', ['Checks:', ...lines].join('\n'));
}
