import { inReadingOrder, parseNote, renderBlocks } from '@shn/markdown';
import type { ItemTarget, LinkedItem, LinkTarget } from '../contract';
import { element } from '../ui/element';
import { blocksNamed, type ContentContext, noteLink, showContent } from './content';
import { linkTargetOf } from './links';

const [OPEN_AFTER_MS, CLOSE_AFTER_MS] = [400, 200];
const MOST_BLOCKS = 20;
const [GAP, MARGIN] = [6, 8];
const LINK = 'a:is([href], [data-id], [data-title]):not(.shn-file, .shn-embed > a), .cm-link';

export const LINK_CARD_STYLES = `
.shn-editor .shn-link-card { position: absolute; z-index: 400; box-sizing: border-box; width: max-content; max-width: min(420px, 100% - 16px); max-height: 300px; padding: 12px 16px; overflow: auto; overscroll-behavior: contain; border: 1px solid var(--line); border-radius: 10px; background: var(--page); box-shadow: 0 8px 24px rgb(0 0 0 / 0.14); font-size: 0.88em; }
.shn-editor .shn-link-card:not(:has(a)) { padding: 6px 10px; color: var(--muted); overflow-wrap: anywhere; pointer-events: none; }
.shn-editor .shn-link-card > a[role] { display: block; font-weight: 600; text-decoration: none; }
.shn-editor .shn-link-card > div > :first-child { margin-top: 0.5em; }
.shn-editor .shn-link-card > div > :last-child { margin-bottom: 0; }
`;

async function showItem(
  card: HTMLElement,
  item: LinkedItem | null,
  { heading }: ItemTarget,
  context: ContentContext,
): Promise<void> {
  if (item?.kind !== 'note') {
    card.replaceChildren(item ? `${item.name} · ${item.size}` : context.options.labels.notFound);
    return;
  }
  const parsed = parseNote(item.body);
  const blocks = inReadingOrder(blocksNamed(parsed, heading) ?? [], parsed.definitions);
  const html = renderBlocks(blocks.slice(0, MOST_BLOCKS), parsed.definitions);
  const body = element('div');
  card.replaceChildren(noteLink(item, heading), body);
  const nesting = { path: [`${item.id}#${heading ?? ''}`], budget: { left: 0 } };
  await showContent(body, html, { ...context, editDrawing: undefined }, nesting);
}

/** Under the line of the link that the mouse is on, or above it where there is no room. */
function place(card: HTMLElement, root: HTMLElement, link: HTMLElement, mouseY: number): void {
  const area = root.getBoundingClientRect();
  const line =
    [...link.getClientRects()].find(({ bottom }) => mouseY <= bottom) ??
    link.getBoundingClientRect();
  const [below, above] = [area.bottom - line.bottom, line.top - area.top];
  const isBelow = below >= card.offsetHeight + GAP + MARGIN || below >= above;
  const left = Math.min(line.left - area.left, area.width - card.offsetWidth - MARGIN);
  Object.assign(card.style, {
    left: `${Math.max(MARGIN, left)}px`,
    maxHeight: `${Math.min(300, (isBelow ? below : above) - GAP - MARGIN)}px`,
    ...(isBelow
      ? { top: `${line.bottom - area.top + GAP}px` }
      : { bottom: `${area.bottom - line.top + GAP}px` }),
    visibility: '',
  });
}

/** What is worth showing of a link's target: not a place on the same page, nor an address in view. */
function targetToShow(link: HTMLElement): Exclude<LinkTarget, { kind: 'tag' }> | undefined {
  const target = linkTargetOf(link);
  if (target?.kind === 'tag') return undefined;
  if (target?.kind !== 'url') return target;
  return target.url.startsWith('#') || target.url === link.textContent ? undefined : target;
}

/** While a mouse rests on a link under `root`, a card shows where it leads. Returns the way to stop. */
export function showLinkCards(root: HTMLElement, context: () => ContentContext): () => void {
  let card: HTMLElement | undefined;
  let hovered: HTMLElement | null = null;
  let timer: number | undefined;

  function close(): void {
    clearTimeout(timer);
    card?.remove();
    card = undefined;
  }

  async function open(link: HTMLElement, mouseY: number): Promise<void> {
    close();
    const target = link.isConnected && targetToShow(link);
    if (!target) return;
    const own = element('div', { class: 'shn-link-card shn-note', role: 'tooltip' });
    own.style.visibility = 'hidden';
    card = root.appendChild(own);
    if (target.kind === 'url') own.append(target.url);
    else await context().items.watch(own, target, (item) => showItem(own, item, target, context()));
    place(own, root, link, mouseY);
  }

  const isInCard = ({ target }: Event) => target instanceof Node && !!card?.contains(target);
  root.addEventListener('pointerover', (event) => {
    if (event.pointerType !== 'mouse' || !(event.target instanceof Element)) return;
    const link = isInCard(event) || event.buttons ? null : event.target.closest<HTMLElement>(LINK);
    if (link && link === hovered) return;
    hovered = link;
    clearTimeout(timer);
    if (link) timer = window.setTimeout(() => void open(link, event.clientY), OPEN_AFTER_MS);
    else if (!isInCard(event)) timer = window.setTimeout(close, CLOSE_AFTER_MS);
  });
  root.addEventListener('pointerleave', () => {
    hovered = null;
    close();
  });
  const closeFromOutside = (event: Event) => {
    if (!isInCard(event)) close();
  };
  for (const type of ['pointerdown', 'keydown', 'scroll'])
    root.addEventListener(type, closeFromOutside, { capture: true });
  return close;
}
