import type { Encryption, KeyChange } from '@shn/core';
import { describe, expect, test } from 'vitest';
import { MASTER_PASSWORD, PASSWORD } from '../support/account';
import { Device, syncInTurn, twoDevicesWithNote, twoEncryptedDevices } from '../support/device';
import { loseAnswer, loseRequest, type Interceptor } from '../support/network';

const NO_NOTICES = { unsavedRecoveryKey: null, lateChange: null };
const CALM = { isKeyReplaced: false, unverifiedItems: 0, incidents: [] };
const SAME_PASSWORD = { code: 'same-password' };

async function withSavedKey() {
  const devices = await twoEncryptedDevices();
  await devices.phone.core.encryption.confirmRecoveryKeySaved(devices.recoveryKey);
  return devices;
}

/** The link fails as the keyring is sent, and stays down. */
function cutOff({ network }: Device, mishap: Interceptor): void {
  network.once('/keyring', (request, deliver) => {
    network.interceptor = loseRequest;
    return mishap(request, deliver);
  });
}

async function reconnect(device: Device): Promise<void> {
  device.network.interceptor = null;
  await device.restart();
  await device.sync();
}

const CHANGES: [KeyChange, (encryption: Encryption) => Promise<unknown>][] = [
  ['password', (encryption) => encryption.changePassword(MASTER_PASSWORD, 'new')],
  ['recovery-key', (encryption) => encryption.replaceRecoveryKey(MASTER_PASSWORD)],
  ['re-encrypt', (encryption) => encryption.reencrypt(MASTER_PASSWORD)],
  ['decrypt', (encryption) => encryption.decrypt(MASTER_PASSWORD)],
];

describe.each(CHANGES)('the change "%s"', (kind, change) => {
  const mode = kind === 'decrypt' ? 'off' : 'on';
  const makesRecoveryKey = kind === 'recovery-key' || kind === 're-encrypt';

  test('succeeds if only its answer is lost', async () => {
    const { phone } = await withSavedKey();
    phone.network.once('/keyring', loseAnswer);

    const result = await change(phone.core.encryption);

    expect(await phone.encryptionStatus()).toMatchObject({ mode, ...CALM });
    expect(await phone.core.encryption.notices()).toEqual({
      lateChange: null,
      unsavedRecoveryKey: result ?? null,
    });
  });

  test('is told after a restart, if the link fails once the server has it', async () => {
    const { server, phone, recoveryKey } = await withSavedKey();
    cutOff(phone, loseAnswer);
    await expect(change(phone.core.encryption)).rejects.toMatchObject({
      code: 'key-change-unanswered',
    });

    await reconnect(phone);

    const { lateChange, unsavedRecoveryKey } = await phone.core.encryption.notices();
    expect([lateChange, unsavedRecoveryKey !== null]).toEqual([kind, makesRecoveryKey]);
    expect(await phone.encryptionStatus()).toMatchObject({ mode, ...CALM });
    await (await Device.signedIn(server)).core.encryption.unlock(unsavedRecoveryKey ?? recoveryKey);
    await phone.core.encryption.dismissLateChange();
    expect((await phone.core.encryption.notices()).lateChange).toBeNull();
  });

  test('is not claimed if it never reached the server', async () => {
    const { phone, recoveryKey } = await withSavedKey();
    cutOff(phone, loseRequest);
    await expect(change(phone.core.encryption)).rejects.toThrow();

    await reconnect(phone);

    expect(await phone.core.encryption.notices()).toEqual(NO_NOTICES);
    expect((await phone.encryptionStatus()).mode).toBe('on');
    await phone.core.encryption.unlock(recoveryKey);
  });
});

test('a recovery key is offered until it is saved, and is never stored in the clear', async () => {
  const { phone, recoveryKey } = await twoEncryptedDevices();
  cutOff(phone, loseRequest);
  await expect(phone.core.encryption.replaceRecoveryKey(MASTER_PASSWORD)).rejects.toThrow();
  await reconnect(phone);
  const { encryption } = phone.core;
  await encryption.changePassword(MASTER_PASSWORD, 'new');

  expect((await encryption.notices()).unsavedRecoveryKey).toBe(recoveryKey);
  expect(await phone.tablesHolding(recoveryKey.slice(0, 14))).toEqual([]);

  await encryption.confirmRecoveryKeySaved(recoveryKey);
  expect(await encryption.notices()).toEqual(NO_NOTICES);
});

test('a recovery key that another device has replaced is offered no more', async () => {
  const { phone, laptop } = await twoEncryptedDevices();
  await laptop.core.encryption.replaceRecoveryKey(MASTER_PASSWORD);
  await phone.sync();
  expect(await phone.core.encryption.notices()).toEqual(NO_NOTICES);
});

test('decrypting raises no alarm on any device', async () => {
  const { phone, laptop } = await twoEncryptedDevices();
  await phone.core.encryption.decrypt(MASTER_PASSWORD);
  await phone.add('In the clear');
  await syncInTurn(phone, laptop);
  for (const device of [phone, laptop]) expect(await device.encryptionStatus()).toMatchObject(CALM);

  await laptop.core.encryption.confirmDecrypt();
  await syncInTurn(laptop, phone);
  for (const device of [phone, laptop]) expect(await device.encryptionStatus()).toMatchObject(CALM);
});

test('a device with a key of its own joins an encrypted account with no alarm', async () => {
  const { server, phone } = await twoEncryptedDevices();
  const tablet = await Device.local();
  await tablet.add('Local');
  await tablet.core.encryption.enable('its own');

  await tablet.signIn(server);
  await tablet.sync();
  expect(await tablet.encryptionStatus()).toMatchObject({ mode: 'locked', ...CALM });
  await tablet.core.encryption.unlock(MASTER_PASSWORD);
  await syncInTurn(tablet, phone);

  expect(await phone.titles()).toEqual(['Local', 'Trip']);
  expect(await tablet.encryptionStatus()).toEqual(await phone.encryptionStatus());
  expect(await tablet.core.encryption.notices()).toEqual(NO_NOTICES);
});

test('the sign-in password and the master password cannot be made the same', async () => {
  const { phone } = await twoDevicesWithNote();
  await phone.restart();
  const { encryption, account } = phone.core;
  phone.network.requests.length = 0;
  await expect(encryption.enable(PASSWORD)).rejects.toMatchObject(SAME_PASSWORD);
  expect(phone.network.requests).toEqual([]);

  await encryption.enable(MASTER_PASSWORD);
  await expect(account.security.changePassword(PASSWORD, MASTER_PASSWORD)).rejects.toMatchObject(
    SAME_PASSWORD,
  );
  await account.security.changePassword(PASSWORD, 'a later password');
  for (const change of ['changePassword', 'reencrypt'] as const) {
    await expect(encryption[change](MASTER_PASSWORD, 'a later password')).rejects.toMatchObject(
      SAME_PASSWORD,
    );
  }
});

test('a master password that was chosen before the first sign-in is never sent as the sign-in password', async () => {
  const { server } = await twoDevicesWithNote();
  const tablet = await Device.local();
  await tablet.core.encryption.enable(PASSWORD);

  await expect(tablet.signIn(server)).rejects.toMatchObject(SAME_PASSWORD);
  expect(tablet.network.requests).toEqual([]);

  await tablet.core.encryption.changePassword(PASSWORD, MASTER_PASSWORD);
  await tablet.signIn(server, undefined, { encryptAccount: () => Promise.resolve(true) });
  expect(await tablet.core.account.get()).not.toBeNull();
});
