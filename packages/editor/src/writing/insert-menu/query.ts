import type { EditorState } from '@codemirror/state';
import { cellAt } from '../cells';
import { sealedBlockAt } from '../commands/blocks';
import { atomAround, textStart } from '../commands/spans';
import { isInCode } from '../language';

/** An input method for Chinese or Japanese types the wide slash. */
const TYPED = /(?:^|[\s|])[/／]((?:[\p{L}\p{N}][\p{L}\p{M}\p{N} '’-]{0,30})?)$/u;

/** The slash that asks for the menu, and what has been typed after it. */
export function queryAt(
  state: EditorState,
  position: number,
): { from: number; text: string } | undefined {
  const line = state.doc.lineAt(position);
  const before = state.sliceDoc(line.from, position);
  const text = TYPED.exec(before)?.[1];
  if (text === undefined || /^[^\s|]/.test(line.text.slice(before.length))) return undefined;
  const [from, cell] = [position - text.length - 1, cellAt(state, position)];
  const isSealed = !cell && sealedBlockAt(state, position);
  // Code or a link that is still being typed is not yet one to the parser.
  const isOpen = before.split('`').length % 2 === 0 || /\[\[[^\]]*$/.test(before);
  if (isSealed || isOpen || isInCode(state, position) || atomAround(state, from)) return undefined;
  // Within a sentence a slash is mostly just a slash, so there it takes the start of a word.
  const isFirst = !state.sliceDoc(cell?.start ?? textStart(state, position), from).trim();
  return isFirst || /^(?:.{2}|[^\p{sc=Latin}\d])/u.test(text) ? { from, text } : undefined;
}

const plain = (text: string) => text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();

/** 0 if `name` starts with the query, 1 if a later word does, or it is short for it, as `h2` is. */
export function rankOf(name: string, query: string): number | undefined {
  const [own, typed] = [plain(name), plain(query)];
  if (own.startsWith(typed)) return 0;
  // Chinese and Japanese have no spaces between words.
  const isLater = own.includes(/^[\p{sc=Latin}\d]/u.test(typed) ? ` ${typed}` : typed);
  const isShort = /\d$/.test(own) && own.replace(/(?<=.)\D+/, '') === typed;
  return (isLater && !/^\d/.test(typed)) || isShort ? 1 : undefined;
}
