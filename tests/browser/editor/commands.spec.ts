import { expect } from '@playwright/test';
import type { EditorCommand } from '@shn/editor/contract';
import { test } from './harness/fixture';

const ON_SELECTION: [EditorCommand, string, string][] = [
  ['bold', '- a \n- b', '- **a** \n- **b**'],
  ['bold', '**a**', 'a'],
  ['italic', 'a', '*a*'],
  ['strikethrough', 'a', '~~a~~'],
  ['highlight', 'a', '==a=='],
  ['heading', '# a', '## a'],
  ['list', 'a\n\nb', '- a\n\n- b'],
  ['list', '- a\n- b', 'a\nb'],
  ['numberedList', 'a\n- b', '1. a\n2. b'],
  ['task', '- a\n- [x] b', '- [ ] a\n- [x] b'],
  ['quote', 'a\nb', '> a\n> b'],
  ['code', 'a', '`a`'],
  ['code', 'a\nb', '```\na\nb\n```\n'],
  ['formula', 'a', '$a$'],
  ['link', 'a', '[a]()'],
];
/** An X is typed after each command, to show where the cursor went. */
const ON_EMPTY_LINE: [EditorCommand, string][] = [
  ['bold', '**X**'],
  ['heading', '# X'],
  ['task', '- [ ] X'],
  ['table', '| X | Column 2 |\n| --- | --- |\n|  |  |\n'],
  ['code', '```\nX\n```\n'],
  ['formula', '$$\nX\n$$\n'],
  ['diagram', '```mermaid\nX\n```\n'],
  ['noteLink', '[[X]]'],
];

test('commands format the selection, each as one step for Undo', async ({ note, page }) => {
  await note.write('');
  for (const [command, before, after] of ON_SELECTION) {
    await note.press('ControlOrMeta+a');
    await page.keyboard.insertText(before);
    await note.press('ControlOrMeta+a');
    await note.run(command);
    await note.expectBody(after);
    await note.run('undo');
    await note.expectBody(before);
    await note.run('redo');
    await note.expectBody(after);
  }
});

test('commands on an empty line leave the cursor ready to type', async ({ note }) => {
  await note.write('');
  for (const [command, after] of ON_EMPTY_LINE) {
    await note.press('ControlOrMeta+a', 'Delete');
    await note.run(command);
    await note.type('X');
    await note.expectBody(after);
  }
});

test('a shortcut starts and ends bold while typing', async ({ note }) => {
  await note.write('a ');
  await note.press('ControlOrMeta+b', 'b', 'ControlOrMeta+b', 'Space', 'c');
  await note.expectBody('a **b** c');
});

test('lists continue, indent, outdent and end', async ({ note }) => {
  await note.write('- [x] a\n\n1. one');
  await note.press('Enter', 'Tab', 'x', 'Enter', 'Shift+Tab', 'y', 'Enter', 'Enter', 'z');
  await note.expectBody('- [x] a\n\n1. one\n   1. x\n2. y\n\nz');
  await note.press('ControlOrMeta+Home', 'End', 'Enter', 'b');
  await note.expectBody('- [x] a\n- [ ] b\n\n1. one\n   1. x\n2. y\n\nz');
});

test('Tab moves through a table and adds a row, and elsewhere leaves the editor', async ({
  note,
}) => {
  await note.write('Text');
  await note.run('table');
  await note.press('a', 'Tab', 'b', 'Tab', 'c', 'Tab', 'd', 'Tab', 'e', 'Shift+Tab', 'f');
  await note.expectBody('Text\n\n| a | b |\n| --- | --- |\n| c | f |\n| e |  |\n');
  await note.press('ControlOrMeta+Home', 'Tab');
  await expect(note.source).not.toBeFocused();
});

test('Enter fills in a table cell by cell, and ends it on an empty row', async ({ note }) => {
  await note.write('');
  await note.run('table');
  await note.press('a', 'Enter', 'b', 'Enter', 'c', 'Enter', 'd', 'End', 'Enter');
  await note.press('e', 'Enter', 'f', 'Enter', 'Enter', 'g');
  await note.expectBody('| a | b |\n| --- | --- |\n| c | d |\n| e | f |\n\ng\n');
});

test('[[ completes a title, or creates the note', async ({ note, page }) => {
  await note.write('');
  await note.type('[[pac');
  await page.getByRole('option', { name: 'Packing' }).click();
  await note.type(' ');
  await note.run('noteLink');
  await note.type('Ferries');
  await page.getByRole('option', { name: /Ferries.*Create note/ }).click();
  await note.expectBody('[[Packing]] [[Ferries]]');
  expect(await page.evaluate(() => harness.items.at(-1))).toMatchObject({ title: 'Ferries' });
});

test('find counts, steps and replaces', async ({ note, page }) => {
  await note.open('Cat, cat and cat');
  await note.run('find');
  await note.type('cat');
  await note.press('Enter');
  await expect(page.getByRole('search')).toContainText('2/3');
  await page.getByRole('button', { name: 'Match case' }).click();
  await page.getByLabel('Replace with').fill('dog');
  await page.getByRole('button', { name: 'Replace all' }).click();
  await note.expectBody('Cat, dog and dog');
  await note.press('Escape');
  await expect(page.getByRole('search')).toBeHidden();
});

test('nothing changes a read-only note', async ({ note }) => {
  await note.open('- [ ] a', { readOnly: true, mode: 'split' });
  await note.run('bold');
  await note.press('x', 'Enter', 'Backspace');
  await expect(note.preview.getByRole('checkbox')).toBeDisabled();
  await note.expectBody('- [ ] a');
});

test('a second Enter ends a quote, code or a formula, and Enter closes bold', async ({ note }) => {
  await note.write('> a');
  await note.press('Enter', 'Enter');
  await note.run('code');
  await note.press('b', 'Enter', 'Enter');
  await note.run('formula');
  await note.press('c', 'Enter', 'Enter');
  await note.run('bold');
  await note.press('d', 'Space', 'Enter', 'e');
  await note.expectBody('> a\n\n```\nb\n```\n\n$$\nc\n$$\n\n**d** \ne\n');
});
