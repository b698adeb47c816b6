import type { SearchTerm } from '@shn/markdown/text';

export const SEARCH_FILTERS = ['notebook', 'tag', 'type', 'done', 'created', 'updated'] as const;
export type SearchFilter = (typeof SEARCH_FILTERS)[number];

export interface Clause extends SearchTerm {
  /** Null for words to find. */
  filter: SearchFilter | null;
  isNegated: boolean;
}

/** Every group must hold, and a group holds if any of its clauses does. */
export type SearchQuery = Clause[][];

/** SQLite limits the depth of an expression. A pasted page is told apart long before this. */
const MOST_CLAUSES = 64;

const TOKEN = new RegExp(
  `(?<minus>-?)(?:(?<name>${SEARCH_FILTERS.join('|')}):)?(?:["“„](?<quoted>[^"“”]*)(?<closing>["“”]?)|(?<bare>\\S+))`,
  'gi',
);

export interface Token extends Clause {
  from: number;
  to: number;
  source: string;
}

export function tokenise(typed: string): Token[] {
  return [...typed.replaceAll('\0', ' ').matchAll(TOKEN)].map(({ 0: source, index, groups }) => {
    const { minus, name, quoted, closing, bare = '' } = groups ?? {};
    const named = (name ?? /^(\w+):$/.exec(bare)?.[1])?.toLowerCase();
    const filter = SEARCH_FILTERS.find((known) => known === named) ?? null;
    const text = filter && !name ? '' : (quoted ?? bare);
    const place = { source, from: index, to: index + source.length };
    return { ...place, filter, text, isNegated: !!minus, isPrefix: !closing };
  });
}

/** Never fails: what is not syntax is text, and a filter with no value yet is left out. */
export function parseQuery(typed: string): SearchQuery {
  const tokens = tokenise(typed)
    .filter(({ filter, text }) => (filter ? text.trim() : /[\p{L}\p{N}]/u.test(text)))
    .slice(0, MOST_CLAUSES);
  const groups: SearchQuery = [];
  let isAlternative = false;
  for (const token of tokens) {
    if (token.source === 'OR' && groups.length > 0) isAlternative = true;
    else {
      if (isAlternative) groups.at(-1)?.push(token);
      else groups.push([token]);
      isAlternative = false;
    }
  }
  return groups;
}

/** What to highlight in the notes that `typed` finds. */
export function termsOf(typed: string): SearchTerm[] {
  return parseQuery(typed)
    .flat()
    .filter(({ filter, isNegated }) => !filter && !isNegated)
    .map(({ text, isPrefix }) => ({ text, isPrefix }));
}
