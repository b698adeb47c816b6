/** A run of text on a page, as PDF.js gives it. */
export interface Run {
  str: string;
  hasEOL: boolean;
}

/** A match has a part in each run that it crosses. */
export type Match = { run: number; from: number; to: number }[];

/** Without case, accents or ligatures. */
const fold = (text: string) =>
  text
    .normalize('NFKD')
    .replace(/\p{Mn}/gu, (mark) => (/[\u0300-\u036f\u064b-\u065f]/.test(mark) ? '' : mark))
    .toLowerCase()
    .replace(/[‘’]/g, "'")
    .replace(/\s/g, ' ');

/** A line may end anywhere in what is looked for, and a word may be hyphenated there. */
function patternOf(wanted: string): RegExp | undefined {
  const words = Array.from(wanted, fold).join('').split(' ').filter(Boolean);
  const patterns = words.map((word) =>
    Array.from(word, (letter) => letter.replace(/[\\^$.*+?()[\]{}|]/, '\\$&')).join('(?:-?\\n)?'),
  );
  return words.length > 0 ? new RegExp(patterns.join('[ \\n]+'), 'g') : undefined;
}

export function matchesIn(runs: Run[], wanted: string): Match[] {
  const pattern = patternOf(wanted);
  if (!pattern) return [];
  let text = '';
  /** Where each unit of `text` came from. A line's end came from nowhere. */
  const origins: (Match[number] | undefined)[] = [];
  runs.forEach(({ str, hasEOL }, run) => {
    let from = 0;
    for (const character of str) {
      const origin = { run, from, to: (from += character.length) };
      text += fold(character);
      while (origins.length < text.length) origins.push(origin);
    }
    if (!hasEOL) return;
    text += '\n';
    origins.push(undefined);
  });

  return Array.from(text.matchAll(pattern), ({ index, 0: found }) => {
    const parts: Match = [];
    for (const origin of origins.slice(index, index + found.length)) {
      const last = parts.at(-1);
      if (last && last.run === origin?.run) last.to = origin.to;
      else if (origin) parts.push({ ...origin });
    }
    return parts;
  });
}
