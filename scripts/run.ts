import { spawnSync } from 'node:child_process';

/** Runs a command line in view of the user, and says whether it succeeded. */
export function succeeds(command: string, cwd = '.', env: Record<string, string> = {}): boolean {
  const environment = { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1', ...env };
  return spawnSync(command, { cwd, env: environment, shell: true, stdio: 'inherit' }).status === 0;
}

export function run(command: string, cwd?: string, env?: Record<string, string>): void {
  if (!succeeds(command, cwd, env)) throw new Error(`Failed: ${command}`);
}
