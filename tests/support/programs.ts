import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { connect, createServer, type AddressInfo } from 'node:net';
import { delimiter } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import which from 'which';

export interface Service {
  port: number;
  stop(signal?: NodeJS.Signals): Promise<void>;
  /** Once stopped: the same program, on the same port and data. */
  startAgain(): Promise<Service>;
}

/** Debian keeps servers where an ordinary user's PATH does not look. */
export function findProgram(name: string): string | null {
  return which.sync(name, { nothrow: true, path: [process.env.PATH, '/usr/sbin'].join(delimiter) });
}

export async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** Starts a program that listens on this loopback port, and waits until it does. */
export async function startService(name: string, args: string[], port: number): Promise<Service> {
  const child = spawn(findProgram(name) ?? name, args, { stdio: ['ignore', 'ignore', 'pipe'] });
  let log = '';
  child.stderr.on('data', (part) => (log += String(part)));
  const exited = once(child, 'exit');
  while (!(await isListening(port))) {
    if (child.exitCode !== null) throw new Error(`${name} did not start:\n${log}`);
    await setTimeout(25);
  }
  return {
    port,
    async stop(signal) {
      child.kill(signal);
      await exited;
    },
    startAgain: () => startService(name, args, port),
  };
}

function isListening(port: number): Promise<boolean> {
  const socket = connect(port, '127.0.0.1');
  return once(socket, 'connect')
    .then(
      () => true,
      () => false,
    )
    .finally(() => socket.destroy());
}
