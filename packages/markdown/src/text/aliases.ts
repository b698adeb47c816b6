import { FRONT_MATTER } from './snippet';

const FIELD = /^alias(?:es)?:(.*)((?:\n[ \t]*- .*)*)/im;
const LISTED = /\s*(?:"[^"]*"|'[^']*'|[^,]+)/g;

/** The other names that a note's front matter gives it. */
export function findAliases(markdown: string): string[] {
  const [, value = '', items = ''] = FIELD.exec(FRONT_MATTER.exec(markdown)?.[0] ?? '') ?? [];
  const inLine =
    value
      .trim()
      .replace(/^\[(.*)\]$/, '$1')
      .match(LISTED) ?? [];
  return [...inLine, ...items.split(/\n[ \t]*- /)]
    .map((name) => name.trim().replace(/^(["'])(.*)\1$/, '$2'))
    .filter(Boolean);
}
