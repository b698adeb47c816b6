import type { Device } from '../../support/device';
import type { Ledger } from '../ledger';
import { onNote, weighted } from './action';

/** Folding a day's notes keeps both versions of a line. */
async function rework({ core }: Device, id: string, ledger: Ledger, line = ''): Promise<void> {
  if ((await core.notes.read(id)).dailyDate) ledger.repeat(line);
}

/** Text that goes by accident. The ledger forgets it, and History must not. */
export const SLIPS = weighted({
  selectAllAndType: [
    1,
    onNote(async (id, device, { ledger }) => {
      ledger.forget(await device.bodyOf(id));
      await device.edit(id, ledger.newWord());
    }),
  ],
  pasteOverAWord: [
    1,
    onNote(async (id, device, { ledger, random }) => {
      const body = await device.bodyOf(id);
      const word = random.pick([...body.matchAll(/(?<=^|\s)w\d+(?=\s|$)/g)]);
      if (!word) return;
      ledger.forget(word[0]);
      await rework(
        device,
        id,
        ledger,
        body.split('\n').find((line) => line.split(' ').includes(word[0])),
      );
      const pasted = `${ledger.newWord()} ${ledger.newWord()}`;
      await device.edit(
        id,
        body.slice(0, word.index) + pasted + body.slice(word.index + word[0].length),
      );
    }),
  ],
  holdBackspace: [
    1,
    onNote(async (id, device, { ledger, random }) => {
      for (let bursts = 1 + random.below(4); bursts > 0; bursts--) {
        const body = await device.bodyOf(id);
        const shorter = body.replace(/\s*\S*$/, '');
        ledger.forget(body.slice(shorter.length));
        if (body[shorter.length] !== '\n')
          await rework(device, id, ledger, shorter.split('\n').at(-1));
        await device.edit(id, shorter);
      }
    }),
  ],
});
