import { expect } from '@playwright/test';
import { ENGLISH_LABELS } from '@shn/editor/contract';
import { test } from './harness/fixture';

test('/ narrows as it is typed, and inserts as one step for Undo', async ({ note, page }) => {
  const options = page.getByRole('option');
  await note.write('');
  await note.type('/');
  await expect(options).toHaveCount(19);
  await note.type('ta');
  await expect(options).toHaveText(['Task', 'Table']);
  await options.last().click();
  await note.expectBody('| Column 1 | Column 2 |\n| --- | --- |\n|  |  |\n');
  await note.run('undo');
  await note.expectBody('/ta');
  await note.type('sks\n/usr/bin\nand/or /\n');
  await note.expectBody('/tasks\n/usr/bin\nand/or /\n');
});

test('/ has translated names, goes on to a note, and leaves files to the app', async ({
  note,
  page,
}) => {
  await note.write('');
  await note.configure({ labels: { ...ENGLISH_LABELS, drawing: 'Zeichnung' } });
  await note.type('/zei');
  await page.getByRole('option', { name: 'Zeichnung' }).click();
  await note.type('See /note');
  await page.getByRole('option', { name: 'Link to note' }).click();
  await page.getByRole('option', { name: 'Packing' }).click();
  await note.expectBody('See [[Packing]]');
  expect(await page.evaluate(() => harness.inserted)).toEqual(['drawing']);
});

test('a selection of text gets a bar once the mouse is released', async ({ note, page }) => {
  const bar = page.getByRole('group', { name: 'Format selection' });
  await note.open('word\n\n```\nliteral\n```');
  await note.source.getByText('word').hover({ position: { x: 10, y: 10 } });
  await page.mouse.down({ clickCount: 2 });
  await expect(bar).toBeHidden();
  await page.mouse.up();
  await bar.getByRole('button', { name: 'Bold' }).click();
  await note.expectBody('**word**\n\n```\nliteral\n```');
  await bar.getByRole('button', { name: 'Bold', pressed: true }).click();
  await note.expectBody('word\n\n```\nliteral\n```');
  await note.source.getByText('literal').dblclick({ position: { x: 30, y: 10 } });
  await expect(bar).toBeHidden();
  await note.press('ControlOrMeta+a');
  await expect(bar).toBeVisible();
  await note.configure({ readOnly: true });
  await expect(bar).toBeHidden();
});
