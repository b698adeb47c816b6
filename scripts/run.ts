import { spawnSync, type StdioOptions } from 'node:child_process';

type Env = Record<string, string>;

function spawn(command: string, stdio: StdioOptions, cwd = '.', env: Env = {}) {
  const environment = { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1', ...env };
  return spawnSync(command, { cwd, env: environment, shell: true, stdio, encoding: 'utf8' });
}

/** Runs a command line in view of the user, and says whether it succeeded. */
export function succeeds(command: string, cwd?: string, env?: Env): boolean {
  return spawn(command, 'inherit', cwd, env).status === 0;
}

export function run(command: string, cwd?: string, env?: Env): void {
  if (!succeeds(command, cwd, env)) throw new Error(`Failed: ${command}`);
}

/** Shows what the command printed only if it fails. */
export function runQuietly(command: string, cwd?: string, env?: Env): void {
  const { status, stdout, stderr } = spawn(command, 'pipe', cwd, env);
  if (status !== 0) throw new Error(`Failed: ${command}\n${stdout}${stderr}`);
}
