// Everyday life in a shared notebook.
import { describe, expect, test } from 'vitest';
import { acceptAll, anotherDevice, BEN, CLEO, FORMS, household, shelfOf } from '../sharing/support';
import { MASTER_PASSWORD } from '../support/account';
import { syncInTurn } from '../support/device';

const SHARED = ['Home/Recipes/Soup', 'Home/Shopping'];

describe.each(FORMS)('in a %s shared notebook', (form) => {
  test('members get all that is in it, and nothing else', async () => {
    const { server, owner, ben, cleo, listId } = await household(form);

    expect([await shelfOf(ben), await shelfOf(cleo)]).toEqual([SHARED, SHARED]);
    expect(await shelfOf(await anotherDevice(server))).toEqual([...SHARED, 'Trip']);
    expect(await shelfOf(await anotherDevice(server, BEN))).toEqual(SHARED);
    expect(await ben.titles({ kind: 'shared' })).toEqual([]);
    expect(await cleo.core.sharing.describe(listId)).toMatchObject({
      role: 'read',
      within: { title: 'Home' },
    });
    for (const device of [owner, ben, cleo]) {
      expect(await device.core.sync.standing()).toMatchObject({ isSynced: true, problems: [] });
      expect(await device.incidents()).toEqual([]);
    }
    expect(JSON.stringify(await server.rows()).includes('Leeks')).toBe(form === 'plain');
  });

  test('an editor adds notes, notebooks and files, which stay when they go', async () => {
    const { server, owner, ben, cleo, homeId } = await household(form);
    const id = await ben.add('Cake', { notebookPath: ['Home', 'Recipes', 'Sweet'] });
    const fileId = await ben.attach(id, Buffer.from('photo'));
    await syncInTurn(ben, owner, cleo);
    expect(String(await cleo.bytesOf(fileId))).toBe('photo');

    await ben.core.sharing.leave(homeId);
    await syncInTurn(ben, owner, cleo);

    expect([await shelfOf(ben), await ben.notebookPaths()]).toEqual([[], []]);
    const laptop = await anotherDevice(server, CLEO);
    expect(await shelfOf(laptop)).toEqual([
      'Home/Recipes/Soup',
      'Home/Recipes/Sweet/Cake',
      'Home/Shopping',
    ]);
    expect(String(await laptop.bytesOf(fileId))).toBe('photo');
  });

  test('edits made apart merge with no conflict copy', async () => {
    const { owner, ben, cleo, listId } = await household(form);
    await owner.edit(listId, 'Eggs\nMilk');
    await ben.edit(listId, 'Milk\nBread');

    await syncInTurn(owner, ben, owner, cleo);

    for (const device of [owner, ben, cleo])
      expect([await device.bodyOf(listId), await device.conflictBodies()]).toEqual([
        'Eggs\nMilk\nBread',
        [],
      ]);
  });

  test('opening a note stores nothing, and everyone seeds the same document', async () => {
    const { owner, ben, listId } = await household(form);
    const [mine, theirs] = [await owner.core.notes.open(listId), await ben.core.notes.open(listId)];
    const documents = [await mine.openDocument(), await theirs.openDocument()];
    expect(documents[0]?.state).toEqual(documents[1]?.state);
    expect([await owner.pending(), (await owner.core.notes.read(listId)).live]).toEqual([
      0,
      undefined,
    ]);

    mine.edit({ body: 'Eggs\nMilk' });
    theirs.edit({ body: 'Milk\nBread' });
    await Promise.all([mine.close(), theirs.close()]);
    await syncInTurn(owner, ben, owner);

    expect(await owner.core.notes.read(listId)).toMatchObject({
      body: 'Eggs\nMilk\nBread',
      live: { id: documents[0]?.id },
    });
  });

  test('a reader changes nothing', async () => {
    const { cleo, homeId, recipesId, listId } = await household(form);
    const { notes, notebooks, trash } = cleo.core;
    const own = await cleo.add('Mine');
    const attempts = [
      () => cleo.add('New', { notebookId: homeId }),
      () => notebooks.create('New', homeId),
      () => notebooks.rename(recipesId, 'Food'),
      () => notes.move([listId], recipesId),
      () => notes.move([listId], null),
      () => notes.move([own], homeId),
      () => trash.put({ noteIds: [listId] }),
    ];
    for (const attempt of attempts)
      await expect(attempt()).rejects.toMatchObject({ code: 'read-only' });
  });

  test('an editor trashes and restores, and only the owner deletes for good or invites', async () => {
    const { owner, ben, homeId, recipesId, soupId } = await household(form);
    await ben.core.trash.put({ notebookIds: [recipesId] });
    await ben.core.trash.empty();
    await syncInTurn(ben, owner);
    expect(await owner.titles({ kind: 'trash' })).toEqual(['Soup']);

    const notOwner = { code: 'not-owner' };
    await expect(ben.core.trash.deleteForever({ noteIds: [soupId] })).rejects.toMatchObject(
      notOwner,
    );
    await expect(ben.core.trash.put({ notebookIds: [homeId] })).rejects.toMatchObject(notOwner);
    await expect(ben.core.sharing.share(homeId, CLEO, 'edit')).rejects.toMatchObject(notOwner);

    await ben.core.trash.restore({ noteIds: [soupId] });
    await syncInTurn(ben, owner);
    expect(await shelfOf(owner)).toEqual([...SHARED, 'Trip']);

    await owner.deleteForever(soupId);
    await syncInTurn(owner, ben);
    expect([await shelfOf(ben), await ben.titles({ kind: 'trash' })]).toEqual([
      ['Home/Shopping'],
      [],
    ]);
  });

  test('where it hangs, tags and pins are each person’s own', async () => {
    const { server, owner, ben, cleo, homeId, listId } = await household(form);
    await cleo.core.notebooks.move(homeId, await cleo.core.notebooks.create('Family'));
    await owner.core.notebooks.move(homeId, await owner.core.notebooks.create('Life'));
    await cleo.core.notes.setPinned([listId], true);
    await syncInTurn(cleo, owner, ben, cleo);

    expect(await ben.notebookPaths()).toEqual(['Home', 'Home/Recipes']);
    expect(await owner.notebookPaths()).toEqual(['Life', 'Life/Home', 'Life/Home/Recipes']);
    expect(await shelfOf(await anotherDevice(server, CLEO))).toEqual(
      SHARED.map((it) => `Family/${it}`),
    );
    expect([(await ben.detailsOf(listId)).pinned, (await cleo.detailsOf(listId)).pinned]).toEqual([
      false,
      true,
    ]);

    const [family] = await cleo.core.notebooks.list();
    await cleo.core.trash.put({ notebookIds: [family?.id ?? ''] });
    expect(await shelfOf(cleo)).toEqual(SHARED);
  });

  test('a member’s rename is followed by the links in it', async () => {
    const { owner, ben, listId, soupId } = await household(form);
    await owner.edit(listId, 'For [[Soup]]');
    await syncInTurn(owner, ben);

    const loaded = await ben.core.notes.read(soupId);
    await ben.core.notes.saveText({ id: soupId, loaded, text: { ...loaded, title: 'Broth' } });
    await ben.core.links.followRename(soupId, 'Soup');
    await syncInTurn(ben, owner, ben);

    expect([await owner.bodyOf(listId), await ben.bodyOf(listId)]).toEqual([
      'For [[Broth]]',
      'For [[Broth]]',
    ]);
  });

  test('a blank note that a member starts and leaves goes to Trash', async () => {
    const { owner, ben, homeId } = await household(form);
    const id = await ben.core.notes.start({ notebookId: homeId });
    await ben.sync();
    await ben.core.notes.discardIfBlank(id);
    await syncInTurn(ben, owner);

    expect(await shelfOf(owner)).toEqual([...SHARED, 'Trip']);
  });

  test('nothing in it is a member’s template, whatever it is called', async () => {
    const { owner, ben, homeId } = await household(form);
    await ben.core.notebooks.rename(homeId, 'Templates');
    await ben.add('Daily', { body: 'Planted', notebookId: homeId });
    await syncInTurn(ben, owner);

    for (const { core } of [owner, ben]) {
      expect(await core.templates.list()).toEqual([]);
      const [own] = await core.notes.describe([await core.templates.create('Mine')]);
      expect(own?.isShared).toBe(false);
    }
  });
});

test('a line stays when one that looks like a respelling of it is put above it', async () => {
  const { owner, ben, listId } = await household('plain');
  await owner.edit(listId, 'Egg\nMilk\n\nTea\nRice\n');
  await syncInTurn(owner, ben);
  await ben.edit(listId, 'Eggs\n\nEgg');
  await owner.edit(listId, 'Egg\nMilk\n\nTea\nRice\n\nJam');

  await syncInTurn(owner, ben);

  expect((await ben.bodyOf(listId)).match(/\w+/g)).toEqual(['Eggs', 'Egg', 'Jam']);
});

test('a note that its owner publishes shows a member’s picture, and reaches later members', async () => {
  const { server, owner, ben, cleo, homeId, listId } = await household('plain', { ben: 'edit' });
  const fileId = await ben.attach(listId, Buffer.from('photo'));
  await ben.sync();
  await owner.core.settings.update({ downloads: 'on-demand' });

  const link = await owner.core.publishing.publish(listId);
  expect(await (await server.fetch(`${link}/files/${fileId}`)).text()).toBe('photo');

  await owner.core.sharing.share(homeId, CLEO, 'read');
  await acceptAll(cleo);
  expect(await shelfOf(cleo)).toEqual(SHARED);
});

test('turning encryption on and off converts a shared notebook for all its members', async () => {
  const { server, owner, ben, listId } = await household('plain', { ben: 'edit' });
  await ben.core.encryption.enable(MASTER_PASSWORD);
  await ben.edit(listId, 'Milk\nBread');

  await owner.core.encryption.enable(MASTER_PASSWORD);
  await syncInTurn(owner, ben, owner);
  expect(JSON.stringify(await server.rows())).not.toMatch(/Leeks|Bread|Recipes/);
  expect(await shelfOf(await anotherDevice(server, BEN))).toEqual(SHARED);

  await owner.core.encryption.decrypt(MASTER_PASSWORD);
  await syncInTurn(owner, ben);
  expect(JSON.stringify(await server.rows())).toMatch(/Leeks/);
  expect([await owner.bodyOf(listId), await owner.incidents(), await ben.incidents()]).toEqual([
    'Milk\nBread',
    [],
    [],
  ]);
  expect(await shelfOf(await anotherDevice(server, BEN))).toEqual(SHARED);
});

test('a conflict copy of an encrypted note stays on the device of a member whose encryption is off', async () => {
  const { server, owner, ben, listId } = await household('encrypted');
  await ben.core.encryption.decrypt(MASTER_PASSWORD);
  await ben.sync();
  const restore = await server.backUp();
  await ben.edit(listId, 'Zanzibar');
  await ben.sync();

  // The restored server has lost the version that both edits would be merged from.
  await restore();
  await owner.edit(listId, 'Bread');
  await syncInTurn(owner, ben, owner);

  expect(await ben.core.sharing.listKept()).toMatchObject([
    { reason: 'conflict', isWithheld: true },
  ]);
  expect(JSON.stringify(await server.rows())).not.toMatch(/Zanzibar|Bread/);
});
