import { resourceIdOf, type UploadState } from '@shn/protocol';
import assert from 'node:assert/strict';
import { buffer } from 'node:stream/consumers';
import { signedInApi } from '../../support/api';
import { DAY, SECOND } from '../../support/clock';
import { settle } from '../settle';
import type { World } from '../world';
import type { Holdings } from './view';

/** Every file of every note opens on every device, and no file whose link stands is gone. */
export async function checkFiles(world: World, holdings: Holdings): Promise<void> {
  const { ledger, accounts, devices } = world;
  for (const { core } of devices) await core.settings.update({ downloads: 'always' });
  await settle(world);
  // One hourly check gives the server a file that it has lost, and the next finds it there.
  for (let check = 0; check < 2; check++) {
    for (const { clock } of devices) clock.skew(DAY + SECOND);
    await settle(world);
  }

  const mayWrite = (email: string, noteId: string) =>
    holdings.get(email)?.some(({ id, role }) => id === noteId && role !== 'read');
  const opened = new Set<string>();
  for (const [email, notes] of holdings) {
    for (const { id, filename } of notes.flatMap(({ files }) => files)) {
      // A former editor can no longer deliver a file. It stays in a note of theirs.
      const mayBeMissing = [...ledger.notes].some(([noteId, { owner, listers }]) => {
        const lister = listers.get(id) ?? owner;
        return lister !== owner && lister !== email && !mayWrite(lister, noteId);
      });
      for (const device of accounts.get(email) ?? []) {
        const state = await device.stateOf(id);
        if (state === 'missing' && mayBeMissing) continue;
        assert.equal(state, 'synced', `A file is not there\n${filename}, for ${email}`);
        const content = String(await buffer(device.core.attachments.read(id)));
        assert.equal(`${content}.png`, filename, 'A file has changed');
        opened.add(content);
      }
    }
  }
  const lost = [...ledger.files].filter(([id, { word, email, noteId }]) => {
    // A former member's device lets go of what it has uploaded, which may leave the server's copy alone.
    const isFormerMembers = email !== ledger.notes.get(noteId)?.owner && !mayWrite(email, noteId);
    if (isFormerMembers && ledger.rolledBackFiles.has(id)) return false;
    return ledger.saved.has(word) && !opened.has(word);
  });
  assert.deepEqual(lost, [], 'A file was lost');
}

/** Neither a device nor the server hands anyone a file from a note that was never theirs to read. */
export async function checkFilesArePrivate({ ledger, accounts, server }: World): Promise<void> {
  for (const [email, devices] of accounts) {
    const foreign = [...ledger.files.keys()].filter((id) => !ledger.mayReadFile(id, email));
    if (foreign.length === 0) continue;
    const api = await signedInApi(server, email);
    const ids = foreign.flatMap((id) => [resourceIdOf(id, 'plain'), resourceIdOf(id, 'sealed')]);
    const states = (await api('POST', '/resources/states', { ids })).json<UploadState[]>();
    const known = await Promise.all(devices.map(({ core }) => core.attachments.describe(foreign)));
    const offered = states.filter(({ complete, borrowedBytes }) => complete || borrowedBytes);
    assert.deepEqual([...offered, ...known.flat()], [], 'Someone holds what they may not read');
  }
}
