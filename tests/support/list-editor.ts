import { ensureSyntaxTree } from '@codemirror/language';
import { EditorState, Transaction, type TransactionSpec } from '@codemirror/state';
import type { LiveSession } from '@shn/core';
import { Replica } from '../../packages/editor/src/together/replica';
import { continueMarkup } from '../../packages/editor/src/writing/commands/continuing';
import { tickTask } from '../../packages/editor/src/writing/commands/task';
import { noteLanguage } from '../../packages/editor/src/writing/language';

export const WAYS_TO_DELETE = ['with its line end', 'by backspace'] as const;

/**
 * The editor's own commands and its copy of the document, with no screen, on the session of an open
 * draft (`core.joinLive(draft)`). Lines count from 0.
 */
export class ListEditor {
  state: EditorState;
  private readonly replica: Replica;

  /** `writer` is the number that orders two people's typing at one place. Left out, it is random. */
  constructor(session: Pick<LiveSession, 'encode' | 'type' | 'onUpdate'>, writer?: number) {
    this.replica = new Replica(session.encode(), {
      onLiveUpdate: (update) => session.type(update),
      onCursor: () => undefined,
    });
    if (writer !== undefined) this.replica['doc'].clientID = writer;
    this.state = EditorState.create({ doc: this.replica.body, extensions: noteLanguage });
    session.onUpdate((update) => {
      this.state = this.state.update({ changes: this.replica.apply(update) }).state;
    });
  }

  get lines(): string[] {
    return this.state.doc.toJSON();
  }

  /** Ticks the line's checkbox, or clears it. */
  tick(line: number): this {
    const { from, text } = this.state.doc.line(line + 1);
    tickTask(this, from + text.indexOf('[') + 1);
    return this;
  }

  /** Types at the end of the line, a key at a time. */
  append(line: number, text: string): this {
    this.moveToEndOf(line);
    return this.type(text);
  }

  /** Presses Enter at the end of an item, which starts the next, and types its text. */
  addAfter(line: number, text: string): this {
    // Enter needs the parsed list, and on a busy machine the parser's own time limit runs out.
    ensureSyntaxTree(this.state, this.state.doc.length, Infinity);
    this.moveToEndOf(line);
    continueMarkup(this);
    return this.type(text);
  }

  /** Selects a word of the line and types over it. */
  replace(line: number, word: string, text: string): this {
    const { from, text: old } = this.state.doc.line(line + 1);
    const anchor = from + old.indexOf(word);
    this.dispatch({ selection: { anchor, head: anchor + word.length } });
    return this.type(text);
  }

  /** Backspace takes the line end before the line, a key at a time; a selection takes the one after. */
  deleteLine(line: number, way: (typeof WAYS_TO_DELETE)[number] = 'with its line end'): this {
    const { doc } = this.state;
    const { from, to } = doc.line(line + 1);
    if (to < doc.length && (way === 'with its line end' || from === 0))
      this.dispatch({ changes: { from, to: to + 1 } });
    else {
      for (let end = to; end >= Math.max(from, 1); end--)
        this.dispatch({ changes: { from: end - 1, to: end } });
    }
    return this;
  }

  private moveToEndOf(line: number): void {
    this.dispatch({ selection: { anchor: this.state.doc.line(line + 1).to } });
  }

  private type(text: string): this {
    for (const key of text) this.dispatch(this.state.replaceSelection(key));
    return this;
  }

  /** With `state`, all that the commands use of a view. */
  readonly dispatch = (
    ...changes: (Transaction | TransactionSpec | readonly Transaction[])[]
  ): void => {
    const [first] = changes;
    const transaction =
      first instanceof Transaction ? first : this.state.update(...(changes as TransactionSpec[]));
    this.state = transaction.state;
    if (transaction.docChanged) this.replica.type(transaction);
  };
}
