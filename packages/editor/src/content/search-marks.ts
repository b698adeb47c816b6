import { findTerms, type SearchTerm } from '@shn/markdown/text';

const NAME = 'shn-found';
const MOST_MARKED = 2000;

export const SEARCH_MARK_STYLES = `
.shn-editor ::highlight(${NAME}) { background-color: rgba(245, 190, 40, 0.4); }
`;

/**
 * Marks the terms wherever `root` shows them, in source and preview alike, until the returned
 * function is called. It paints ranges and leaves the DOM alone, which CodeMirror owns.
 */
export function markTerms(root: HTMLElement, terms: SearchTerm[]): () => void {
  if (terms.length === 0 || !('highlights' in CSS)) return () => undefined;
  // A keystroke changes one text node; the others need no second reading.
  const known = new WeakMap<Node, { text: string; found: ReturnType<typeof findTerms> }>();

  function mark(): void {
    const ranges: StaticRange[] = [];
    const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
    for (let node; (node = walker.nextNode()) && ranges.length < MOST_MARKED;) {
      const [text, last] = [node.nodeValue ?? '', known.get(node)];
      const found = last?.text === text ? last.found : findTerms(text, terms, MOST_MARKED);
      known.set(node, { text, found });
      const within = { startContainer: node, endContainer: node };
      for (const { from, to } of found)
        ranges.push(new StaticRange({ ...within, startOffset: from, endOffset: to }));
    }
    CSS.highlights.set(NAME, new Highlight(...ranges));
  }

  const observer = new MutationObserver(mark);
  observer.observe(root, { childList: true, characterData: true, subtree: true });
  mark();
  return () => {
    observer.disconnect();
    CSS.highlights.delete(NAME);
  };
}
