import { percentDecoded } from '@shn/markdown';
import type { ItemTarget, LinkTarget } from '../contract';

/** What an element that the renderer made points at. */
export function itemTargetOf({
  dataset: { id, title, heading },
}: HTMLElement): ItemTarget | undefined {
  // In an address, the heading is percent-encoded.
  if (id) return { kind: 'id', id, heading: heading && percentDecoded(heading) };
  return title ? { kind: 'title', title, heading } : undefined;
}

export function linkTargetOf(link: HTMLElement): LinkTarget | undefined {
  const url = link.getAttribute('href');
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
