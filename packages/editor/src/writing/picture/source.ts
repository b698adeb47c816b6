import type { EditorState, TransactionSpec } from '@codemirror/state';
import type { SyntaxNode } from '@lezer/common';
import { changeBetween, escapeLabel } from '@shn/markdown/text';
import { isNamedPdf } from '../../pdf/card';
import { treeOf } from '../language';
import { liveContent } from '../reveal';
import type { Span } from '../span';
import { cellAt } from '../cells';

/** An `![description|width](address)` in the note, or a `[name.pdf](:/id)`, which shows a page. */
export interface Picture extends Span {
  isLink: boolean;
  /** As it is written, with its escapes. */
  label: string;
  width: number | undefined;
  address: string;
  /** Where the label and the width end. */
  labelEnd: number;
}

const LABEL_START = '!['.length;

/** Nothing while the cursor is inside it, which is how its Markdown is reached. */
export function pictureOf(state: EditorState, node: SyntaxNode): Picture | undefined {
  const { from, to } = node;
  const [url, close] = [node.getChild('URL'), node.getChildren('LinkMark')[1]];
  if (!url || !close || !state.facet(liveContent)) return undefined;
  const isLink =
    node.name === 'Link' &&
    state.sliceDoc(close.to, url.from + 2) === '(:/' &&
    isNamedPdf(state.sliceDoc(from, close.from));
  if (node.name !== 'Image' && !isLink) return undefined;
  const { anchor, head } = state.selection.main;
  if (state.doc.lineAt(from).to < to || [anchor, head].some((end) => end > from && end < to))
    return undefined;
  const text = state.sliceDoc(from + (isLink ? 1 : LABEL_START), close.from);
  const [, label = text, width] = /^(.*?)\\?\|\s*(\d+)(?:x\d+)?\s*$/.exec(text) ?? [];
  const address = state.sliceDoc(close.to, to);
  return {
    from,
    to,
    isLink,
    label,
    width: Number(width) || undefined,
    address,
    labelEnd: close.from,
  };
}

export function picturesIn(state: EditorState, { from, to }: Span): Picture[] {
  const pictures: Picture[] = [];
  treeOf(state).iterate({
    from,
    to,
    enter({ name, node }) {
      const picture = (name === 'Image' || name === 'Link') && pictureOf(state, node);
      if (picture) pictures.push(picture);
      return !picture;
    },
  });
  return pictures;
}

export function selectedPicture(state: EditorState): Picture | undefined {
  const { from, to, empty } = state.selection.main;
  if (empty || state.readOnly) return undefined;
  return picturesIn(state, { from, to: from }).find((it) => it.from === from && it.to === to);
}

export const descriptionOf = ({ label }: Picture): string =>
  label.replace(/\\([!-/:-@[-`{-~])/g, '$1');

/** Rewrites the selected picture's label, and nothing else. It stays selected. */
function relabel(
  state: EditorState,
  change: Partial<Pick<Picture, 'label' | 'width'>>,
): TransactionSpec | undefined {
  const picture = selectedPicture(state);
  if (!picture || picture.isLink) return undefined;
  const { label, width } = { ...picture, ...change };
  const bar = cellAt(state, picture.from) ? '\\|' : '|';
  const start = picture.from + LABEL_START;
  const { from, to, insert } = changeBetween(
    state.sliceDoc(start, picture.labelEnd),
    width ? `${label}${bar}${width}` : label,
  );
  return { changes: { from: start + from, to: start + to, insert } };
}

export const describe = (state: EditorState, description: string): TransactionSpec | undefined =>
  relabel(state, { label: escapeLabel(description) });

/** With no width, the picture has its own size. */
export const resize = (
  state: EditorState,
  width: number | undefined,
): TransactionSpec | undefined => relabel(state, { width: width && Math.round(width) });
