import { onNote, weighted } from './action';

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
        await device.edit(id, shorter);
      }
    }),
  ],
});
