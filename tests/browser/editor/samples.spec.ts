import { expect } from '@playwright/test';
import { sampleNotes, SAMPLES } from '../../transfer/sample-notes';
import { SAMPLE, test } from './harness/fixture';

/** Runs in the page. The places of those bodies for which the editor told its host of a change. */
async function openAndClose(bodies: string[]): Promise<number[]> {
  const changed = [];
  for (const [index, body] of bodies.entries()) {
    harness.open(body, {});
    harness.editor.focus('end');
    // What follows an update at once has its turn.
    await Promise.resolve();
    harness.editor.destroy();
    if (harness.body !== body) changed.push(index);
  }
  return changed;
}

const asWindowsSavesIt = (body: string) => `\ufeff${body.replace(/\r?\n/g, '\r\n')}`;

test('opening a note in each mode changes no byte, whatever its line ends', async ({
  note,
  page,
}) => {
  const body = asWindowsSavesIt(SAMPLE);
  await note.write(body);
  await note.configure({ mode: 'split' });
  await expect(note.preview.getByRole('table').first()).toBeAttached();
  await note.configure({ mode: 'edit', plainSource: true });
  await page.evaluate(() => harness.editor.destroy());
  await note.expectBody(body);
});

test('opening and closing changes no byte of any real note', async ({ note, page }) => {
  test.skip(!SAMPLES, 'SHN_SAMPLES names no folder of real exports.');
  const notes = await sampleNotes();
  // One in ten is opened as another program might have stored it.
  const bodies = notes.map(({ body }, index) => (index % 10 ? body : asWindowsSavesIt(body)));
  const changed = await page.evaluate(openAndClose, bodies);
  expect(changed.map((index) => notes[index]?.name)).toEqual([]);
  await note.expectBody(bodies.at(-1) ?? 'no samples');
});
