import type { Core } from '@shn/core';
import { Option, type Command } from 'commander';
import envPaths from 'env-paths';
import { join } from 'node:path';

/** The platform's usual place for this program's data. */
export const DATA_HOME = envPaths('self-hosted-notes', { suffix: '' }).data;

export const profileOption = new Option('--profile <dir>', "this device's data folder")
  .env('SHN_PROFILE')
  .default(join(DATA_HOME, 'profile'));

export const profileOf = (program: Command): string => program.opts<{ profile: string }>().profile;

/** Opens the profile that the command line names, for the length of `work`. */
export async function withProfile(
  program: Command,
  work: (core: Core) => Promise<void>,
): Promise<void> {
  // Loaded here so that `serve` and `--help` do not pay for it.
  const [{ createCore }, { openPorts }] = await Promise.all([
    import('@shn/core'),
    import('./platform/index'),
  ]);
  const ports = openPorts(profileOf(program));
  const core = await createCore(ports);
  try {
    await work(core);
  } catch (error) {
    ports.log.failed('running a command')(error);
    throw error;
  } finally {
    await core.close();
  }
}
