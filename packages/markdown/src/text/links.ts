import { outsideCode } from './scan';
import { matchesIn } from './matches';

export interface Links {
  /** Targets of `[label](:/id)`: notes or attachments. */
  ids: string[];
  /** Targets of `[[Title]]` and `![[Title#Heading|label]]`. */
  titles: string[];
}

const WIKI_LINK = String.raw`\[\[(?<title>[^[\]|#\n]+)(?:[|#][^[\]\n]*)?\]\]`;
const ID_LINK = String.raw`(?:\]\(<?|\]: |["']):/(?<id>[0-9a-z-]+)`;
const SCAN = outsideCode(WIKI_LINK, ID_LINK);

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
  const spans: LinkSpan[] = [];
  for (const { 0: source, index: from, groups } of matchesIn(markdown, SCAN)) {
    // Inside a table, the bar before a label is escaped.
    const title = groups?.title?.replace(/\\$/, '').trim();
    const to = from + source.length;
    if (title) spans.push({ kind: 'title', target: title, from, to });
    else if (groups?.id) spans.push({ kind: 'id', target: groups.id, from, to });
  }
  return spans;
}

/** Each distinct link of a note, outside its code. */
export function findLinks(markdown: string): Links {
  const found = { id: new Set<string>(), title: new Set<string>() };
  for (const { kind, target } of findLinkSpans(markdown)) found[kind].add(target);
  return { ids: [...found.id], titles: [...found.title] };
}
