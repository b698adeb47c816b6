import type { Command } from 'commander';
import { profileOf } from '../profile';

export function addLogCommand(program: Command): void {
  program
    .command('log')
    .description("print this device's latest failures, which hold no note text or secrets")
    .action(async () => {
      const { openLog } = await import('../platform/log');
      process.stdout.write(openLog(profileOf(program)).read());
    });
}
