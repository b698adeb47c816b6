import { hasCode } from '@shn/core';
import assert from 'node:assert/strict';
import { MASTER_PASSWORD } from '../support/account';
import type { Device } from '../support/device';
import { loseRequest } from '../support/network';
import type { Ledger } from './ledger';
import type { World } from './world';

const MOST_ROUNDS = 12;

/** Syncs each device in turn, on a sound network, until a whole round only asks and changes nothing. */
export async function settle(world: World): Promise<void> {
  for (const email of world.accounts.keys()) await world.server.setQuota(email, null);
  for (const device of world.signedOut) await world.signInAgain(device);
  await untilQuiet(world);
  for (const device of world.devices) {
    if (await vouchForOthers(device, world.ledger)) await untilQuiet(world);
    if (world.wasRolledBack && (await trustNewKeys(device, world))) await untilQuiet(world);
  }
}

async function untilQuiet({ devices, wasRolledBack }: World): Promise<void> {
  for (let round = 0; round < MOST_ROUNDS; round++) {
    const work: string[] = [];
    for (const device of devices) {
      const stop = device.core.onChange(({ itemIds }) => work.push(...itemIds));
      device.network.requests.length = 0;
      await syncAndAnswer(device).catch((error: unknown) => {
        // A sealed share can arrive before another device has given a restored server the account's
        // key back. The attempt to unlock counts as work, so a later round must succeed.
        if (!wasRolledBack || !hasCode(error, 'not-encrypted')) throw error;
      });
      work.push(...device.network.requests.filter((it) => !/(delta|states)$/.test(it)));
      stop();
    }
    if (work.length === 0) return;
  }
  assert.fail('Sync did not go quiet');
}

/** Syncs, as a user who answers whatever the device asks. */
export async function syncAndAnswer(device: Device): Promise<void> {
  const { attachments, encryption, invitations, sharing, sync } = device.core;
  await device.sync();
  await sync.decideDeletions('accept');
  for (const { id, state } of await attachments.listProblems())
    if (state === 'too-large') await attachments.retry(id);
  for (const { id } of await invitations.list()) await invitations.accept(id);
  for (const { id, isWithheld } of await sharing.listKept()) {
    if (!isWithheld) continue;
    await sharing.sendInTheClear(id);
    await device.sync();
  }
  const { mode, lockedNotes } = await encryption.status();
  if (mode === 'locked' || lockedNotes > 0) await encryption.unlock(MASTER_PASSWORD);
  else if (mode !== 'decrypt-requested') return;
  await encryption.confirmDecrypt();
  await device.sync();
}

/** Takes in all that the server has, unlocking if need be, and lets no write through. */
export async function readEverything({ core, network }: Device): Promise<void> {
  network.interceptor = (request, deliver) =>
    request.method === 'GET' || request.url.endsWith('/states')
      ? deliver()
      : loseRequest(request, deliver);
  const unlessLost = (error: unknown) => assert(hasCode(error, 'unreachable'), error as Error);
  await core.sync.now().catch(unlessLost);
  const { mode, lockedNotes } = await core.encryption.status();
  if (mode === 'locked' || lockedNotes > 0) await core.encryption.unlock(MASTER_PASSWORD);
  await core.sync.withFiles().catch(unlessLost);
  network.interceptor = null;
}

/**
 * What a member or the server last wrote in the clear can miss every device of an owner who turns
 * encryption on. So can the writes of a device that was emptied while a rollback hid the keyring.
 * Then nothing but the owner's word vouches for it. Returns whether the device asked.
 */
async function vouchForOthers({ core, ports }: Device, ledger: Ledger): Promise<boolean> {
  const asked = (await ports.database.query(
    `SELECT item, item -> 'lineage' AS lineage,
       coalesce(item ->> 'roster', item ->> 'spaceId') IS NOT NULL AND item ->> 'cipherText' IS NULL AS isPlainShare
     FROM quarantine WHERE problem = 'unverified'`,
    [],
  )) as { isPlainShare: number; lineage: string }[];
  assert.deepEqual(
    asked.filter(
      ({ isPlainShare, lineage }) =>
        !isPlainShare &&
        !ledger.writtenByServer.has(lineage) &&
        !ledger.removedInTheClear.has(lineage),
    ),
    [],
    'Conversion is stuck',
  );
  if (asked.length > 0) await core.encryption.acceptUnverified();
  return asked.length > 0;
}

/**
 * A restore can make an owner's account start again with new keys, which stops their shares until each
 * member has compared the fingerprint with the owner's own. Returns whether the device asked.
 */
async function trustNewKeys({ core, ports }: Device, { accounts }: World): Promise<boolean> {
  const owners = (await ports.database.query(
    `SELECT DISTINCT item ->> '$.roster.owner.email' AS email FROM quarantine
     WHERE problem = 'tampered' AND email IS NOT NULL`,
    [],
  )) as { email: string }[];
  for (const { email } of owners) {
    const status = await accounts.get(email)?.[0]?.encryptionStatus();
    await core.sharing.trustKeys(email, status?.key?.fingerprint ?? '');
  }
  return owners.length > 0;
}
