export interface Links {
  /** Targets of `[label](:/id)`: notes or attachments. */
  ids: string[];
  /** Targets of `[[Title]]` and `![[Title#Heading|label]]`. */
  titles: string[];
}

const FENCED_CODE = /^[ \t>]*(?<fence>`{3,}|~{3,})[^`\n]*$[^]*?(?:^[ \t>]*\k<fence>|(?![^]))/;
const INLINE_CODE = /`[^`\n]+`/;
const WIKI_LINK = /\[\[(?<title>[^[\]|#\n]+)[^[\]\n]*\]\]/;
const ID_LINK = /(?:\]\(<?|\]: |["']):\/(?<id>[0-9a-z-]+)/;

// Code is matched only so that the scan steps over it.
const SCAN = new RegExp(
  [FENCED_CODE, INLINE_CODE, WIKI_LINK, ID_LINK].map(({ source }) => source).join('|'),
  'gm',
);

export interface LinkSpan {
  kind: 'id' | 'title';
  target: string;
  /** A wiki link with its brackets; of a link by id, the part that holds the id. */
  from: number;
  to: number;
}

/** Every link of a note, outside its code. */
export function findLinkSpans(markdown: string): LinkSpan[] {
  if (!markdown.includes('[[') && !markdown.includes(':/')) return [];
  return [...markdown.matchAll(SCAN)].flatMap(({ 0: source, index: from, groups }): LinkSpan[] => {
    // Inside a table, the bar before a label is escaped.
    const title = groups?.title?.replace(/\\$/, '').trim();
    const to = from + source.length;
    if (title) return [{ kind: 'title', target: title, from, to }];
    return groups?.id ? [{ kind: 'id', target: groups.id, from, to }] : [];
  });
}

/** Each distinct link of a note, outside its code. */
export function findLinks(markdown: string): Links {
  const found = { id: new Set<string>(), title: new Set<string>() };
  for (const { kind, target } of findLinkSpans(markdown)) found[kind].add(target);
  return { ids: [...found.id], titles: [...found.title] };
}
