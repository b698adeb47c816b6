import type { NotePayload } from '@shn/core';
import { FILE_FORMS, resourceIdOf, type UploadState } from '@shn/protocol';
import assert from 'node:assert/strict';
import { signedInApi } from '../../support/api';
import type { Device } from '../../support/device';
import { wordsIn } from '../ledger';
import type { World } from '../world';

async function saysSynced(device: Device): Promise<boolean> {
  const { mode, incidents, unverifiedItems } = await device.encryptionStatus();
  const hasWarning = incidents.length + unverifiedItems > 0 || (mode !== 'on' && mode !== 'off');
  return !hasWarning && (await device.core.sync.standing()).isSynced;
}

async function notesOn({ core: { notes } }: Device): Promise<Map<string, NotePayload>> {
  const found = new Map<string, NotePayload>();
  for (const kind of ['all', 'trash'] as const)
    for (const { id } of await notes.list({ scope: { kind } })) found.set(id, await notes.read(id));
  return found;
}

/** Those that the device has, and the server would not give to its account. */
async function filesOnlyOn(world: World, device: Device, notes: NotePayload[]): Promise<string[]> {
  const listed = notes.flatMap(({ files }) => files.map(({ id }) => id));
  const local = (await device.core.attachments.describe(listed)).filter((it) => it.localName);
  const formsOf = (id: string) => FILE_FORMS.map((form) => resourceIdOf(id, form));
  const api = await signedInApi(world.server, world.emailOf(device));
  const answer = await api('POST', '/resources/states', {
    ids: local.flatMap(({ id }) => formsOf(id)),
  });
  const held = answer.json<UploadState[]>().filter((it) => it.complete || it.borrowedBytes);
  return local.map(({ id }) => id).filter((id) => !held.some((it) => formsOf(id).includes(it.id)));
}

/** Call right after the device has synced. If it says Synced, a new device gets all that it has. */
export async function checkSyncedIsTrue(world: World, device: Device): Promise<void> {
  if (!(await saysSynced(device))) return;
  const here = await notesOn(device);
  // A restored server gives nobody else such a note until its owner's device has been back.
  const shut = await world.server.context.db.selectFrom('shut_notes').select('item_id').execute();
  for (const [id, { place }] of here) {
    const isShut = shut.some(({ item_id }) => item_id === (place?.spaceId ?? id));
    if (isShut && world.ledger.notes.get(id)?.owner !== world.emailOf(device)) here.delete(id);
  }
  const lacking = await filesOnlyOn(world, device, [...here.values()]);
  await world.withNewDevice(world.emailOf(device), async (newcomer) => {
    const there = await notesOn(newcomer);
    for (const [id, { body }] of here) {
      const arrived = wordsIn(there.get(id)?.body ?? '');
      lacking.push(...wordsIn(body).filter((word) => !arrived.includes(word)));
    }
  });
  assert.deepEqual(lacking, [], 'A device says Synced, and a new one lacks something');
}
