import { expect, test } from 'vitest';
import { LiveDocument } from '../../packages/core/src/model/document/document';
import { Random } from '../simulation/random';
import { Device, syncInTurn } from '../support/device';
import { ListEditor, WAYS_TO_DELETE } from '../support/list-editor';
import { quickCrypto } from '../support/quick-crypto';
import { TestServer } from '../support/server';
import { listOf, openList } from './lists';
import { BEN } from './support';

/** Five seeds of four lists, each worked for fifty rounds, make 1,000 trials. */
const [SEEDS, LISTS, ROUNDS] = [[1, 2, 3, 4, 5], 4, 50];
const ITEM = /^- \[[ x]\] w\d+( w\d+)*$/;

const wordsIn = (lines: string[]): string[] => lines.join(' ').match(/w\d+/g) ?? [];

/** A few edits of a list, in which each word that is typed is new, but for an item that both may add. */
function work(editor: ListEditor, random: Random, newWord: () => string, common: string): void {
  for (let edits = 1 + random.below(4); edits > 0; edits--) {
    const { lines } = editor;
    const line = random.below(lines.length);
    const choice = random.below(100);
    if (choice < 30) editor.tick(line);
    else if (choice < 42) editor.append(line, ` ${newWord()}`);
    else if (choice < 52) editor.replace(line, wordsIn(lines.slice(line))[0] ?? '', newWord());
    else if (random.below(10) < lines.length - 2)
      editor.deleteLine(line, random.pick(WAYS_TO_DELETE));
    else editor.addAfter(line, newWord());
  }
  if (common) editor.addAfter(editor.lines.length - 1, common);
}

function findDamage(base: string[], sides: string[][], merged: string[]): object {
  const [old, words] = [wordsIn(base), wordsIn(merged)];
  const keptByBoth = (item: string, itemsOf: (lines: string[]) => string[]) =>
    sides.every((side) => itemsOf(side).includes(item));
  const untouched = base.filter((line) => keptByBoth(line, (lines) => lines));
  const wanted = sides
    .flatMap(wordsIn)
    .filter((it) => !old.includes(it) || keptByBoth(it, wordsIn));
  const damage = {
    notItems: merged.filter((line) => !ITEM.test(line)),
    lost: wanted.filter((word) => !words.includes(word)),
    doubled: words.filter((word, index) => words.indexOf(word) < index),
    revived: words.filter((word) => !sides.flatMap(wordsIn).includes(word)),
    changed: untouched.filter((line) => !merged.includes(line)),
    reordered: merged.filter((it) => untouched.includes(it)).filter((it, i) => it !== untouched[i]),
  };
  return Object.fromEntries(Object.entries(damage).filter(([, found]) => found.length > 0));
}

/** Ids salt the documents, and so decide the writers' numbers of all that the core writes in them. */
async function twoPeople(seed: number): Promise<[Device, Device]> {
  const server = await TestServer.start();
  await server.addUser(BEN);
  const deviceOf = async (stream: number, email?: string) => {
    const randomUuid = new Random(seed, stream).uuid;
    const device = await Device.local({ crypto: quickCrypto, randomUuid });
    await device.signIn(server, email);
    return device;
  };
  return [await deviceOf(1), await deviceOf(2, BEN)];
}

test.each(SEEDS)('two people working lists offline damage none, from seed %i', async (seed) => {
  const [owner, ben] = await twoPeople(seed);
  const random = new Random(seed);
  const open = (device: Device, id: string) => openList(device, id, random.below(2 ** 32));
  let words = 1000;
  const newWord = () => `w${words++}`;
  const ids = [];
  while (ids.length < LISTS) {
    const id = await owner.add('Shopping', { body: listOf(newWord(), newWord(), newWord()) });
    await owner.core.sharing.share(id, BEN, 'edit');
    ids.push(id);
  }
  await syncInTurn(owner, ben);

  // Each round starts from the lists that the last one left, so their documents age as real ones do.
  for (let round = 0; round < ROUNDS; round++) {
    const [first, second] = random.chance(50) ? [owner, ben] : [ben, owner];
    const trials = [];
    for (const id of ids) {
      const base = (await owner.bodyOf(id)).split('\n');
      const common = random.chance(20) ? newWord() : '';
      const lists = [await open(first, id), await open(second, id)] as const;
      for (const { editor } of lists) work(editor, random, newWord, common);
      trials.push({ id, base, sides: lists.map(({ editor }) => editor.lines), left: lists[1] });
      await lists[0].close();
      // What is saved by now merges at sync, and the rest in the open note.
      if (random.chance(70)) await lists[1].draft.flush();
    }
    await syncInTurn(first, second);
    for (const { left } of trials) await left.close();
    await syncInTurn(second, first);

    for (const { id, base, sides } of trials) {
      const merged = (await owner.bodyOf(id)).split('\n');
      const story = JSON.stringify({ round, base, sides, merged }, null, 1);
      expect(findDamage(base, sides, merged), story).toEqual({});
      expect(await ben.bodyOf(id), story).toBe(merged.join('\n'));
    }
  }
  expect([await owner.conflictBodies(), await ben.conflictBodies()]).toEqual([[], []]);
});

/** Edits a document as the editor does, with no device around it. */
function editorOf(document: LiveDocument, writer: number): ListEditor {
  const session = {
    encode: () => document.encode(),
    type: (update: string) => document.apply(update),
    onUpdate: () => () => undefined,
  };
  return new ListEditor(session, writer);
}

test.each([
  { seed: 156, story: 'a line is put back beyond a line end that both sides have' },
  { seed: 1661, story: 'a line is put back, and a word of its original is replaced' },
  { seed: 1091, story: 'a line is put back where other text ends in the same letter' },
  { seed: 683, story: 'a word is added at a space that a merge wrote' },
])('three people damage no list when $story', ({ seed }) => {
  const random = new Random(seed);
  let words = 1000;
  const newWord = () => `w${words++}`;
  const list = listOf(...Array.from({ length: 4 }, newWord));
  let synced = LiveDocument.of(list, String(seed)).encode();
  const people = Array.from({ length: 3 }, () => new LiveDocument(synced));

  for (let round = 0; round < 6; round++) {
    for (const document of people) {
      if (random.chance(60)) work(editorOf(document, random.below(2 ** 32)), random, newWord, '');
      if (!random.chance(50)) continue;
      document.merge(new LiveDocument(synced));
      synced = document.encode();

      const lines = document.body.split('\n');
      for (const line of lines) expect(line).toMatch(ITEM);
      expect(wordsIn(lines)).toEqual([...new Set(wordsIn(lines))]);
    }
  }
});
