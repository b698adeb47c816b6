import { syntaxTree } from '@codemirror/language';
import { type EditorState, MapMode, StateEffect, StateField, Transaction } from '@codemirror/state';
import { Decoration, EditorView } from '@codemirror/view';
import { itemMoved } from '../commands/move-item';
import { liveContent } from '../reveal';
import type { Span } from '../span';
import { linesUnder } from './foldable';

/** Both take the end of the line that stays in view. */
const [fold, unfold] = [StateEffect.define<number>(), StateEffect.define<number>()];

const HIDDEN = Decoration.replace({ block: true });

const headOf = ({ from }: Span) => from - 1;
const holds = ({ from, to }: Span, position: number) => position >= from && position <= to;

/** A fold belongs to its heading or item, so what it hides is read anew as the note changes. */
function follow(hidden: Span, { state, changes, effects }: Transaction): Span | undefined {
  const move = effects.find((effect) => effect.is(itemMoved))?.value;
  const head = move?.(headOf(hidden)) ?? changes.mapPos(headOf(hidden), -1, MapMode.TrackAfter);
  if (head === null) return undefined;
  const [line, to] = [state.doc.lineAt(head), changes.mapPos(hidden.to)];
  // The end of a long note may be waiting to be parsed.
  const isParsed = syntaxTree(state).length >= Math.min(to + 1, state.doc.length);
  if (isParsed) return linesUnder(state, line);
  return to > line.to ? { from: line.to + 1, to: state.doc.lineAt(to).to } : undefined;
}

/** Nobody should type, or find a word, where they cannot see it. */
function isEntered(hidden: Span, transaction: Transaction): boolean {
  const isOwn = transaction.docChanged && !transaction.annotation(Transaction.remote);
  const { anchor, head } = transaction.newSelection.main;
  return (isOwn || !!transaction.selection) && (holds(hidden, anchor) || holds(hidden, head));
}

/** The hidden lines. They are no part of the note, and last while it is open. */
export const folds = StateField.define<Span[]>({
  create: () => [],
  update(before, transaction) {
    const { state, startState, docChanged, effects } = transaction;
    let hidden = before;
    if (hidden.length > 0 && (docChanged || syntaxTree(state) !== syntaxTree(startState)))
      hidden = hidden.flatMap((span) => follow(span, transaction) ?? []);
    for (const effect of effects) {
      if (effect.is(unfold)) hidden = hidden.filter((span) => headOf(span) !== effect.value);
      const added = effect.is(fold) && linesUnder(state, state.doc.lineAt(effect.value));
      if (added) hidden = [...hidden, added];
    }
    const kept = hidden.filter((span) => !isEntered(span, transaction));
    return kept.length < hidden.length ? kept : hidden;
  },
  provide: (field) =>
    EditorView.decorations.compute([field, liveContent], (state) =>
      Decoration.set(
        hiddenLines(state).map(({ from, to }) => HIDDEN.range(from, to)),
        true,
      ),
    ),
});

/** Where the source is shown, all of it is. */
function hiddenLines(state: EditorState): Span[] {
  return state.facet(liveContent) ? state.field(folds) : [];
}

export const isFolded = (state: EditorState, lineEnd: number): boolean =>
  hiddenLines(state).some((span) => headOf(span) === lineEnd);

export const isHidden = (state: EditorState, position: number): boolean =>
  hiddenLines(state).some((span) => holds(span, position));

/** Folds or unfolds the line at `position`, and answers whether there was anything to do. */
export function setFolded(view: EditorView, position: number, isWanted: boolean): boolean {
  const { state } = view;
  const line = state.doc.lineAt(position);
  const under = state.facet(liveContent) && linesUnder(state, line);
  if (!under || isFolded(state, line.to) === isWanted) return false;
  const { anchor, head } = state.selection.main;
  const isCovered = isWanted && (holds(under, anchor) || holds(under, head));
  view.dispatch({
    effects: (isWanted ? fold : unfold).of(line.to),
    selection: isCovered ? { anchor: line.to } : undefined,
  });
  return true;
}

/** For a place that the reader is being taken to. */
export function unfoldAround(view: EditorView, position: number): void {
  const around = hiddenLines(view.state).filter((span) => holds(span, position));
  if (around.length > 0) view.dispatch({ effects: around.map((span) => unfold.of(headOf(span))) });
}
