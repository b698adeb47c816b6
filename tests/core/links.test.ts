import type { GraphQuery } from '@shn/core';
import { expect, test } from 'vitest';
import { Device } from '../support/device';

async function rename(device: Device, id: string, title: string): Promise<void> {
  const loaded = await device.core.notes.read(id);
  await device.core.notes.saveText({ id, loaded, text: { title, body: loaded.body } });
  await device.core.links.followRename(id, loaded.title);
}

test('backlinks come with the text around them, and leave out code and Trash', async () => {
  const device = await Device.local();
  const id = await device.add('Lisbon', { body: '[[Lisbon]]' });
  await device.add('Plans', { body: 'First line\n\n- Go to [[lisbon|the city]] in **May**' });
  await device.add('By id', { body: `See [there](:/${id})` });
  await device.add('Code', { body: '`[[Lisbon]]`' });
  await device.core.trash.put({ noteIds: [await device.add('Old', { body: '[[Lisbon]]' })] });

  expect(await device.core.links.to(id)).toMatchObject([
    { title: 'By id', context: 'See there' },
    { title: 'Plans', context: 'Go to the city in May' },
  ]);
});

test('renaming rewrites the links to a note and nothing else', async () => {
  const device = await Device.local();
  const id = await device.add('Old');
  const text = (name: string) =>
    `[[${name}]] ![[${name}#Part|a label]] | [[${name}\\|cell]] | \`[[Old]]\` [[Older]] Old`;
  const source = await device.add('Source', { body: text('Old') });

  await rename(device, id, 'New $& name');

  expect(await device.bodyOf(source)).toBe(text('New $& name'));
});

test.each(['C# [draft]', '', 'Taken'])('links still lead to a note renamed %j', async (title) => {
  const device = await Device.local();
  const [other = '', id = ''] = [await device.add('A'), await device.add('B')].sort();
  await rename(device, other, 'Taken');
  await rename(device, id, 'Old');
  const source = await device.add('Source', { body: '[[Old]]' });

  await rename(device, id, title);

  expect((await device.detailsOf(source)).linkIds).toEqual([id]);
});

test('renaming a namesake leaves alone the links that never led to it', async () => {
  const device = await Device.local();
  const [, second = ''] = [await device.add('Twin'), await device.add('Twin')].sort();
  const source = await device.add('Source', { body: '[[Twin]]' });

  await rename(device, second, 'Other');

  expect(await device.bodyOf(source)).toBe('[[Twin]]');
});

test('the graph: whole, without orphans, filtered, and around one note', async () => {
  const device = await Device.local();
  const around = await device.add('A', { body: '[[B]] [[A]] [[None]]', notebookPath: ['X', 'Y'] });
  await device.add('B', { body: '[[A]] [[C]] plum' });
  await device.add('C', { body: '[[D]] plum' });
  await device.add('D');
  await device.add('E');
  const drawn = async (query: GraphQuery) => {
    const { nodes, edges } = await device.core.links.graph(query);
    const pairs = edges.map((edge) => edge.map((index) => nodes[index]?.title).join(''));
    return [nodes.map(({ title }) => title).join(''), ...pairs.sort()].join(' ');
  };

  expect(await drawn({})).toBe('ABCDE AB BC CD');
  expect(await drawn({ hidesOrphans: true })).toBe('ABCD AB BC CD');
  expect(await drawn({ filter: 'plum' })).toBe('BC BC');
  expect(await drawn({ around })).toBe('ABC AB BC');
  expect((await device.core.links.graph()).nodes.map(({ group }) => group)).toEqual([
    0, -1, -1, -1, -1,
  ]);
});

test('restoring an old title from History rewrites the links', async () => {
  const device = await Device.local();
  const id = await device.add('Draft', { body: 'A text that is worth keeping' });
  const source = await device.add('Source', { body: '[[Draft]]' });
  const loaded = await device.core.notes.read(id);
  await device.core.notes.saveText({ id, loaded, text: { title: 'Final', body: '' } });
  await device.core.links.followRename(id, 'Draft');
  expect((await device.core.notes.read(source)).body).toBe('[[Final]]');

  const [version] = await device.core.history.list(id);
  await device.core.history.restore(version?.id ?? 0);
  expect((await device.core.notes.read(source)).body).toBe('[[Draft]]');
});

test('a note is suggested by its aliases for as long as it has them', async () => {
  const device = await Device.local();
  const id = await device.add('Lisbon', { body: '---\naliases: [Lisboa, Olisipo]\n---\n' });
  expect(await device.core.links.suggestAliases('OLI')).toEqual([
    { id, title: 'Lisbon', alias: 'Olisipo' },
  ]);
  await device.edit(id, 'A city');
  expect(await device.core.links.suggestAliases('oli')).toEqual([]);
});

test('a block is named only while it is as it was offered', async () => {
  const device = await Device.local();
  const id = await device.add('Soup', { body: 'Stir\n\nServe' });
  const naming = { at: 4, after: 'Stir', insert: ' ^a' };
  await device.core.links.nameBlock(id, naming);
  await expect(device.core.links.nameBlock(id, naming)).rejects.toMatchObject({
    code: 'block-changed',
  });
  expect(await device.bodyOf(id)).toBe('Stir ^a\n\nServe');
});
