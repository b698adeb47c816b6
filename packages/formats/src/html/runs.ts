import { runsOf } from '../collections';
import { destination, escapeInline, inlineCode } from '../markdown/write';

/** From the outermost mark to the innermost, each with its HTML tag and Markdown delimiter. */
const STYLES = [
  ['highlight', 'mark', '=='],
  ['bold', 'strong', '**'],
  ['italic', 'em', '*'],
  ['strike', 'del', '~~'],
  ['underline', 'u', ''],
  ['subscript', 'sub', ''],
  ['superscript', 'sup', ''],
] as const;

export type Marks = Partial<
  Record<(typeof STYLES)[number][0] | 'code' | 'keepsSpaces', boolean>
> & {
  href?: string | undefined;
};

/** A stretch of one line that is formatted alike. */
export interface Run {
  text: string;
  marks: Marks;
  /** Whether `text` is Markdown already, such as an image or a formula. */
  isMarkdown?: boolean;
}

/** HTML may open and close its marks anywhere; Markdown needs them merged and tight around words. */
export function writeRuns(runs: Run[]): string {
  const groups = runsOf(runs, ({ marks }) => marks.href);
  const written = groups.map((group, index) => {
    const [{ href }, text] = [group[0].marks, writeStyled(group, 0)];
    if (href) return aroundWords(text, (label) => `[${label}](${destination(href)})`);
    // Right before a link, an exclamation mark would make a picture of it.
    return index + 1 < groups.length ? text.replace(/!$/, '\\!') : text;
  });
  return written.join('');
}

function writeStyled(runs: Run[], depth: number): string {
  const style = STYLES[depth];
  if (!style) return writeText(runs);
  const [mark, tag, delimiter] = style;
  if (!runs.some(({ marks }) => marks[mark])) return writeStyled(runs, depth + 1);

  const groups = runsOf(runs, ({ marks }) => !!marks[mark]);
  const texts = groups.map((group) => writeStyled(group, depth + 1));
  const written = texts.map((text, index) => {
    if (!groups[index]?.[0].marks[mark]) return text;
    return aroundWords(text, (words) => {
      const before = /^\s/.test(text) ? '' : (texts[index - 1]?.at(-1) ?? '');
      const after = /\s$/.test(text) ? '' : (texts[index + 1]?.[0] ?? '');
      // A highlight is not read inside a word, nor around an equals sign.
      const fits =
        mark === 'highlight'
          ? canDelimit(before, '') && canDelimit(after, '') && !words.includes('=')
          : delimiter && canDelimit(before, words.charAt(0)) && canDelimit(after, words.slice(-1));
      return fits ? delimiter + words + delimiter : `<${tag}>${words}</${tag}>`;
    });
  });
  return written.join('');
}

/** Between a letter and punctuation, or beside another delimiter, one would be read as text. */
function canDelimit(outside: string, inside: string): boolean {
  return /^[\s.,:;!?()"'-]?$/.test(outside) || /^[a-z0-9]{2}$/i.test(outside + inside);
}

function writeText(runs: Run[]): string {
  const kindOf = ({ isMarkdown, marks }: Run) =>
    isMarkdown ? 'markdown' : marks.code ? 'code' : 'text';
  const written = runsOf(runs, kindOf).map((group) => {
    const [kind, text] = [kindOf(group[0]), group.map((run) => run.text).join('')];
    if (kind === 'markdown') return text;
    return kind === 'code' ? aroundWords(text, inlineCode) : escapeInline(text);
  });
  return written.join('');
}

function aroundWords(text: string, wrap: (words: string) => string): string {
  const words = text.trim();
  const start = text.length - text.trimStart().length;
  return words ? text.slice(0, start) + wrap(words) + text.slice(start + words.length) : text;
}
