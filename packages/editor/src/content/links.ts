import { percentDecoded, renderHtml } from '@shn/markdown';
import type { ItemTarget, LinkTarget } from '../contract';
import { element } from '../ui/element';

/** What an element that the renderer made points at. */
export function itemTargetOf({
  dataset: { id, title, heading },
}: HTMLElement): ItemTarget | undefined {
  // In an address, the heading is percent-encoded.
  if (id) return { kind: 'id', id, heading: heading && percentDecoded(heading) };
  return title === undefined ? undefined : { kind: 'title', title, heading };
}

/** Of a rendered link, or of one that the editor has styled in place and given its `data-source`. */
export function linkTargetOf(link: HTMLElement): LinkTarget | undefined {
  const { source, tag, heading } = link.dataset;
  if (source !== undefined) {
    const template = element('template');
    template.innerHTML = renderHtml(source);
    const rendered = template.content.querySelector('a');
    return rendered ? linkTargetOf(rendered) : undefined;
  }
  if (tag) return { kind: 'tag', name: tag };
  const url = link.getAttribute('href');
  // The address alone has only the last part of `A#B`.
  if (url?.startsWith('#') && heading) return { kind: 'url', url: `#${heading}` };
  return itemTargetOf(link) ?? (url ? { kind: 'url', url } : undefined);
}

/** No link under `root` navigates the page: each goes to `open`, by pointer or by keyboard. */
export function interceptLinks(root: HTMLElement, open: (target: LinkTarget) => void): void {
  const follow = (event: Event) => {
    const link =
      event.target instanceof Element ? event.target.closest<HTMLElement>('a, button') : null;
    if (link?.localName !== 'a') return;
    event.preventDefault();
    const target = linkTargetOf(link);
    if (target) open(target);
  };
  root.addEventListener('click', follow);
  root.addEventListener('keydown', (event) => {
    if (event.key === 'Enter') follow(event);
  });
}
