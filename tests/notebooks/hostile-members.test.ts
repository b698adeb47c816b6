// What a modified app can cause through an honest server.
import { JsonCipher, sealSharedNote } from '@shn/crypto';
import { LIMITS, type Delta, type Item, type Member } from '@shn/protocol';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { itemOf } from '../sharing/stand-in';
import { acceptAll, anotherDevice, BEN, CLEO, company, FORMS } from '../sharing/support';
import { household, membersOf, shelfOf } from '../sharing/support';
import { itemWrite, signedInApi } from '../support/api';
import { syncInTurn } from '../support/device';
import { quickCrypto } from '../support/quick-crypto';
import { keysOn, SECRET, writeAsEditor } from './forgery';

const SHARED = ['Home/Recipes/Soup', 'Home/Shopping'];
const NEW = { revision: 0 };

describe.each(FORMS)('the editor of a %s notebook', (form) => {
  async function withDiary() {
    const people = await household(form);
    const { owner } = people;
    const diaryId = await owner.core.notebooks.create('Diary');
    const pageId = await owner.add('Monday', { body: SECRET, notebookId: diaryId });
    const fileId = await owner.attach(pageId, Buffer.from(SECRET));
    await owner.sync();
    return { ...people, diaryId, pageId, fileId };
  }

  test('takes no id that the owner has, or that the owner’s apps derive', async () => {
    const it = await withDiary();
    const ids = [it.diaryId, it.pageId, 'filing-x', '00000000-0000-4000-8000-000000000002'];
    const statuses = [];
    for (const id of ids)
      statuses.push(await writeAsEditor(it, it.recipesId, { title: 'Mine' }, { id, ...NEW }));

    expect(statuses).toEqual([403, 403, 400, 400]);
  });

  test('places nothing among the owner’s private notebooks', async () => {
    const it = await withDiary();
    const { owner, ben, homeId, diaryId } = it;
    const place = { spaceId: homeId, notebookId: diaryId };
    await writeAsEditor(it, it.recipesId, { title: 'Recipes', place });
    await writeAsEditor(it, it.listId, { title: 'Shopping', body: '', place });
    await writeAsEditor(it, homeId, { title: 'Home', parentId: diaryId, place });

    await syncInTurn(owner, ben);

    expect(await shelfOf(owner)).toEqual(['Diary/Monday', ...SHARED, 'Trip']);
    expect([await shelfOf(ben), await ben.tablesHolding(SECRET)]).toEqual([SHARED, []]);
  });

  test.each(['nowhere', 'another shared notebook'])(
    'has the owner’s device move no notebook to %s',
    async (where) => {
      const it = await household(form, { ben: 'edit' });
      const { owner, ben, cleo, homeId } = it;
      const clubId = await owner.core.notebooks.create('Club');
      await owner.core.sharing.share(clubId, CLEO, 'read');
      await acceptAll(cleo);
      const parentId = where === 'nowhere' ? 'nowhere' : clubId;
      const place = { spaceId: homeId, notebookId: homeId };
      await writeAsEditor(it, it.recipesId, { title: 'Recipes', parentId, place });

      await syncInTurn(owner, ben, cleo);

      expect([await shelfOf(ben), await shelfOf(cleo)]).toEqual([SHARED, []]);
    },
  );

  test('pushes nothing out of it by nesting notebooks too deeply', async () => {
    const it = await household(form, { ben: 'edit' });
    const { owner, ben, homeId: spaceId } = it;
    let notebookId = spaceId;
    for (let depth = 0; depth < 2 * LIMITS.notebookDepth - 1; depth++) {
      const [id, place] = [randomUUID(), { spaceId, notebookId }];
      await writeAsEditor(it, it.recipesId, { title: 'Deep', place }, { id, ...NEW });
      notebookId = id;
    }
    await writeAsEditor(it, it.listId, { title: 'Deep', body: '', place: { spaceId, notebookId } });

    await syncInTurn(owner, ben);

    expect(await ben.titles()).toEqual(['Deep', 'Soup']);
  });

  test('gets no private file by listing it or linking to it, though the note moves out and in', async () => {
    const it = await withDiary();
    const { server, owner, ben, homeId, listId, soupId, fileId } = it;
    const [file] = (await owner.detailsOf(it.pageId)).files;
    const guessed = { ...file, key: `${'A'.repeat(43)}=` };
    await writeAsEditor(it, listId, { title: 'Shopping', body: `[](:/${fileId})` });
    await writeAsEditor(it, soupId, { title: 'Soup', body: '', files: [guessed] });
    await owner.sync();

    await owner.edit(listId, `[](:/${fileId}) What is this?`);
    for (const notebookId of [null, homeId]) {
      await owner.core.notes.move([listId, soupId], notebookId);
      await owner.edit(listId, `${await owner.bodyOf(listId)}?`);
      await syncInTurn(owner, ben);
    }

    expect(await ben.tablesHolding(file?.key ?? '')).toEqual([]);
    const api = await signedInApi(server, BEN);
    for (const id of [fileId, `${fileId}-sealed`])
      expect((await api('GET', `/resources/${id}`)).statusCode).toBe(404);
  });

  test('leaves behind no note that becomes the owner’s daily note', async () => {
    const it = await household(form, { ben: 'edit' });
    const { owner, homeId } = it;
    const dailyDate = '2027-03-02';
    await writeAsEditor(it, it.listId, { title: 'Bait', body: '', dailyDate }, { id: '0', ...NEW });
    await owner.edit(await owner.core.daily.open(dailyDate), SECRET);

    await owner.core.sharing.unshare(homeId, BEN);
    await owner.sync();

    expect(await owner.bodyOf('0')).toBe('');
    expect(await owner.bodyOf(await owner.core.daily.open(dailyDate))).toBe(SECRET);
  });

  test.each([{ title: 7 }, { v: 99 }])(
    'can be removed after spoiling the notebook with %o',
    async (content) => {
      const it = await household(form);
      const { owner, cleo, homeId, listId } = it;
      await writeAsEditor(it, homeId, content);
      await owner.edit(listId, 'Milk\nBread');

      await owner.core.sharing.unshare(homeId, BEN);
      await syncInTurn(owner, cleo);

      expect([await membersOf(owner, homeId), await cleo.bodyOf(listId)]).toEqual([
        [`${CLEO} read`],
        'Milk\nBread',
      ]);
    },
  );
});

test('an editor cannot swap a text unseen by passing it off as re-encrypted', async () => {
  const { server, owner, ben, homeId, listId } = await household('encrypted');
  await owner.core.sharing.unshare(homeId, CLEO);
  await ben.sync();
  const [[key = ''], { roster }] = [await keysOn(ben, homeId), await itemOf(server, homeId)];
  const header = { ...(await itemOf(server, listId)), epoch: roster?.seal?.epoch };
  const [cipher, content] = [await JsonCipher.of(quickCrypto, key), { title: '', body: 'Swapped' }];
  const cipherText = await sealSharedNote(cipher, header, header.keyId ?? '', content);
  await (
    await signedInApi(server, BEN)
  )('PUT', `/items/${listId}`, { ...header, cipherText });

  await owner.sync();

  expect(await (await anotherDevice(server)).bodyOf(listId)).toBe('Milk');
});

describe('an owner puts no notebook in the feed of someone who has not accepted it', () => {
  async function notebooksOf(server: Parameters<typeof signedInApi>[0], email: string) {
    const { items } = (
      await (
        await signedInApi(server, email)
      )('GET', '/items/delta')
    ).json<Delta>();
    return items.filter(({ type }) => type === 'notebook');
  }
  const rewritten = ({ lineage, ...item }: Item) => ({
    ...item,
    rosterSerial: item.roster?.serial,
  });

  test('by turning a shared note into one', async () => {
    const { server, noteId } = await company('plain', { ben: 'read' });
    const { revision } = await itemOf(server, noteId);
    const write = itemWrite({ type: 'notebook', revision });

    const { statusCode } = await (await signedInApi(server))('PUT', `/items/${noteId}`, write);

    expect([statusCode, await notebooksOf(server, BEN)]).toEqual([400, []]);
  });

  test.each(['has accepted', 'then accepts'])(
    'by giving them the share of someone who %s it',
    async (when) => {
      const { server, owner, ben, homeId } = await household('plain', {});
      await owner.core.sharing.share(homeId, BEN, 'read');
      if (when === 'has accepted') await acceptAll(ben);
      const [api, home] = [await signedInApi(server), await itemOf(server, homeId)];
      const cleo = (await api('POST', '/people/find', { email: CLEO })).json<Member>();
      const [member] = home.roster?.members ?? [];
      const roster = { ...home.roster, serial: 9, members: [member, { ...member, ...cleo }] };

      const { statusCode } = await api('PUT', `/items/${homeId}`, { ...rewritten(home), roster });
      await acceptAll(ben);

      expect([statusCode, await notebooksOf(server, CLEO)]).toEqual([200, []]);
    },
  );
});
