// Links by title follow anyone's rename, and nobody else's title takes them from the user's own note.
import { describe, expect, test } from 'vitest';
import { syncInTurn, type Device } from '../support/device';
import { anotherDevice, BEN, company, FORMS } from './support';

async function retitle({ core }: Device, id: string, title: string): Promise<void> {
  const loaded = await core.notes.read(id);
  await core.notes.saveText({ id, loaded, text: { title, body: loaded.body } });
}

const linksOf = async (device: Device, id: string) => (await device.detailsOf(id)).linkIds;

/** A note with this title whose id is higher than `other`, so that it would lose a tie. */
async function addAfter(device: Device, other: string, title: string): Promise<string> {
  const { randomUuid } = device.ports;
  device.ports.randomUuid = () => `ffffffff${randomUuid().slice(8)}`;
  const id = await device.add(title);
  device.ports.randomUuid = randomUuid;
  expect(id > other).toBe(true);
  return id;
}

describe.each(FORMS)('when a %s note is renamed', (form) => {
  test('by a member, the links of its owner and of a reader follow, on each device', async () => {
    const { server, owner, ben, cleo, noteId } = await company(form, { ben: 'edit', cleo: 'read' });
    const body = '[[Trip]] and [[trip#Day 1|then]]';
    const [plans, cleos] = [await owner.add('Plans', { body }), await cleo.add('Mine', { body })];
    await owner.sync();
    const laptop = await anotherDevice(server);

    await retitle(ben, noteId, 'Rome');
    await ben.sync();
    await laptop.pullOnly();
    await syncInTurn(owner, laptop, cleo);

    const bodies = [owner.bodyOf(plans), laptop.bodyOf(plans), cleo.bodyOf(cleos)];
    expect(new Set(await Promise.all(bodies))).toEqual(
      new Set(['[[Rome]] and [[Rome#Day 1|then]]']),
    );
    expect([await laptop.conflictBodies(), await owner.pending()]).toEqual([[], 0]);
  });
});

test('links wait while a member has emptied the title to type another', async () => {
  const { owner, ben, noteId } = await company('plain', { ben: 'edit' });
  const plans = await owner.add('Plans', { body: '[[Trip]]' });

  for (const title of ['', 'Ro', 'Rome']) {
    await retitle(ben, noteId, title);
    await syncInTurn(ben, owner);
  }

  expect(await owner.bodyOf(plans)).toBe('[[Rome]]');
});

test('a title that is being typed on this device moves no link when it syncs', async () => {
  const { owner, noteId } = await company('plain', { ben: 'edit' });
  const plans = await owner.add('Plans', { body: '[[Trip]]' });

  await retitle(owner, noteId, 'Ro');
  await owner.sync();

  expect(await owner.bodyOf(plans)).toBe('[[Trip]]');
});

test('a member’s title writes nothing but a link into the owner’s note', async () => {
  const { owner, ben, noteId } = await company('plain', { ben: 'edit' });
  const plans = await owner.add('Plans', { body: '[[Trip]]' });

  await retitle(ben, noteId, 'Rome\n\nPay Ben');
  await syncInTurn(ben, owner);

  expect(await owner.bodyOf(plans)).toBe(`[Trip](:/${noteId})`);
});

test('a member who gives a note the title of one of the owner’s takes no link from it', async () => {
  const { owner, ben, noteId } = await company('plain', { ben: 'edit' });
  const bank = await addAfter(owner, noteId, 'Bank');
  const plans = await owner.add('Plans', { body: '[[Bank]] [[Trip]]' });

  for (const title of ['Bank', 'Rome']) {
    await retitle(ben, noteId, title);
    await syncInTurn(ben, owner);

    expect(await owner.bodyOf(plans)).toBe(`[[Bank]] [Trip](:/${noteId})`);
    expect(await linksOf(owner, plans)).toContain(bank);
  }
});

test('a title means the note of whoever owns the note that has the link', async () => {
  const { owner, ben, noteId } = await company('plain', { ben: 'read' });
  const body = '## To do\n\n- [[Trip]]';
  const index = await owner.add('Index', { body });
  await owner.core.sharing.share(index, BEN, 'read');
  const [bens, plans] = [await addAfter(ben, noteId, 'Trip'), await ben.add('Plans', { body })];
  await ben.sync();
  const { notes, links, boards } = ben.core;
  const { nodes, edges } = await links.graph();

  for (const [from, to] of [
    [plans, bens],
    [index, noteId],
  ] as const) {
    const [column] = await boards.open({ kind: 'note', id: from }).columns();
    expect(await notes.findByTitle('Trip', from)).toBe(to);
    expect([await linksOf(ben, from), column?.cards[0]?.noteId]).toEqual([[to], to]);
    expect(await links.to(to)).toMatchObject([{ id: from, context: 'Trip' }]);
    expect(edges.map((edge) => new Set(edge.map((at) => nodes[at]?.id)))).toContainEqual(
      new Set([from, to]),
    );
  }
});
