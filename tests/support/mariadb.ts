import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { userInfo } from 'node:os';
import { join } from 'node:path';
import { temporaryFolder } from './folders';
import { freePort, startService, type Service } from './programs';

/** Starts a MariaDB for `newMariaDatabase`, here and in child processes. Its default is latin1. */
export async function startMariaDb(settings: string[] = []): Promise<Service> {
  const [folder, port] = [temporaryFolder(), await freePort()];
  // A server that starts clears its temporary folder, so no two may share one.
  const folders = [`--datadir=${folder}`, `--tmpdir=${temporaryFolder()}`];
  const common = ['--no-defaults', ...folders, `--user=${userInfo().username}`];
  const root = ['--auth-root-authentication-method=normal', '--skip-test-db'];
  execFileSync('mariadb-install-db', [...common, ...root], { stdio: 'pipe' });
  const address = ['--bind-address=127.0.0.1', `--port=${port}`, `--socket=${join(folder, 's')}`];
  const options = [...common, ...address, '--character-set-server=latin1', ...settings];
  const service = await startService('mariadbd', options, port);
  process.env.TEST_MARIADB_URL = `mariadb://root@127.0.0.1:${port}`;
  return service;
}

/** The URL of a new, empty database; undefined if this run has no MariaDB. */
export async function newMariaDatabase(): Promise<string | undefined> {
  const server = process.env.TEST_MARIADB_URL;
  if (!server) return undefined;
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const connection = await (await import('mysql2/promise')).createConnection(server);
  await connection.query(`CREATE DATABASE ${name}`);
  await connection.end();
  return `${server}/${name}`;
}
