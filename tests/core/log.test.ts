import { CoreError, RollingLog } from '@shn/core';
import { expect, test } from 'vitest';
import { twoDevicesWithNote } from '../support/device';
import { loseRequest } from '../support/network';

function logInMemory(): RollingLog {
  let text = '';
  return new RollingLog({ read: () => text, write: (next) => (text = next) });
}

test('a failure is recorded by kind, code and place, with none of its words', () => {
  const log = logInMemory();
  const secret = 'Diary\n    at my (house:1:2)\nhunter2@home:3:4';
  const cause = Object.assign(new TypeError(secret), { code: 'my secret', status: 502 });

  function openTheDoor() {
    return new CoreError('file-too-large', { detail: secret, cause });
  }
  log.failed('attaching')(openTheDoor());
  log.failed('attaching')(secret);

  expect(log.read()).toMatch(
    /^\S+Z attaching: Error file-too-large, from TypeError 502 \[openTheDoor:\d+:\d+.*\n\S+ attaching: string\n$/,
  );
  expect(log.read()).not.toMatch(/Diary|my:|house|hunter|secret/);
});

test('it keeps the latest 200 lines, and counts a failure that repeats on one', () => {
  const log = logInMemory();
  for (let status = 1; status <= 300; status++)
    log.failed('asking')(Object.assign(new Error(), { status }));
  for (let times = 0; times < 500; times++) log.failed('syncing')(null);

  const lines = log.read().trim().split('\n');
  expect(lines).toHaveLength(200);
  expect(lines[0]).toContain('Error 102 ');
  expect(lines.at(-1)).toMatch(/Z syncing: object \(500 times\)$/);
});

test('a log that cannot be written fails nothing else', () => {
  const write = () => {
    throw new Error('No space left');
  };

  expect(() => new RollingLog({ read: () => '', write }).failed('saving')(null)).not.toThrow();
});

test('what the core steps over is in the log', async () => {
  const { phone } = await twoDevicesWithNote();
  phone.network.interceptor = loseRequest;

  await phone.core.account.signOut();

  expect(phone.ports.log.read()).toContain('ending the session: Error unreachable');
});
