// A list marks the notes that others have changed since the user last looked at them on this device.
import { describe, expect, test } from 'vitest';
import { syncInTurn, type Device } from '../support/device';
import { anotherDevice, BEN, company, FORMS, household, type Form } from './support';

const MINUTE = 60_000;

async function markedOn({ core }: Device): Promise<string[]> {
  const notes = await core.notes.list({ scope: { kind: 'all' } });
  return notes.filter(({ isUnseen }) => isUnseen).map(({ title }) => title);
}

/** Ben may edit the note and Cleo may read it. Both have looked at it. */
async function seenByAll(form: Form = 'plain') {
  const people = await company(form, { ben: 'edit', cleo: 'read' });
  for (const { core } of [people.ben, people.cleo]) await core.notes.markSeen([people.noteId]);
  return people;
}

describe.each(FORMS)('a %s note', (form) => {
  test('that is newly shared is marked until it is seen, across restarts', async () => {
    const { owner, ben, noteId } = await company(form);
    await owner.core.sharing.share(noteId, BEN, 'read');
    await ben.sync();
    await ben.restart();
    expect([await markedOn(owner), await markedOn(ben)]).toEqual([[], ['Trip']]);

    await ben.core.notes.markSeen([noteId]);

    expect(await ben.pending()).toBe(0);
    await ben.restart();
    await ben.sync();
    expect(await markedOn(ben)).toEqual([]);
  });

  test('that a member edits is marked for everyone else', async () => {
    const { owner, ben, cleo, noteId } = await seenByAll(form);

    await ben.edit(noteId, 'Go west');
    await syncInTurn(ben, owner, cleo, ben);

    expect(await Promise.all([owner, ben, cleo].map(markedOn))).toEqual([['Trip'], [], ['Trip']]);
  });

  test('is not marked by a first sync, and each device then keeps its own mark', async () => {
    const { server, owner, ben, noteId } = await seenByAll(form);
    const laptop = await anotherDevice(server, BEN);
    expect([await laptop.titles(), await markedOn(laptop)]).toEqual([['Trip'], []]);

    await owner.edit(noteId, 'Go west');
    await syncInTurn(owner, ben, laptop);
    await ben.core.notes.markSeen([noteId]);
    await syncInTurn(ben, laptop);

    expect([await markedOn(ben), await markedOn(laptop)]).toEqual([[], ['Trip']]);
  });

  test.each([
    ['owner', undefined],
    ['ben', BEN],
  ] as const)('is not marked by an edit on another device of %s', async (who, email) => {
    const { server, noteId, cleo, [who]: phone } = await seenByAll(form);
    const laptop = await anotherDevice(server, email);

    await phone.clock.advance(MINUTE);
    await phone.edit(noteId, 'Go west');
    await syncInTurn(phone, laptop, cleo);

    expect(await laptop.bodyOf(noteId)).toBe('Go west');
    expect([await markedOn(laptop), await markedOn(cleo)]).toEqual([[], ['Trip']]);
  });

  test('is not marked by a change of its members', async () => {
    const { owner, ben, cleo, noteId } = await seenByAll(form);

    await owner.core.sharing.unshare(noteId, BEN);
    await syncInTurn(ben, cleo, owner);

    expect([await markedOn(owner), await markedOn(cleo)]).toEqual([[], []]);
  });
});

test('an edit that is merged with an unsent one marks the note, unless it adds nothing', async () => {
  const { owner, ben, noteId } = await seenByAll();
  for (const device of [owner, ben]) await device.edit(noteId, 'Go\nwest');
  await syncInTurn(owner, ben, owner);
  expect([await markedOn(owner), await markedOn(ben)]).toEqual([[], []]);

  await owner.edit(noteId, 'Now Go\nwest');
  await ben.edit(noteId, 'Go\nwest by train');
  await syncInTurn(owner, ben, owner);

  expect([await markedOn(owner), await markedOn(ben)]).toEqual([['Trip'], ['Trip']]);
});

test.each(['owner', 'ben'] as const)(
  'a merge marks the note for both, when %s edited later',
  async (who) => {
    const people = await seenByAll();
    const { owner, ben, noteId } = people;
    for (const { clock } of [owner, ben, people[who]]) await clock.advance(MINUTE);

    await owner.edit(noteId, 'Now Go');
    await ben.edit(noteId, 'Go west');
    await syncInTurn(owner, ben, owner);

    expect([await markedOn(owner), await markedOn(ben)]).toEqual([['Trip'], ['Trip']]);
  },
);

test('the last edit of a member who has since left is marked', async () => {
  const { server, owner, ben, noteId } = await seenByAll();
  const laptop = await anotherDevice(server);
  await ben.edit(noteId, 'Go west');
  await ben.core.sharing.leave(noteId);

  await syncInTurn(owner, laptop);

  expect([await markedOn(owner), await markedOn(laptop)]).toEqual([['Trip'], ['Trip']]);
});

test('a note that nobody else can edit is not marked by its owner’s other device', async () => {
  const { server, owner, noteId } = await company('plain', { ben: 'read' });
  const laptop = await anotherDevice(server);

  await owner.edit(noteId, 'Go west');
  await owner.add('Diary');
  await syncInTurn(owner, laptop);

  expect(await laptop.titles()).toHaveLength(2);
  expect(await markedOn(laptop)).toEqual([]);
});

test('a note that is taken away leaves no mark behind', async () => {
  const { owner, ben, noteId } = await seenByAll();
  await owner.edit(noteId, 'Go west');
  await syncInTurn(owner, ben);
  expect(await ben.tablesHolding(noteId)).toContain('unseen_notes');

  await owner.core.sharing.unshare(noteId, BEN);
  await ben.sync();

  expect(await ben.tablesHolding(noteId)).not.toContain('unseen_notes');
});

test.each(FORMS)(
  'a %s notebook marks what others write in it, and not what they move',
  async (form) => {
    const { server, owner, ben, cleo, homeId, listId, soupId } = await household(form);
    const laptop = await anotherDevice(server, BEN);
    expect((await markedOn(cleo)).sort()).toEqual(['Shopping', 'Soup']);
    for (const { core } of [ben, cleo]) await core.notes.markSeen([listId, soupId]);

    await ben.add('Chores', { notebookId: homeId });
    await ben.core.notes.move([soupId], homeId);
    await syncInTurn(ben, owner, cleo, laptop);

    expect(await laptop.titles()).toContain('Chores');
    expect(await Promise.all([owner, cleo, ben, laptop].map(markedOn))).toEqual([
      ['Chores'],
      ['Chores'],
      [],
      [],
    ]);
  },
);
