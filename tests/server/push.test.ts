import { isPublicAddress, readConfig, readUpkeep, Worker } from '@shn/server';
import { expect, test } from 'vitest';
import { signedInApi } from '../support/api';
import { MINUTE } from '../support/clock';
import { TestServer } from '../support/server';
import { startPushService } from './push-service';

async function setUp(SHN_PUSH_ALLOW_PRIVATE?: string) {
  const server = await TestServer.start({ config: readConfig({ SHN_PUSH_ALLOW_PRIVATE }) });
  const [api, service] = [await signedInApi(server), await startPushService()];
  const inMinutes = (minutes: number) =>
    new Date(server.clock.now().getTime() + minutes * MINUTE).toISOString();
  return {
    ...{ server, api, service },
    plan: (minutes: number[], endpoint = service.endpoint) =>
      api('PUT', '/push', { endpoint, times: minutes.map(inMinutes) }),
    /** Returns how many pushes have arrived by then. */
    wait: async (minutes: number) => {
      await server.clock.advance(minutes * MINUTE + 1000);
      await new Worker(server.context).runDue();
      return service.received.length;
    },
  };
}

test('each reminder of the latest plan is one signed, empty push at its time', async () => {
  const { api, service, plan, wait } = await setUp('true');
  await plan([1, 20]);
  await plan([-1, 5, 5, 5]);

  expect([await wait(4), await wait(1), await wait(30)]).toEqual([0, 3, 3]);

  const { authorization = '', 'content-length': length } = service.received[0] ?? {};
  const [, signed = '', signature = '', key = ''] =
    /^vapid t=(.+)\.(.+), k=(.+)$/.exec(authorization) ?? [];
  const bytes = (text: string) => Buffer.from(text, 'base64url');
  const algorithm = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
  const publicKey = await crypto.subtle.importKey('raw', bytes(key), algorithm, false, ['verify']);
  expect(
    await crypto.subtle.verify(algorithm, publicKey, bytes(signature), Buffer.from(signed)),
  ).toBe(true);
  expect([length, (await api('GET', '/push/key')).json()]).toEqual(['0', { publicKey: key }]);
});

test.each(['/push', '/sessions/current'])('nothing is pushed after DELETE %s', async (path) => {
  const { api, plan, wait } = await setUp('true');
  await plan([1]);
  await api('DELETE', path);

  expect(await wait(2)).toBe(0);
});

test('a failed push is tried again, and an ended subscription is forgotten', async () => {
  const { service, plan, wait } = await setUp('true');
  await plan([1, 10]);

  service.status = 503;
  expect(await wait(1)).toBe(1);
  service.status = 410;
  expect([await wait(1), await wait(10)]).toEqual([2, 2]);
});

test('by default nothing connects to a private address, given by number or by name', async () => {
  const { server, service, plan, wait } = await setUp();

  expect((await plan([1], `https://127.0.0.1:${service.port}/`)).statusCode).toBe(400);
  await plan([1], `https://localhost:${service.port}/`);
  await wait(1);

  expect(service.connections).toBe(0);
  expect(JSON.stringify(await readUpkeep(server.context))).toContain('A push address is private');
});

test('the address check knows the private ranges, also when wrapped in IPv6', () => {
  const ipv4 = ['0.0.0.0', '10.1.2.3', '100.64.0.1', '169.254.1.1', '172.16.0.1', '192.168.0.1'];
  const ipv6 = [
    '::',
    '::1',
    '::a00:1',
    'fd00::1',
    'fe80::1',
    '::ffff:10.0.0.1',
    '64:ff9b::a00:1',
    '2002:a00:1::',
  ];

  expect([...ipv4, ...ipv6, '93.1.2.3', '2a00::1'].filter(isPublicAddress)).toEqual([
    '93.1.2.3',
    '2a00::1',
  ]);
});
