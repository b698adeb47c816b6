import assert from 'node:assert/strict';
import { wordsIn } from '../ledger';
import type { World } from '../world';

/** Each word that has left a note on a device is in that device's History of the note. */
export async function checkHistory({ ledger }: World): Promise<void> {
  for (const [{ core }, notes] of ledger.overwritten) {
    const lists = (['all', 'trash'] as const).map((kind) => core.notes.list({ scope: { kind } }));
    // The ledger does not hear of a note that is withdrawn as it comes back from being set aside.
    for (const { id: noteId } of (await Promise.all(lists)).flat()) {
      const missing = new Set(notes.get(noteId));
      for (const { id } of missing.size > 0 ? await core.history.list(noteId) : [])
        for (const word of wordsIn((await core.history.read(id))?.body ?? '')) missing.delete(word);
      assert.deepEqual([...missing], [], `Overwritten text is not in History\n${noteId}`);
    }
  }
}
