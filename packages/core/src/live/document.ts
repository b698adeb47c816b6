// The only importer of Yjs in the core. Get it through `loadLiveDocument`.
import { changeBetween } from '@shn/markdown/text';
import { fromByteArray, toByteArray } from 'base64-js';
import { digest as sha256 } from 'lib0/hash/sha256';
import * as Y from 'yjs';
import { findHunks, type Hunk } from '../diff/hunks';
import type { LiveState } from '../model/payloads';
import { withUnixLineEnds } from '../model/text';

type Change = ReturnType<typeof changeBetween>;

/** Digits, and the letters of the alphabets from Latin to Arabic, which put spaces between words. */
const IN_WORD = /[0-9A-Za-z\u00c0-\u06ff]/;

/** A note's body as a document whose copies can be edited apart and always merge. Updates are base64. */
export class LiveDocument {
  private readonly doc = new Y.Doc();
  private readonly text = this.doc.getText('body');

  /** The document that `live` holds, brought to `body` if that was written from outside it. */
  constructor(live: LiveState, body: string) {
    this.apply(live.state);
    this.rewrite(body, live.state);
  }

  get body(): string {
    return this.text.toJSON();
  }

  get vector(): string {
    return fromByteArray(Y.encodeStateVector(this.doc));
  }

  /** Everything, or what a copy with this vector lacks. */
  encode(vector?: string): string {
    return fromByteArray(Y.encodeStateAsUpdate(this.doc, vector ? toByteArray(vector) : undefined));
  }

  /** Returns the part of `update` that was new, if any was. One that is malformed adds nothing. */
  apply(update: string): string | null {
    return this.record(() => {
      try {
        Y.applyUpdate(this.doc, toByteArray(update));
      } catch {
        // It came from someone else, who must not be able to stop this device's sync.
      }
    });
  }

  /**
   * Edits the text into `body`. The writer's number derives from the change itself, so two devices
   * that make the same change to the same state make it once.
   */
  rewrite(body: string, state: string = this.encode()): string | null {
    const [before, after] = [this.body, withUnixLineEnds(body)];
    if (before === after) return null;
    return this.writeAs(state + after, () => {
      for (const { from, to, insert } of changesBetween(before, after).reverse()) {
        const at = from + placeIn(before.slice(from, to));
        this.text.insert(at, insert);
        this.text.delete(at + insert.length, to - at);
        this.text.delete(from, at - from);
      }
    });
  }

  /**
   * A writer's number would confirm a guess at text that has been removed since, but for the salt
   * in the state that it derives from. A new salt leaves no trace of the one before.
   */
  salt(random: string): void {
    this.writeAs(random, () => this.doc.getMap('salt').set('salt', random));
  }

  /** Deletes these parts of the text, which are in order. */
  remove(spans: { from: number; to: number }[]): void {
    for (const { from, to } of [...spans].reverse()) this.text.delete(from, to - from);
  }

  /** Makes a change under the writer's number that `identity` gives. */
  private writeAs(identity: string, change: () => void): string | null {
    const own = this.doc.clientID;
    const hash = sha256(new TextEncoder().encode(identity));
    this.doc.clientID = hash.subarray(0, 4).reduce((number, byte) => number * 256 + byte, 0);
    const update = this.record(() => this.doc.transact(change));
    this.doc.clientID = own;
    return update;
  }

  private record(change: () => void): string | null {
    let added: string | null = null;
    const listener = (update: Uint8Array) => (added = fromByteArray(update));
    this.doc.on('update', listener);
    change();
    this.doc.off('update', listener);
    return added;
  }
}

/**
 * Where in `old` the text goes that replaces it. Inside a phrase, it stays between whatever others add
 * at the two ends. Inside several lines, it would join a line that they add there.
 */
function placeIn(old: string): number {
  const [first = ''] = old;
  return old.includes('\n') ? old.length : first.length;
}

/** Small changes, in order, so that what others wrote between them keeps its place. */
function changesBetween(before: string, after: string) {
  const linesOf = (text: string): string[] => text.match(/[^\n]*\n|[^\n]+/g) ?? [];
  const lines = linesOf(before);
  let [line, offset] = [0, 0];
  return findHunks(lines, linesOf(after))
    .flatMap(lineByLine)
    .map((hunk) => {
      for (; line < hunk.start; line++) offset += lines[line]?.length ?? 0;
      const old = lines.slice(hunk.start, hunk.end).join('');
      const change = changeBetween(old, hunk.lines.join(''));
      const { from, to, insert } = inWholeWords(old, atWordStart(old, change));
      return { from: offset + from, to: offset + to, insert };
    });
}

/** Lines that give way to as many others keep their line ends, and so any line that is added among them. */
function lineByLine(hunk: Hunk): Hunk[] {
  const { start, end, lines } = hunk;
  if (lines.length !== end - start) return [hunk];
  return lines.map((line, index) => ({
    start: start + index,
    end: start + index + 1,
    lines: [line],
  }));
}

/** Putting "there " before "then" must not count as typing inside "then", where others may type too. */
function atWordStart(old: string, change: Change) {
  const { from, to, insert } = change;
  let start = from;
  while (start > 0 && /\S/.test(old.charAt(start - 1))) start--;
  const stem = old.slice(start, from);
  if (from !== to || !stem || /^\s/.test(insert) || !insert.endsWith(stem)) return change;
  return { from: start, to: start, insert: stem + insert.slice(0, -stem.length) };
}

/** A new word must not borrow letters from an old one, which others may delete or type beside. */
function inWholeWords(old: string, change: Change): Change {
  const { from, to, insert } = change;
  const changed = old.slice(0, from) + insert + old.slice(to);
  const splitsWord = (text: string, at: number) =>
    IN_WORD.test(text.charAt(at - 1)) && IN_WORD.test(text.charAt(at));
  const growth = changed.length - old.length;
  let [start, end] = [from, to];
  while (splitsWord(old, start) || splitsWord(changed, start)) start--;
  while (splitsWord(old, end) || splitsWord(changed, end + growth)) end++;
  return { from: start, to: end, insert: changed.slice(start, end + growth) };
}
