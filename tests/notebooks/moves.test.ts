// Moving notes and notebooks into a shared notebook, and out of it.
import { describe, expect, test } from 'vitest';
import { acceptAll, anotherDevice, BEN, CLEO, FORMS, household, shelfOf } from '../sharing/support';
import { EMAIL, MASTER_PASSWORD } from '../support/account';
import { syncInTurn } from '../support/device';

const SHARED = ['Home/Recipes/Soup', 'Home/Shopping'];
const NO_EFFECT = { gaining: [], losing: [], isCopy: false, isDecrypted: false };

describe.each(FORMS)('with a %s shared notebook', (form) => {
  test('the owner’s note moves in with its id and files, and without its past', async () => {
    const { owner, ben, homeId } = await household(form);
    const id = await owner.add('Plan', { body: 'Zanzibar' });
    await owner.sync();
    await owner.edit(id, 'Public');
    const fileId = await owner.attach(id, Buffer.from('photo'));
    await owner.sync();

    expect(await owner.core.notebooks.describeMove({ noteIds: [id] }, homeId)).toEqual({
      ...NO_EFFECT,
      gaining: [BEN, CLEO],
    });
    expect(await owner.core.notes.move([id], homeId)).toEqual([id]);
    await syncInTurn(owner, ben);

    expect(await shelfOf(ben)).toEqual(['Home/Plan', ...SHARED]);
    expect([String(await ben.bytesOf(fileId)), await ben.tablesHolding('Zanzibar')]).toEqual([
      'photo',
      [],
    ]);
  });

  test('a notebook moves out with all that is under it, in Trash too', async () => {
    const { server, owner, ben, recipesId } = await household(form);
    const cakeId = await ben.add('Cake', { notebookPath: ['Home', 'Recipes', 'Sweet'] });
    const fileId = await ben.attach(cakeId, Buffer.from('photo'));
    await ben.core.trash.put({ noteIds: [await ben.add('Flop', { notebookId: recipesId })] });
    await syncInTurn(ben, owner);

    expect(await owner.core.notebooks.describeMove({ notebookIds: [recipesId] }, null)).toEqual({
      ...NO_EFFECT,
      losing: [BEN, CLEO],
    });
    await owner.core.notebooks.move(recipesId, null);
    await syncInTurn(owner, ben);

    expect([await shelfOf(ben), await ben.titles({ kind: 'trash' })]).toEqual([
      ['Home/Shopping'],
      [],
    ]);
    const laptop = await anotherDevice(server);
    expect(await shelfOf(laptop)).toEqual([
      'Home/Shopping',
      'Recipes/Soup',
      'Recipes/Sweet/Cake',
      'Trip',
    ]);
    expect([String(await laptop.bytesOf(fileId)), await laptop.titles({ kind: 'trash' })]).toEqual([
      'photo',
      ['Flop'],
    ]);
  });

  test('an editor arranges within it, which changes nobody’s access', async () => {
    const { owner, ben, recipesId, listId } = await household(form);

    expect(await ben.core.notebooks.describeMove({ noteIds: [listId] }, recipesId)).toEqual(
      NO_EFFECT,
    );
    await ben.core.notes.move([listId], recipesId);
    await syncInTurn(ben, owner);

    expect(await shelfOf(owner)).toEqual(['Home/Recipes/Shopping', 'Home/Recipes/Soup', 'Trip']);
  });

  test('an editor’s own notebook moves in as a copy, with its links and files', async () => {
    const { owner, ben, cleo, homeId } = await household(form);
    const gardenId = await ben.core.notebooks.create('Garden');
    const rosesId = await ben.add('Roses', { notebookId: gardenId });
    const fileId = await ben.attach(rosesId, Buffer.from('photo'));
    await ben.add('Index', { body: `[Roses](:/${rosesId})`, notebookId: gardenId });
    await ben.sync();

    const effect = await ben.core.notebooks.describeMove({ notebookIds: [gardenId] }, homeId);
    expect(effect).toEqual({ ...NO_EFFECT, gaining: [CLEO, EMAIL], isCopy: true });
    await ben.core.notebooks.move(gardenId, homeId);
    await syncInTurn(ben, owner, cleo);

    expect(await shelfOf(cleo)).toEqual(['Home/Garden/Index', 'Home/Garden/Roses', ...SHARED]);
    expect(await ben.titles({ kind: 'trash' })).toHaveLength(2);
    const index = await cleo.detailsOf((await cleo.core.notes.findByTitle('Index')) ?? '');
    expect(index.linkIds).toEqual([await cleo.core.notes.findByTitle('Roses')]);
    expect(String(await cleo.bytesOf(fileId))).toBe('photo');
  });

  test('an editor takes a note out as a copy, and the original goes to everyone’s Trash', async () => {
    const { server, owner, ben, listId } = await household(form);
    const fileId = await owner.attach(listId, Buffer.from('photo'));
    await owner.sync();
    await ben.core.sync.now();
    await expect(ben.core.notes.move([listId], null)).rejects.toMatchObject({
      code: 'file-not-here',
    });

    await ben.sync();
    await ben.core.notes.move([listId], null);
    await syncInTurn(ben, owner);
    expect(await owner.titles({ kind: 'trash' })).toEqual(['Shopping']);
    await owner.core.trash.empty();
    await owner.sync();

    const laptop = await anotherDevice(server, BEN);
    expect([await shelfOf(laptop), String(await laptop.bytesOf(fileId))]).toEqual([
      ['Home/Recipes/Soup', 'Shopping'],
      'photo',
    ]);
  });

  test('a note moves between two of them, and a shared notebook into another', async () => {
    const { owner, ben, cleo, homeId, listId } = await household(form, { ben: 'edit' });
    const clubId = await owner.core.notebooks.create('Club');
    await owner.core.sharing.share(clubId, CLEO, 'edit');
    await acceptAll(cleo);

    await owner.core.notes.move([listId], clubId);
    await syncInTurn(owner, ben, cleo);
    expect([await shelfOf(ben), await shelfOf(cleo)]).toEqual([
      ['Home/Recipes/Soup'],
      ['Club/Shopping'],
    ]);

    const effect = await owner.core.notebooks.describeMove({ notebookIds: [homeId] }, clubId);
    expect(effect).toEqual({ ...NO_EFFECT, gaining: [CLEO], losing: [BEN] });
    await owner.core.notebooks.move(homeId, clubId);
    await syncInTurn(owner, ben, cleo, owner);
    expect([await shelfOf(ben), await shelfOf(cleo)]).toEqual([
      [],
      ['Club/Home/Recipes/Soup', 'Club/Shopping'],
    ]);

    await owner.core.notebooks.move(homeId, null);
    await syncInTurn(owner, ben, cleo);
    expect([await shelfOf(ben), await shelfOf(cleo), await owner.pending()]).toEqual([
      [],
      ['Club/Shopping'],
      0,
    ]);
  });

  test('a member who edits a note that has been moved out keeps their text', async () => {
    const { owner, ben, listId } = await household(form);
    await ben.edit(listId, 'Milk\nBread');

    await owner.core.notes.move([listId], null);
    await syncInTurn(owner, ben, owner);

    expect([await shelfOf(ben), await owner.bodyOf(listId)]).toEqual([
      ['Home/Recipes/Soup', 'Shopping'],
      'Milk',
    ]);
  });

  test('a member’s note in a notebook that has been moved out stays shared, at the top', async () => {
    const { owner, ben, recipesId } = await household(form);
    await ben.add('Cake', { notebookId: recipesId });

    await owner.core.notebooks.move(recipesId, null);
    await syncInTurn(owner, ben, owner, ben);

    expect(await shelfOf(ben)).toEqual(['Home/Cake', 'Home/Shopping']);
  });

  test('a device that has not heard of the sharing files and unfiles as it meant to', async () => {
    const { server, owner, ben, homeId, recipesId, listId } = await household(form, {});
    const laptop = await anotherDevice(server);
    const privateId = await laptop.core.notebooks.create('Private');
    await laptop.core.notes.move([listId], privateId);
    await laptop.core.notebooks.move(recipesId, privateId);
    await laptop.edit(listId, 'A present for Ben');
    await laptop.add('Rota', { notebookId: homeId });

    await owner.core.sharing.share(homeId, BEN, 'read');
    await owner.sync();
    await acceptAll(ben);
    await syncInTurn(laptop, ben, owner);

    expect([await shelfOf(ben), await ben.tablesHolding('present')]).toEqual([['Home/Rota'], []]);
    expect(await shelfOf(owner)).toEqual([
      'Home/Rota',
      'Private/Recipes/Soup',
      'Private/Shopping',
      'Trip',
    ]);
  });
});

test('a move says when it takes encrypted text into an account that is not', async () => {
  const { ben, listId } = await household('encrypted');
  await ben.core.encryption.decrypt(MASTER_PASSWORD);

  expect(await ben.core.notebooks.describeMove({ noteIds: [listId] }, null)).toMatchObject({
    isDecrypted: true,
  });
});

test('the app’s own notebooks are never shared', async () => {
  const { owner, homeId } = await household('plain');
  const dailyId = (await owner.detailsOf(await owner.core.daily.open())).notebook?.id ?? '';
  const refusal = { code: 'notebook-not-shareable' };

  await expect(owner.core.sharing.share(dailyId, BEN, 'read')).rejects.toMatchObject(refusal);
  await expect(owner.core.notebooks.move(dailyId, homeId)).rejects.toMatchObject(refusal);
});
