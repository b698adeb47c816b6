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

/** Each distinct link of a note, outside its code. */
export function findLinks(markdown: string): Links {
  if (!markdown.includes('[[') && !markdown.includes(':/')) return { ids: [], titles: [] };
  const [ids, titles] = [new Set<string>(), new Set<string>()];
  for (const { groups } of markdown.matchAll(SCAN)) {
    // Inside a table, the bar before a label is escaped.
    const title = groups?.title?.replace(/\\$/, '').trim();
    if (title) titles.add(title);
    if (groups?.id) ids.add(groups.id);
  }
  return { ids: [...ids], titles: [...titles] };
}
