import type { ContentOptions, LinkedFile, Viewed } from '../contract';
import { element } from '../ui/element';
import type { Covers } from './covers';

export const PDF_CARD_STYLES = `
.shn-pdf { display: inline-flex; flex-direction: column; max-width: 100%; vertical-align: middle; }
.shn-pdf:has(.shn-cover) { box-sizing: border-box; width: 280px; margin: 0.15em 0; overflow: hidden; border: 1px solid var(--line); border-radius: 0.55em; vertical-align: bottom; }
.shn-pdf:has(.shn-cover) > .shn-chip { margin: 0; border: 0; border-radius: 0; }
.shn-pdf:has(.shn-cover) > .shn-chip small { flex: none; margin-inline-start: auto; }
.shn-pdf:has(.shn-pdf-fault) > .shn-chip { display: inline-grid; grid-template-columns: auto 1fr auto; row-gap: 0; }
.shn-pdf-fault { grid-column: 2 / -1; color: var(--muted); font-size: 0.86em; white-space: normal; }
.shn-cover { position: relative; display: grid; place-items: center; height: 232px; background: var(--inset); }
.shn-cover > span { width: min(88%, 208px * var(--shape)); aspect-ratio: var(--shape); background: center / 100% 100%; box-shadow: 0 0 0 1px var(--line); }
.shn-cover > small { position: absolute; right: 6px; bottom: 6px; padding: 0 0.55em; border-radius: 1em; background: var(--page); color: var(--muted); font-size: 0.75em; direction: ltr; }
@media (hover: hover) { .shn-pdf:hover > .shn-chip { background: var(--inset); } }
`;

/** A link that is named like a PDF shows its first page. One with other words is part of a sentence. */
export const isNamedPdf = (name: string): boolean => /\.pdf$/i.test(name.trim());

export const isPdf = ({ mime, name }: LinkedFile): boolean =>
  mime === 'application/pdf' || (mime === 'application/octet-stream' && isNamedPdf(name));

/** What opens a PDF in the reader, around the chip that names it. */
export function pdfLink(chip: Element, open: () => void): HTMLElement {
  const link = element('a', { role: 'link', tabindex: '0', class: 'shn-file shn-pdf' }, chip);
  link.addEventListener('click', open);
  link.addEventListener('keydown', ({ key }) => key === 'Enter' && open());
  return link;
}

/** Keeps room above the chip for the first page, which is drawn when it comes into view. */
export function addCover(
  link: HTMLElement,
  { url }: Viewed,
  covers: Covers,
  { vendorUrl, labels }: ContentOptions,
): void {
  const frame = element('span', { class: 'shn-cover', 'aria-hidden': 'true' });
  link.prepend(frame);

  async function fill(): Promise<void> {
    const cover = await covers.of(url, vendorUrl);
    if (typeof cover === 'object') {
      const style = `--shape: ${cover.shape}; background-image: url(${cover.imageUrl})`;
      frame.append(element('span', { style }));
      if (cover.pages > 1) frame.append(element('small', {}, `1 / ${cover.pages}`));
      return;
    }
    frame.remove();
    if (cover)
      link.lastElementChild?.append(element('span', { class: 'shn-pdf-fault' }, labels[cover]));
    // The editor measures again on this event, as it does for a picture.
    link.dispatchEvent(new Event('load'));
  }

  const watching = new IntersectionObserver((entries) => {
    if (!entries.some(({ isIntersecting }) => isIntersecting)) return;
    watching.disconnect();
    void fill();
  });
  watching.observe(frame);
}
