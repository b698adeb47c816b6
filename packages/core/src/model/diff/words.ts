/** Digits, and the letters of the alphabets from Latin to Arabic, which put spaces between words. */
const LETTER = '[0-9A-Za-z\\u00c0-\\u06ff]';
const IN_WORD = new RegExp(LETTER);
const TOKENS = new RegExp(`${LETTER}+|[^]`, 'gu');

const LIST_MARKER = /^[\s>]*(?:[-*+]|\d+[.)]) (?:\[[ xX/-]\](?: |$))?/;
const BEFORE_TICK = /^[\s>]*(?:[-*+]|\d+[.)]) \[(?=[ xX/-]\])/;
const IN_BLOCK = /^(?:\s|```|~~~|\$\$|<|>)|\|/;

export const isLetter = (character: string): boolean => IN_WORD.test(character);

/** It opens or continues code, a formula, HTML, a quote or a table, and means little alone. */
export const isPartOfBlock = (line: string): boolean => IN_BLOCK.test(line);

export const isListItem = (line: string): boolean => LIST_MARKER.test(line);

/** Whether one word is the other with letters added at its end, as "eggs" is "egg". */
export const isFormOf = (a: string, b: string): boolean =>
  a !== '' && b !== '' && (a.startsWith(b) || b.startsWith(a));

/** Where the mark in a task's box stands in its line. Null for any other line. */
export const findTick = (line: string): number | null => BEFORE_TICK.exec(line)?.[0].length ?? null;

/** Whole words, and every other character on its own. Joined, they are the text again. */
export const tokensOf = (text: string): string[] => text.match(TOKENS) ?? [];

/** What a line says, without its list marker, checkbox, spaces and ASCII punctuation. */
export function wordsOf(line: string): string[] {
  return tokensOf(line.replace(LIST_MARKER, '')).filter((it) => isLetter(it) || it > '~');
}
