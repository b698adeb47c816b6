// A note stays where its owner put it, and its links stay dead, whoever was still writing in it.
import type { Item } from '@shn/protocol';
import { describe, expect, test } from 'vitest';
import { signedInApi } from '../support/api';
import { syncInTurn, type Device } from '../support/device';
import { readLink } from './read-link';
import { anotherDevice, BEN, CLEO, company, FORMS, type Form } from './support';

const FATES = ['trashed', 'deleted for good'] as const;

async function published(form: Form, fate: (typeof FATES)[number]) {
  const { server, owner, ben, cleo, noteId } = await company(form, { ben: 'edit' });
  const url = await owner.core.publishing.publish(noteId);
  const putAway = () =>
    fate === 'trashed' ? owner.core.trash.put({ noteIds: [noteId] }) : owner.deleteForever(noteId);
  const expectPutAway = async () => {
    const places = [await owner.titles(), await owner.titles({ kind: 'trash' })];
    expect(places).toEqual([[], fate === 'trashed' ? ['Trip'] : []]);
    expect(await readLink(server, url)).toBe(404);
  };
  /** Every answer that the link gives during a sync. */
  const watchLink = async (device: Device) => {
    const answers = new Set();
    device.network.interceptor = async (_request, deliver) => {
      const answer = await deliver();
      answers.add(await readLink(server, url));
      return answer;
    };
    await device.sync();
    return [...answers];
  };
  return { server, owner, ben, cleo, noteId, url, putAway, expectPutAway, watchLink };
}

async function keptBy(device: Device) {
  const kept = await device.core.sharing.listKept();
  return Promise.all(kept.map(async ({ id, reason }) => [await device.bodyOf(id), reason]));
}

describe.each(FORMS)('a %s note', (form) => {
  describe.each(FATES)('that its owner has %s', (fate) => {
    test('stays there when a member’s offline edit arrives; they keep it and are told', async () => {
      const { server, owner, ben, noteId, putAway, expectPutAway } = await published(form, fate);
      await putAway();
      await owner.sync();
      const fileId = await ben.attach(noteId, Buffer.from('A ticket'));
      await ben.edit(noteId, `${await ben.bodyOf(noteId)} by train`);

      await syncInTurn(ben, owner, ben);

      await expectPutAway();
      expect(await keptBy(ben)).toEqual([[expect.stringContaining('by train'), 'deleted']]);
      const tablet = await anotherDevice(server, BEN);
      expect([await tablet.titles(), await tablet.titles({ kind: 'shared' })]).toEqual([
        ['Trip'],
        [],
      ]);
      expect(String(await tablet.bytesOf(fileId))).toBe('A ticket');
      expect(await ben.pending()).toBe(0);
    });

    test('stays there when a member goes on typing in an editor that was open', async () => {
      const { owner, ben, noteId: id, putAway, expectPutAway } = await published(form, fate);
      const loaded = await ben.core.notes.read(id);
      await putAway();
      await syncInTurn(owner, ben);

      await ben.core.notes.saveText({ id, loaded, text: { ...loaded, body: 'Go by train' } });
      await syncInTurn(ben, owner);

      await expectPutAway();
      expect(await keptBy(ben)).toEqual([['Go by train', 'deleted']]);
    });

    test('offline is in Trash, with what a member wrote meanwhile', async () => {
      const { server, owner, ben, noteId, url, putAway } = await published(form, fate);
      await putAway();
      await ben.edit(noteId, 'Go by train');

      await syncInTurn(ben, owner, ben);

      expect([await owner.titles(), await owner.bodyOf(noteId)]).toEqual([[], 'Go by train']);
      expect([await ben.titles(), await readLink(server, url)]).toEqual([[], 404]);
    });

    test.each(['read', 'edit'] as const)(
      'offline stays there when their other device invites someone to %s (R7)',
      async (permission) => {
        const { server, owner, cleo, noteId, putAway, expectPutAway } = await published(form, fate);
        await owner.core.sharing.unshare(noteId, BEN);
        const laptop = await anotherDevice(server);
        await putAway();

        await laptop.core.sharing.share(noteId, CLEO, permission);
        await syncInTurn(owner, laptop, cleo);

        await expectPutAway();
        expect([await laptop.titles(), await cleo.titles()]).toEqual([[], []]);
      },
    );

    test('comes back without its link by an edit on the owner’s other device', async () => {
      const { server, owner, noteId, putAway, watchLink } = await published(form, fate);
      const laptop = await anotherDevice(server);
      await putAway();
      await owner.sync();
      await laptop.edit(noteId, 'Go by train');

      expect(await watchLink(laptop)).toEqual([404]);

      expect(await watchLink(owner)).toEqual([404]);
      expect([await owner.titles(), await owner.core.publishing.list(noteId)]).toEqual([
        ['Trip'],
        [],
      ]);
    });

    test('comes back without its link by typing in the owner’s open editor', async () => {
      const { server, owner, noteId: id, url, putAway } = await published(form, fate);
      const loaded = await owner.core.notes.read(id);
      await putAway();

      await owner.core.notes.saveText({ id, loaded, text: { ...loaded, body: 'Go by train' } });
      await owner.sync();

      expect([await owner.titles(), await readLink(server, url)]).toEqual([['Trip'], 404]);
    });
  });
});

test.each(FATES)(
  'a member’s script or Restore cannot bring back a note that is %s',
  async (fate) => {
    const { server, owner, ben, noteId, putAway, expectPutAway } = await published('plain', fate);
    const script = await signedInApi(server, BEN);
    const read = async () => (await script('GET', `/items/${noteId}`)).json<Item>();
    const { type, updatedAt, content } = await read();
    await putAway();
    await syncInTurn(owner, ben);

    const write = { type, updatedAt, content, revision: (await read()).revision };
    expect((await script('PUT', `/items/${noteId}`, write)).statusCode).toBe(403);
    await ben.core.trash.restore({ noteIds: [noteId] });

    await syncInTurn(ben, owner);
    await expectPutAway();
  },
);
