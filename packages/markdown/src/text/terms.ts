import { matchesIn } from './matches';

/** A word or phrase that was searched for. */
export interface SearchTerm {
  text: string;
  /** Whether its last word may go on. */
  isPrefix: boolean;
}

export interface TextRange {
  from: number;
  to: number;
}

/** Thai, Lao, Tibetan, Myanmar, Khmer, kana, Han and Hangul: scripts that do not set words apart. */
const UNSPACED =
  '\\u0e00-\\u109f\\u1780-\\u17ff\\u3040-\\u30ff\\u3400-\\u9fff\\uac00-\\ud7af\\uf900-\\ufaff\\u{20000}-\\u{323af}';
const UNSPACED_CHARACTER = new RegExp(`[${UNSPACED}]`, 'gu');
const WORD = new RegExp(
  `(?=[\\p{L}\\p{N}])[${UNSPACED}]\\p{M}*|(?:(?![${UNSPACED}])[\\p{L}\\p{N}]\\p{M}*)+`,
  'gu',
);
const BEYOND_ASCII = /[^ -~\s]+/g;
/** Latin, Greek and Cyrillic accents, and the vowel points of Hebrew and Arabic. */
const ACCENT = /[\u0300-\u036f]|[\u05b0-\u05bd]|[\u064b-\u0652]/g;
/** Letters that Unicode does not take apart. */
const PLAIN_LETTERS: Record<string, string> = {
  ...{ ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o' },
  ...{ ł: 'l', đ: 'd', ı: 'i', ς: 'σ' },
};
const JOINED_LETTER = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');

/** Without accents, and with each character of an unspaced script as a word of its own. */
export function searchableText(text: string): string {
  return text.replace(BEYOND_ASCII, (run) =>
    run
      // Signs such as ™ would otherwise turn into letters of the word before them.
      .replace(/\p{S}/gu, ' ')
      .normalize('NFKD')
      .toLowerCase()
      .replace(ACCENT, '')
      .replace(JOINED_LETTER, (letter) => PLAIN_LETTERS[letter] ?? letter)
      .normalize('NFC')
      .replace(UNSPACED_CHARACTER, ' $& '),
  );
}

function* wordsOf(text: string): Generator<TextRange & { key: string }> {
  for (const { 0: word, index } of matchesIn(text, WORD)) {
    yield { from: index, to: index + word.length, key: searchableText(word).trim().toLowerCase() };
  }
}

/** Where the terms stand in `text`, in order and without overlap, as the search index finds them. */
export function findTerms(text: string, terms: SearchTerm[], limit = Infinity): TextRange[] {
  const phrases = terms.map((term) => ({ ...term, wanted: [...wordsOf(term.text)] }));
  const seen: (TextRange & { key: string })[] = [];
  const ranges: TextRange[] = [];
  if (phrases.length === 0) return ranges;

  for (const word of wordsOf(text)) {
    seen.push(word);
    for (const { wanted, isPrefix } of phrases) {
      const start = seen.length - wanted.length;
      const isMatch = wanted.every(({ key }, index) =>
        isPrefix && index === wanted.length - 1
          ? word.key.startsWith(key)
          : seen[start + index]?.key === key,
      );
      let from = seen[start]?.from;
      if (!isMatch || from === undefined) continue;
      for (let last = ranges.at(-1); last && last.to >= from; last = ranges.at(-1)) {
        from = Math.min(from, last.from);
        ranges.pop();
      }
      ranges.push({ from, to: word.to });
    }
    if (ranges.length >= limit) break;
  }
  return ranges;
}
