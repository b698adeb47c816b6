import {
  type Block,
  inReadingOrder,
  type ParsedNote,
  parseNote,
  renderBlocks,
  sectionOf,
} from '@shn/markdown';
import type { ContentOptions, EditorHost, ItemTarget, LinkedFile, LinkedNote } from '../contract';
import { isDrawing } from '../drawing/svg';
import { addCover, isNamedPdf, isPdf, pdfLink } from '../pdf/card';
import type { Covers } from '../pdf/covers';
import { iconButton } from '../ui/controls';
import { element } from '../ui/element';
import { addCopyButton } from './code-block';
import { showDiagram, showFormula } from './figures';
import { chip, fileChip, fileLink, loadImage, playerFor, urlOf } from './files';
import type { Items } from './items';
import { itemTargetOf } from './links';
import { readUrl } from '../loading/read-url';

/** How many notes one embed may pull in, through all of the embeds inside it. */
const MOST_NESTED_EMBEDS = 30;

/** The embeds around an element, and how many more their outermost one may hold. */
interface Nesting {
  path: string[];
  budget: { left: number };
}

export interface ContentContext {
  options: ContentOptions;
  items: Items;
  /** The remote images that the reader has asked for. */
  allowedImages: Set<string>;
  editDrawing?: EditorHost['editDrawing'];
  /** Absent on slides and on paper, where a PDF is a file like any other. */
  viewing?: { covers: Covers; open: EditorHost['view'] };
}

/**
 * Puts the renderer's HTML into `container`, and completes what it left open: formulas, diagrams,
 * files and embeds. Settles when all have their final size. A part that fails says so in place.
 */
export async function showContent(
  container: HTMLElement,
  html: string,
  context: ContentContext,
  nesting?: Nesting,
): Promise<void> {
  const { options } = context;
  container.innerHTML = html;
  const all = (selector: string, each: (found: HTMLElement) => unknown) =>
    [...container.querySelectorAll<HTMLElement>(selector)].map(each);

  all('pre:has(> code)', (code) => addCopyButton(code, options.labels));
  all('[data-task]', (box) => {
    box.setAttribute(
      'aria-label',
      box.parentElement?.textContent.split('\n')[0] || options.labels.task,
    );
    Object.assign(box, { indeterminate: box.dataset.state === 'started' });
    // The tasks of an embedded note are not this note's to tick.
    if (nesting) box.removeAttribute('data-task');
  });
  all('a:is([data-id], [data-title], [data-tag])', (link) =>
    Object.assign(link, { role: 'link', tabIndex: 0 }),
  );
  await Promise.all([
    ...all('[data-id], [data-title]', (mention) => showItem(mention, context, nesting)),
    ...all('img[data-remote]', (image) => showRemoteImage(image as HTMLImageElement, context)),
    ...all('.formula', (slot) => showFormula(slot, options)),
    ...all('pre.diagram', (slot) => showDiagram(slot, options)),
  ]);
}

async function showRemoteImage(
  image: HTMLImageElement,
  { options: { labels }, allowedImages }: ContentContext,
): Promise<void> {
  const url = image.dataset.remote ?? '';
  const site = url.split('/')[2] ?? '';
  const load = () =>
    loadImage(image, url, () => chip('image', image.alt || site, labels.imageFailed));
  if (allowedImages.has(url)) return load();

  const button = element(
    'button',
    { type: 'button', class: 'shn-remote', title: url },
    chip('image', image.alt || site, element('u', {}, labels.loadImage), image.alt && site),
  );
  button.addEventListener('click', (event) => {
    event.preventDefault();
    allowedImages.add(url);
    button.replaceWith(image);
    void load();
  });
  image.replaceWith(button);
}

async function showItem(
  mention: HTMLElement,
  context: ContentContext,
  nesting?: Nesting,
): Promise<void> {
  const named = itemTargetOf(mention);
  if (!named) return;
  // Inside an embed, `![[#Heading]]` is a part of the embedded note.
  const [id] = (named.kind === 'title' && !named.title && nesting?.path.at(-1)?.split('#')) || [];
  const target: ItemTarget = id ? { kind: 'id', id, heading: named.heading } : named;
  const isEmbed = mention.matches('img, [data-embed]');
  const slot = element('span', { class: 'shn-item' });
  mention.replaceWith(slot);
  if (!isEmbed) slot.append(mention);

  await context.items.watch(slot, target, async (item) => {
    mention.classList.toggle('shn-absent', !item);
    if (item?.kind === 'file') await showFile(slot, mention, item, context);
    else if (!isEmbed) slot.replaceChildren(mention);
    else if (item) await showEmbed(slot, item, target, context, nesting);
    else slot.replaceChildren(chip('file', nameOf(mention), context.options.labels.notFound));
  });
}

function nameOf(mention: HTMLElement): string {
  return mention.getAttribute('alt') ?? mention.textContent;
}

async function showFile(
  slot: HTMLElement,
  mention: HTMLElement,
  file: LinkedFile,
  { options, editDrawing, viewing }: ContentContext,
): Promise<void> {
  const { labels } = options;
  // `[![picture](…)](:/id)` is a picture that opens the file.
  if (mention.querySelector('img, .shn-item')) {
    slot.replaceChildren(mention);
    return;
  }
  const [url, link, player] = [
    urlOf(file),
    fileLink(file, nameOf(mention), labels),
    playerFor(file),
  ];
  if (player) {
    slot.replaceChildren(player, link);
    return;
  }
  const isEmbed = mention.matches('img, [data-embed]');
  if (url && viewing && isPdf(file)) {
    const viewed = { kind: 'pdf', url, id: file.id, name: file.name } as const;
    const card = pdfLink(fileChip(file, nameOf(mention), labels), () => viewing.open(viewed));
    if (isEmbed || isNamedPdf(nameOf(mention))) addCover(card, viewed, viewing.covers, options);
    slot.replaceChildren(card);
    return;
  }
  if (!url || !file.mime.startsWith('image/') || !isEmbed) {
    slot.replaceChildren(link);
    return;
  }

  // `![[photo.png|300]]` gives a width in place of a label.
  const width = mention.getAttribute('width') ?? /^(\d+)(?:x\d+)?$/.exec(mention.textContent)?.[1];
  const image = element('img', { alt: nameOf(mention), ...(width && { width }) });
  const picture = element('span', { class: 'shn-picture' }, image);
  slot.replaceChildren(picture, ...(file.state === 'too-large' ? [link] : []));
  await loadImage(image, url, () => link);

  if (!editDrawing || file.mime !== 'image/svg+xml') return;
  const svg = await readUrl(url).then(
    (blob) => blob.text(),
    () => '',
  );
  if (isDrawing(svg))
    picture.append(iconButton('pen', labels.editDrawing, () => editDrawing({ id: file.id, svg })));
}

export function noteLink(note: LinkedNote, heading: string | undefined): HTMLElement {
  const link = element(
    'a',
    { 'data-id': note.id, role: 'link', tabindex: '0' },
    [note.title, ...(heading?.split('#') ?? []).filter((part) => !part.startsWith('^'))].join(
      ' › ',
    ),
  );
  if (heading) link.dataset.heading = encodeURIComponent(heading);
  return link;
}

/** What is shown of a note under its `noteLink`. Undefined if it has no such heading or block. */
export function blocksNamed(note: ParsedNote, name: string | undefined): Block[] | undefined {
  if (!name) return note.blocks.filter(({ kind }) => kind !== 'front-matter');
  const blocks = sectionOf(note, name);
  if (blocks.length === 0) return undefined;
  // The link already names a section's heading.
  return !name.startsWith('^') && blocks[0]?.heading ? blocks.slice(1) : blocks;
}

async function showEmbed(
  slot: HTMLElement,
  note: LinkedNote,
  { heading }: ItemTarget,
  context: ContentContext,
  { path, budget }: Nesting = { path: [], budget: { left: MOST_NESTED_EMBEDS } },
): Promise<void> {
  const link = noteLink(note, heading);
  const key = `${note.id}#${heading ?? ''}`;
  if (path.includes(key) || budget.left-- <= 0) {
    slot.replaceChildren(link);
    return;
  }

  const parsed = parseNote(note.body);
  const blocks = blocksNamed(parsed, heading);
  if (!blocks) {
    slot.replaceChildren(link, ' ', chip('file', heading ?? '', context.options.labels.notFound));
    return;
  }
  const body = element('div');
  slot.replaceChildren(element('div', { class: 'shn-embed' }, link, body));
  const html = renderBlocks(inReadingOrder(blocks, parsed.definitions), parsed.definitions);
  await showContent(
    body,
    html,
    { ...context, editDrawing: undefined },
    { path: [...path, key], budget },
  );
}
