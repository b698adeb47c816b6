import { matchesIn, type SearchTerm } from '@shn/markdown/text';
import { LIMITS } from '@shn/protocol';

export const SEARCH_FILTERS = ['notebook', 'tag', 'type', 'done', 'created', 'updated'] as const;
export type SearchFilter = (typeof SEARCH_FILTERS)[number];

export interface Clause extends SearchTerm {
  /** Null for words to find. */
  filter: SearchFilter | null;
  isNegated: boolean;
}

/** Every group must hold, and a group holds if any of its clauses does. */
export type SearchQuery = Clause[][];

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
  return [...matchesIn(typed.replaceAll('\0', ' '), TOKEN)].map(({ 0: source, index, groups }) => {
    const { minus, name, quoted, closing, bare = '' } = groups ?? {};
    const named = (name ?? /^(\w+):$/.exec(bare)?.[1])?.toLowerCase();
    const filter = SEARCH_FILTERS.find((known) => known === named) ?? null;
    const text = filter && !name ? '' : (quoted ?? bare);
    const place = { source, from: index, to: index + source.length };
    return { ...place, filter, text, isNegated: !!minus, isPrefix: !closing };
  });
}

const termsIn = (typed: string) =>
  tokenise(typed).filter(({ filter, text }) => (filter ? text.trim() : /[\p{L}\p{N}]/u.test(text)));

/** Whether a search for this ignores its end. A pasted page is told apart long before that. */
export function isQueryCutShort(typed: string): boolean {
  return typed.length > LIMITS.query.characters || termsIn(typed).length > LIMITS.query.terms;
}

/** Never fails: what is not syntax is text, and a filter with no value yet is left out. */
export function parseQuery(typed: string): SearchQuery {
  const tokens = termsIn(typed.slice(0, LIMITS.query.characters)).slice(0, LIMITS.query.terms);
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
