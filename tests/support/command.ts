import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { join, resolve } from 'node:path';
import { text } from 'node:stream/consumers';
import { MASTER_PASSWORD, PASSWORD } from './account';
import { temporaryFolder } from './folders';

/** Every test runner starts in the repository's root. */
const SHN = resolve('dist/shn.js');

export interface Outcome {
  status: number;
  stdout: string;
  stderr: string;
}

export type Environment = Record<string, string | undefined>;

interface Options {
  input?: string;
  password?: string;
  masterPassword?: string;
  nodeArgs?: string[];
  env?: Environment;
  /** A program and its arguments, which goes on to run the command. */
  under?: string[];
  onStart?: (child: ChildProcess) => void;
}

/** Runs the built command. */
export async function shn(
  args: string[],
  {
    input = '',
    password = PASSWORD,
    masterPassword = MASTER_PASSWORD,
    nodeArgs = [],
    env,
    under = [],
    onStart,
  }: Options = {},
): Promise<Outcome> {
  const [program = '', ...rest] = [...under, process.execPath, ...nodeArgs, SHN, ...args];
  const child = spawn(program, rest, {
    env: { ...process.env, SHN_PASSWORD: password, SHN_MASTER_PASSWORD: masterPassword, ...env },
  });
  onStart?.(child);
  child.stdin.on('error', () => undefined).end(input);
  const [stdout, stderr] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'close'),
  ]);
  return { status: child.exitCode ?? -1, stdout, stderr };
}

function outputOf({ status, stdout, stderr }: Outcome): string {
  if (status !== 0) throw new Error(stderr);
  return stdout.trim();
}

export interface Profile {
  folder: string;
  run(args: string[], input?: string): Promise<Outcome>;
  /** The trimmed output of a command that must succeed. */
  ok(args: string[], input?: string): Promise<string>;
  list(...flags: string[]): Promise<{ id: string; title: string }[]>;
}

export function newProfile(): Profile {
  const folder = join(temporaryFolder(), 'profile');
  const run: Profile['run'] = (args, input) => shn(['--profile', folder, ...args], { input });
  const ok: Profile['ok'] = (args, input) => run(args, input).then(outputOf);
  return {
    folder,
    run,
    ok,
    list: async (...flags) => JSON.parse(await ok(['ls', '--json', ...flags])) as [],
  };
}

export interface ServerProcess {
  url: string;
  setupUrl: string | undefined;
  dataFolder: string;
  pid: number | undefined;
  /** All that it has printed. */
  log(): string;
  addUser(email: string): Promise<string>;
  /** Resolves to its exit status. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Starts `shn serve` on a free loopback port. */
export async function serve(
  dataFolder: string = temporaryFolder(),
  env: Environment = {},
  under: string[] = [],
): Promise<ServerProcess> {
  const [program, ...args] = [...under, process.execPath, SHN, 'serve', '--data', dataFolder];
  const child = spawn(program, args, {
    env: { ...process.env, SHN_PORT: '0', ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  let log = '';
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', (part) => (log += String(part)));
  child.stderr.pipe(process.stderr);
  const exited = once(child, 'exit');
  const greeting: unknown[] = await Promise.race([once(child.stdout, 'data'), exited]);
  const [url, setupUrl] = String(greeting).match(/http:\S+/g) ?? [];
  if (!url) throw new Error('The server did not start');
  return {
    url,
    setupUrl,
    dataFolder,
    pid: child.pid,
    log: () => log,
    addUser: (email) =>
      shn(['admin', 'add-user', email, '--data', dataFolder], { env }).then(outputOf),
    async stop(signal) {
      child.kill(signal);
      await exited;
      return child.exitCode;
    },
  };
}

/** A new account on the server, and a profile of it that has turned encryption on. */
export async function signUpEncrypted(server: ServerProcess, email: string): Promise<Profile> {
  const profile = newProfile();
  await server.addUser(email);
  await profile.ok(['login', server.url, email]);
  await profile.ok(['encryption', 'enable']);
  await profile.ok(['sync']);
  return profile;
}
