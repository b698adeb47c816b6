import { matchesIn, outsideCode, percentDecoded } from '@shn/markdown/text';

export interface WikiLink {
  /** The whole link as it is written. */
  source: string;
  isEmbed: boolean;
  target: string;
  /** With its `#`, or empty. */
  anchor: string;
  /** With its bar, which is escaped inside a table, or empty. */
  label: string;
}

export interface LinkRewriter {
  /** The new text of the whole link. */
  wikiLink?(link: WikiLink): string | undefined;
  /** The new destination of a Markdown link or image, or of an HTML `src` or `href`. */
  url?(url: string): string | undefined;
}

// Lengths are bounded so that brackets that never close cost no more than linear time.
const WIKI_LINK = String.raw`(?<bang>!?)\[\[(?<wiki>[^[\]\n]{1,1000})\]\]`;
const INLINE_URL = String.raw`\]\(\s{0,9}(?:<(?<angled>[^<>\n]{1,2000})>|(?<bare>(?:[^()\n]|\((?:[^()\n]|\([^()\n]{0,200}\)){0,200}\)){1,2000})(?=\)))`;
const DEFINITION = String.raw`^ {0,3}\[[^\]^\n]{1,200}\]: +<?(?<defined>[^\s<>]+)`;
const ATTRIBUTE = String.raw`\s(?:src|href)=(?:"(?<double>[^"\n]{1,2000})"|'(?<single>[^'\n]{1,2000})')`;

const LINKS = outsideCode(WIKI_LINK, INLINE_URL, DEFINITION, ATTRIBUTE);

/** Changes the links that `rewriter` has an answer for, and not one character else. */
export function rewriteLinks(markdown: string, rewriter: LinkRewriter): string {
  let [result, copiedTo] = ['', 0];
  for (const { 0: source, index, groups = {} } of matchesIn(markdown, LINKS)) {
    const written =
      groups.angled ?? groups.bare ?? groups.defined ?? groups.double ?? groups.single;
    let replacement: string | undefined;
    if (groups.wiki) {
      replacement = rewriter.wikiLink?.(parseWikiLink(source, groups.wiki));
    } else if (written) {
      const url = written.replace(/ ["'].*["'] *$/, '').trim();
      const start = source.lastIndexOf(written) + written.indexOf(url);
      const changed = rewriter.url?.(url);
      replacement = changed && source.slice(0, start) + changed + source.slice(start + url.length);
    }
    if (replacement === undefined) continue;
    result += markdown.slice(copiedTo, index) + replacement;
    copiedTo = index + source.length;
  }
  return result + markdown.slice(copiedTo);
}

function parseWikiLink(source: string, inside: string): WikiLink {
  const [, target = '', anchor = '', label = ''] = /^(.*?)(#.*?)?(\\?\|.*)?$/s.exec(inside) ?? [];
  return { source, isEmbed: source.startsWith('!'), target: target.trim(), anchor, label };
}

/** What a reader sees of a wiki link. */
export function labelOf({ label, target, anchor }: WikiLink): string {
  return label.replace(/^\\?\|/, '') || target + anchor;
}

/** The path in a link and its `#anchor`. Undefined for an address on the web. */
export function parseLocalUrl(url: string): { path: string; anchor: string } | undefined {
  if (/^([a-z][a-z0-9+.-]*:[^ ]|\/\/|:\/|#)/i.test(url)) return undefined;
  const [, path = '', anchor = ''] = /^([^#]*)(.*)$/s.exec(url) ?? [];
  return { path: percentDecoded(path.replace(/\\(?=[^\w\s])/g, '')), anchor };
}
