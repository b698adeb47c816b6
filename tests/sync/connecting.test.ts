import { expect, test } from 'vitest';
import { EMAIL, PASSWORD } from '../support/account';
import { twoDevicesWithNote } from '../support/device';

test.each([
  ['unknown-host', 'getaddrinfo ENOTFOUND notes.example.org'],
  [
    'unknown-host',
    'Unable to resolve host "notes.example.org": No address associated with hostname',
  ],
  ['unknown-host', 'A server with the specified hostname could not be found.'],
  ['untrusted-certificate', 'self-signed certificate'],
  ['untrusted-certificate', 'Trust anchor for certification path not found.'],
  ['untrusted-certificate', 'Hostname notes.example.org not verified'],
  ['untrusted-certificate', 'The certificate for this server is invalid.'],
  ['unreachable', 'connect ECONNREFUSED 127.0.0.1:1'],
  ['unreachable', 'Failed to fetch'],
])('signing in fails with %s when the platform says: %s', async (code, message) => {
  const { phone } = await twoDevicesWithNote();
  phone.network.interceptor = () =>
    Promise.reject(new TypeError('fetch failed', { cause: new Error(message) }));

  await expect(
    phone.core.account.signIn({ url: 'notes.example.org', email: EMAIL, password: PASSWORD }),
  ).rejects.toMatchObject({ code });
});
