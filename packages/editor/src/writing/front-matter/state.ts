import { searchPanelOpen } from '@codemirror/search';
import {
  EditorSelection,
  EditorState,
  StateEffect,
  StateField,
  Transaction,
  type TransactionSpec,
} from '@codemirror/state';
import { frontMatterEnd } from '../language';
import { cursorPlaced, liveContent } from '../reveal';

export const showSource = StateEffect.define();
/** Whether a note with no front matter shows the form, for its first field to be named. */
export const setStarting = StateEffect.define<boolean>();

interface FrontMatter {
  /** Where it ends, or 0. */
  end: number;
  /** Its Markdown was asked for, is being typed, or holds what was found. That lasts while the cursor is in it. */
  isSource: boolean;
  isStarting: boolean;
}

export const frontMatter = StateField.define<FrontMatter>({
  create: (state) => ({ end: frontMatterEnd(state), isSource: false, isStarting: false }),
  update(before, transaction) {
    const { state, effects, docChanged } = transaction;
    const end = docChanged ? frontMatterEnd(state) : before.end;
    const { from, to } = transaction.newSelection.main;
    const isEntered =
      effects.some((effect) => effect.is(showSource)) ||
      transaction.isUserEvent('select.search') ||
      (!!transaction.selection && from < to && searchPanelOpen(transaction.startState)) ||
      (before.end === 0 &&
        from > 0 &&
        ['input', 'delete'].some((it) => transaction.isUserEvent(it)));
    const isSource = end > 0 && (before.isSource ? from <= end : isEntered && to <= end);
    const starting = effects.find((effect) => effect.is(setStarting));
    const isStarting = end === 0 && (starting ? starting.value : before.isStarting);
    const isSame =
      end === before.end && isSource === before.isSource && isStarting === before.isStarting;
    return isSame ? before : { end, isSource, isStarting };
  },
});

/** Where the front matter ends, while its Markdown is hidden. Otherwise 0. */
export function hiddenEnd(state: EditorState): number {
  const { end, isSource } = state.field(frontMatter);
  return state.facet(liveContent) && !isSource ? end : 0;
}

/** Where the note's text starts. A note that is only front matter has no line for it yet. */
export const bodyStart = (state: EditorState): number =>
  Math.min(state.doc.length, hiddenEnd(state) && hiddenEnd(state) + 1);

function guardCursor(transaction: Transaction): Transaction | TransactionSpec[] {
  const { main } = transaction.newSelection;
  if (main.from > hiddenEnd(transaction.startState)) return transaction;
  const { state } = transaction;
  const start = bodyStart(state);
  // A selection of the whole note takes the front matter along.
  const isWhole = main.from === 0 && main.to >= start;
  if (main.from >= start || isWhole || !state.field(cursorPlaced)) return transaction;
  const [anchor, head] = [Math.max(start, main.anchor), Math.max(start, main.head)];
  return [transaction, { selection: EditorSelection.single(anchor, head), sequential: true }];
}

function guardChanges(transaction: Transaction, end: number): Transaction | TransactionSpec {
  const { doc } = transaction.startState;
  const start = Math.min(doc.length, end + 1);
  const changes: { from: number; to: number; insert: string }[] = [];
  transaction.changes.iterChanges((from, to, _, __, text) =>
    changes.push({ from, to, insert: text.toString() }),
  );
  const [first] = changes;
  if (!first || first.from > end || (first.from === 0 && first.to >= end)) return transaction;
  if (['move', 'input.copyline'].some((event) => transaction.isUserEvent(event))) return {};
  const needsLine = start === end && !!first.insert && !first.insert.startsWith('\n');
  const insert = (needsLine ? '\n' : '') + first.insert;
  return {
    changes: { from: start, to: Math.max(start, first.to), insert },
    selection: { anchor: start + insert.length },
    userEvent: transaction.annotation(Transaction.userEvent),
    scrollIntoView: true,
  };
}

/** Neither the cursor nor what is typed in the text gets into hidden front matter. */
export const frontMatterGuard = EditorState.transactionFilter.of((transaction) => {
  const end = hiddenEnd(transaction.startState);
  if (end === 0) return transaction;
  if (!transaction.docChanged) return guardCursor(transaction);
  const isOwn = ['input', 'delete', 'move'].some((event) => transaction.isUserEvent(event));
  return isOwn && !transaction.isUserEvent('input.replace')
    ? guardChanges(transaction, end)
    : transaction;
});
