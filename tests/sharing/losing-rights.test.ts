// Someone who is removed from a note, or made its reader, is told, and loses nothing that they type.
import { describe, expect, test } from 'vitest';
import { syncInTurn } from '../support/device';
import { BEN, company, FORMS } from './support';

const ENDINGS = ['revoked', 'read'] as const;

describe.each(FORMS)('an editor of a %s note', (form) => {
  describe.each(ENDINGS)('whose role becomes %s', (role) => {
    async function editor() {
      const people = await company(form, { ben: 'edit' });
      const { sharing } = people.owner.core;
      const end = () =>
        role === 'read'
          ? sharing.share(people.noteId, BEN, 'read')
          : sharing.unshare(people.noteId, BEN);
      return { ...people, end };
    }

    test('is told, with no unsent text, until they have seen it (R19)', async () => {
      const { owner, ben, noteId, end } = await editor();
      await end();
      await ben.sync();
      await ben.restart();

      expect(await ben.core.sharing.listLost()).toEqual([{ id: noteId, title: 'Trip', role }]);
      expect(await owner.core.sharing.listLost()).toEqual([]);
      await ben.core.sharing.dismissLost([noteId]);
      await owner.edit(noteId, 'Go west');
      await syncInTurn(owner, ben);
      expect(await ben.core.sharing.listLost()).toEqual([]);
    });

    test('is told no more once they may edit again', async () => {
      const { owner, ben, noteId, end } = await editor();
      await end();
      await ben.sync();

      await owner.core.sharing.share(noteId, BEN, 'edit');
      await ben.sync();

      expect(await ben.core.sharing.listLost()).toEqual([]);
    });

    test.each([
      ['saved', [' by', ' train'], []],
      ['unsaved', [], [' by', ' train']],
      ['partly saved', [' by'], [' train']],
    ])('types on in one kept note, when their text was %s', async (_, saved, unsaved) => {
      const { ben, noteId, end } = await editor();
      const draft = await ben.core.notes.open(noteId);
      await draft.openDocument();
      const type = (text: string) => draft.edit({ body: draft.getState().text.body + text });
      saved.forEach(type);
      await draft.flush();
      unsaved.forEach(type);

      await end();
      await ben.sync();

      await expect.poll(() => draft.getState().noteId).not.toBe(noteId);
      type(' soon');
      await draft.close();
      const { noteId: id } = draft.getState();
      expect(await ben.core.sharing.listKept()).toMatchObject([{ id, reason: 'ended' }]);
      expect(await ben.bodyOf(id)).toBe('Go by train soon');
      expect(await ben.core.sharing.listLost()).toEqual([]);
    });
  });
});

test('someone who leaves a note is not told that they have lost it', async () => {
  const { ben, noteId } = await company('plain', { ben: 'edit' });

  await ben.core.sharing.leave(noteId);

  expect(await ben.core.sharing.listLost()).toEqual([]);
});
