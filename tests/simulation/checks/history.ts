import assert from 'node:assert/strict';
import { wordsIn } from '../ledger';
import type { World } from '../world';

/** Each word that has left a note on a device is in that device's History of the note. */
export async function checkHistory({ ledger }: World): Promise<void> {
  for (const [{ core }, notes] of ledger.overwritten) {
    for (const [noteId, words] of notes) {
      const missing = new Set(words);
      for (const { id } of missing.size > 0 ? await core.history.list(noteId) : [])
        for (const word of wordsIn((await core.history.read(id))?.body ?? '')) missing.delete(word);
      assert.deepEqual([...missing], [], `Overwritten text is not in History\n${noteId}`);
    }
  }
}
