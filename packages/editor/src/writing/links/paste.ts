import type { EditorView } from '@codemirror/view';
import { enclosing, frontMatterEnd, isInCode } from '../language';

const ADDRESS = /^(?:https?:\/\/|mailto:|www\.)[^\s<>]+$/i;
const LINKS = ['Link', 'Image', 'WikiLink', 'URL', 'Autolink', 'HTMLTag', 'HTMLBlock'];
const BLOCK_MARKS = /^(?:\s*(?:>|[-*+] (?:\[.\] )?|\d+[.)] |#{1,6} ))*/;

/** Makes the selected words a link, if an address was pasted over them. Answers whether it did. */
export function linkSelection(view: EditorView, pasted: string): boolean {
  const { state } = view;
  const [address, { main }] = [pasted.trim(), state.selection];
  if (main.empty || !ADDRESS.test(address)) return false;

  // A selection of a whole line has the marks of its list or heading, and its line end.
  const line = state.doc.lineAt(main.from);
  const start = Math.max(main.from, line.from + (BLOCK_MARKS.exec(line.text)?.[0].length ?? 0));
  const selected = state.sliceDoc(start, Math.max(start, main.to));
  const words = selected.trim();
  const from = start + selected.indexOf(words);
  const to = from + words.length;
  const isTaken = (at: number) => isInCode(state, at) || !!enclosing(state, at, ...LINKS);
  const mayHoldLink = /\n|\]\(|\[\[|:\/\/|(?<!\\)\|/.test(words);
  if (!words || mayHoldLink || from < frontMatterEnd(state) || isTaken(from + 1) || isTaken(to - 1))
    return false;

  const url = address.replace(/^www\./i, 'https://$&').replaceAll('|', '%7C');
  const label = words.replace(/(?<!\\)[[\]]/g, '\\$&');
  const insert = `[${label}](${/[()]/.test(url) ? `<${url}>` : url})`;
  view.dispatch({
    changes: { from, to, insert },
    selection: { anchor: from + insert.length },
    userEvent: 'input.paste',
    scrollIntoView: true,
  });
  return true;
}
