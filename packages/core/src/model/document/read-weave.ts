import * as Y from 'yjs';
import type { Strand } from '../diff/weave';

/** Mends are written under numbers from here up, which Yjs gives to no writer. */
export const FIRST_MENDER = 2 ** 32;

/**
 * How a text stood to `other` before this transaction took in `other`'s edits. Call it inside the
 * transaction, while Yjs still has the characters that those edits delete.
 */
export function readWeave(text: Y.Text, { beforeState }: Y.Transaction, other: Y.Doc): Strand[] {
  const weave: Strand[] = [];
  const add = (part: string, side: Strand['side'], isNew: boolean, client = 0) => {
    const isPutBack = isNew && client >= FIRST_MENDER;
    const last = weave[weave.length - 1];
    if (last?.side === side && last.isNew === isNew && last.isPutBack === isPutBack)
      last.text += part;
    else if (part) weave.push({ text: part, side, isNew, isPutBack });
  };
  for (let item = text._start; item; item = item.right) {
    const { client, clock } = item.id;
    const part = charactersOf(item);
    const knownToOther = Math.max(Y.getState(other.store, client) - clock, 0);
    if (clock >= (beforeState.get(client) ?? 0)) {
      if (!item.deleted) add(part, 1, true, client);
    } else if (!item.deleted) {
      add(part.slice(0, knownToOther), null, false);
      add(part.slice(knownToOther), 0, true, client);
    } else if (part) add(part, 0, false);
    else add(charactersIn(other, item.id, Math.min(item.length, knownToOther)), 1, false);
  }
  return weave;
}

function charactersOf(struct: Y.Item | Y.GC): string {
  return struct instanceof Y.Item && struct.content instanceof Y.ContentString
    ? struct.content.str
    : '';
}

/** Those that `doc` has not deleted, of `length` characters that one writer wrote in a row. */
function charactersIn(doc: Y.Doc, { client, clock: start }: Y.ID, length: number): string {
  let characters = '';
  for (let clock = start; clock < start + length;) {
    const item = Y.getItem(doc.store, Y.createID(client, clock));
    characters += charactersOf(item).slice(clock - item.id.clock, start + length - item.id.clock);
    clock = item.id.clock + item.length;
  }
  return characters;
}
