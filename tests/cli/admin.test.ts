import type { TotpOffer } from '@shn/protocol';
import { TOTP } from 'otpauth';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { EMAIL, PASSWORD } from '../support/account';
import { serve, shn, type ServerProcess } from '../support/command';
import { temporaryFolder } from '../support/folders';
import { Remote } from '../support/remote';

let server: ServerProcess;
beforeAll(async () => {
  server = await serve();
  await server.addUser(EMAIL);
});
afterAll(() => server.stop());

async function admin(...args: string[]): Promise<string> {
  const { stdout, stderr } = await shn(['admin', ...args, '--data', server.dataFolder]);
  return (stdout + stderr).trim();
}

test('accounts are managed while the server runs', async () => {
  await server.addUser('guest@home');
  const guest = await Remote.signIn(server.url, 'guest@home');
  await admin('quota', 'Guest@home', '1.5GB');
  await admin('sign-out', 'guest@home', (await admin('devices', 'guest@home')).slice(0, 36));
  expect((await guest.send('GET', '/account')).status).toBe(401);

  await admin('disable', 'guest@home');
  expect(await admin('delete-user', 'guest@home')).toMatch(/others lose the notes.*--yes/);
  expect(await admin('users')).toContain('guest@home  0.0 MB of 1536.0 MB  disabled');

  await admin('delete-user', 'guest@home', '--yes');
  expect(await admin('enable', 'guest@home')).toBe('shn: There is no account for guest@home');
});

test('a job queued by the command is run by the server', async () => {
  await admin('run', 'purge-trash');

  const isDone = async () => expect(await admin('jobs')).toMatch(/purge-trash {2}done \d/);
  await vi.waitFor(isDone, { timeout: 20_000, interval: 1000 });
});

test('a mistyped data folder is not backed up as an empty server', async () => {
  const folder = temporaryFolder();

  expect((await shn(['admin', 'backup', `${folder}/b.tar`, '--data', folder])).stderr).toContain(
    'no server data',
  );
});

test('login asks for the second step', async () => {
  const remote = await Remote.signIn(server.url);
  const { secret } = (await (await remote.send('POST', '/account/totp/offer')).json()) as TotpOffer;
  const totp = new TOTP({ secret });
  await remote.send('PUT', '/account/totp', { secret, password: PASSWORD, otp: totp.generate() });
  const login = ['--profile', temporaryFolder(), 'login', server.url, EMAIL];

  expect((await shn(login)).stderr).toContain('Set SHN_CODE');
  const SHN_CODE = totp.generate({ timestamp: Date.now() + 30_000 });
  expect((await shn(login, { env: { SHN_CODE } })).status).toBe(0);
});
