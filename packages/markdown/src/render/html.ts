import { Marked } from 'marked';
import { FilterXSS } from 'xss';

const marked = new Marked({ gfm: true, breaks: true });
const sanitiser = new FilterXSS({
  onTag: (tag, html) =>
    /^<input (checked="" )?disabled="" type="checkbox">$/.test(html) ? html : undefined,
  onTagAttr: (tag, name) => (name === 'src' || name === 'poster' ? '' : undefined),
});

/** A note as HTML that is safe to put in a page. */
export function renderHtml(markdown: string): string {
  return sanitiser.process(marked.parse(markdown, { async: false }));
}
