import { type ParsedNote, parseNote, sectionOf } from '@shn/markdown';
import { findTerms } from '@shn/markdown/text';
import type { ContentContext } from './content/content';
import { Items } from './content/items';
import { LINK_CARD_STYLES, showLinkCards } from './content/link-card';
import { interceptLinks } from './content/links';
import { markTerms, SEARCH_MARK_STYLES } from './content/search-marks';
import type { Editor, EditorHost, EditorMode, EditorOptions, LinkTarget } from './contract';
import { Covers } from './pdf/covers';
import { PositionReporter } from './position';
import { watchHeading } from './preview/heading-watch';
import { createOverviewer } from './preview/overview';
import { Pacer } from './preview/pacer';
import { Preview } from './preview/preview';
import { ScrollSync } from './preview/scroll-sync';
import { printableHtml } from './print/document';
import { EDITOR_STYLES } from './styles';
import { CURSOR_STYLES } from './together/cursors';
import { Replica } from './together/replica';
import type { PastSteps } from './trail';
import { element } from './ui/element';
import { applyAppearance, mountSurface } from './ui/surface';
import { TYPEFACE_STYLES } from './ui/typeface';
import { insertAttachments, replaceAttachment } from './writing/attachments';
import { commandsFor } from './writing/commands/index';
import { tickTask } from './writing/commands/task';
import { unfoldAround } from './writing/folding/folds';
import { bodySync, offerBody } from './writing/offers';
import { cursorRestored } from './writing/reveal';
import { createSourceView, reconfigure, type SourceSetup } from './writing/view';

const OVERVIEW_DELAY_MS = 400;
const OWN_FRAGMENT = /^#(?:note-)?/;

const sideOf = (mode: EditorMode) => (mode === 'preview' ? 'preview' : 'source');
/** The options that rendered content depends on. */
const lookOf = ({ palette, labels, readOnly }: EditorOptions) =>
  JSON.stringify([palette, labels, readOnly]);

/**
 * Fills `parent` with an editor that scrolls inside it, on a body or on a live note's document.
 * Undo starts with `past` to take back.
 */
export function createEditor(
  parent: HTMLElement,
  content: string | { liveState: string },
  initial: EditorOptions,
  host: EditorHost,
  past: PastSteps | null = null,
): Editor {
  const root = mountSurface(
    parent,
    'shn-editor',
    EDITOR_STYLES + TYPEFACE_STYLES + SEARCH_MARK_STYLES + CURSOR_STYLES + LINK_CARD_STYLES,
  );
  const panes = root.appendChild(element('div', { class: 'shn-panes' }));
  const [items, allowedImages, overviewOf] = [
    new Items(host),
    new Set<string>(),
    createOverviewer(),
  ];
  const viewing: ContentContext['viewing'] = { covers: new Covers(), open: (it) => host.view(it) };
  const contextFor = (options: EditorOptions): ContentContext => ({
    options,
    items,
    allowedImages,
    viewing,
    editDrawing: options.readOnly ? undefined : (drawing) => host.editDrawing(drawing),
  });
  let [options, context] = [initial, contextFor(initial)];
  let parsed: ParsedNote | undefined;
  let overviewTimer: number | undefined;

  const previewing = new Pacer(showPreview);
  const positions = new PositionReporter(
    () => {
      const { anchor, head } = view.state.selection.main;
      return { anchor, head, top: scrolling.topPosition(sideOf(options.mode)) };
    },
    (position) => host.onPosition(position),
  );
  const preview = new Preview({
    context: () => context,
    canTick: () => !options.readOnly,
    tick(position) {
      tickTask(view, position);
      showPreview();
    },
  });
  const source = typeof content === 'string' ? content : new Replica(content.liveState, host);
  const replica = typeof source === 'string' ? null : source;
  const setup: SourceSetup = {
    body: typeof source === 'string' ? source : source.body,
    past,
    reporting: replica?.extension ?? bodySync(host),
    host,
    options: () => options,
    context: () => context,
    openLink,
    onSelection: positions.moved,
    onChange() {
      positions.edited();
      if (options.mode === 'preview') showPreview();
      else previewing.schedule();
      scheduleOverview();
    },
  };
  applyOptions();
  const view = createSourceView(panes, setup);
  const scrolling = new ScrollSync(view, preview, () => options.mode === 'split');
  panes.append(preview.element);
  const checkHeading = watchHeading(
    () => ({
      scroller: options.mode === 'preview' ? preview.element : view.scrollDOM,
      headingHeight: options.headingHeight,
    }),
    (isAway) => host.onScrolledAway(isAway),
  );
  panes.addEventListener('scroll', checkHeading, { capture: true });
  panes.addEventListener('scroll', positions.moved, { capture: true });
  requestAnimationFrame(checkHeading);
  interceptLinks(root, openLink);
  const stopCards = showLinkCards(root, () => context);
  showPreview();
  scheduleOverview();
  const stopMarking = markTerms(panes, options.searchTerms ?? []);
  const [found] = findTerms(setup.body, options.searchTerms ?? [], 1);
  if (found) reveal(found.from);

  function currentNote(): ParsedNote {
    return (parsed = parseNote(view.state.doc.toString(), parsed));
  }

  function showPreview(): void {
    if (options.mode === 'edit') return;
    preview.show(currentNote());
    preview.whenComplete(() => scrolling.align());
  }

  function scheduleOverview(): void {
    clearTimeout(overviewTimer);
    overviewTimer = window.setTimeout(
      () => host.onOverview(overviewOf(currentNote())),
      OVERVIEW_DELAY_MS,
    );
  }

  function applyOptions(): void {
    applyAppearance(root, options);
    root.dataset.mode = options.mode;
    root.style.setProperty('--typeface', options.typeface ?? null);
    root.style.setProperty('--measure', `${options.measure}px`);
    root.style.setProperty('--gutter', `${options.gutter}px`);
    preview.element.setAttribute('aria-label', options.labels.preview);
  }

  function reveal(place: number | string): void {
    const position =
      typeof place === 'number'
        ? Math.min(place, view.state.doc.length)
        : sectionOf(currentNote(), place)[0]?.from;
    if (position === undefined) return;
    unfoldAround(view, position);
    scrolling.scrollTo(sideOf(options.mode), position);
  }

  function openLink(target: LinkTarget): void {
    if (target.kind !== 'url' || !target.url.startsWith('#')) {
      host.openLink(target);
      return;
    }
    const anchor =
      options.mode === 'edit'
        ? null
        : preview.element.querySelector(`#${CSS.escape(target.url.slice(1))}`);
    if (anchor)
      preview.element.scrollTop +=
        anchor.getBoundingClientRect().top - preview.element.getBoundingClientRect().top;
    else reveal(target.url.replace(OWN_FRAGMENT, ''));
  }

  return {
    configure(next) {
      if (JSON.stringify(next) === JSON.stringify(options)) return;
      const top =
        next.mode === options.mode ? undefined : scrolling.topPosition(sideOf(options.mode));
      if (lookOf(next) !== lookOf(options)) {
        context = contextFor(next);
        preview.invalidate();
      }
      options = next;
      applyOptions();
      reconfigure(view, setup);
      showPreview();
      if (top !== undefined) reveal(top);
      // The side now shown may not scroll at all.
      requestAnimationFrame(checkHeading);
    },
    offer(offer) {
      if (!replica) offerBody(view, offer);
    },
    receive: (news) => replica?.receive(view, news),
    run(command) {
      if (options.mode === 'preview') return;
      view.focus();
      commandsFor(options.labels)[command](view);
    },
    insertAttachments(attachments) {
      if (!options.readOnly) insertAttachments(view, attachments);
    },
    replaceAttachment(oldId, attachment) {
      if (!options.readOnly) replaceAttachment(view, oldId, attachment);
    },
    refresh: (id) => void items.refresh(id, root).then(() => view.requestMeasure()),
    reveal,
    resume({ anchor, head, top }) {
      const within = (position: number) => Math.min(position, view.state.doc.length);
      view.dispatch({
        selection: { anchor: within(anchor), head: within(head) },
        effects: cursorRestored.of(null),
      });
      if (top > 0) reveal(top);
    },
    printable: (title) => printableHtml(title, view.state.doc.toString(), context),
    focus(at) {
      if (at) view.dispatch({ selection: { anchor: view.state.doc.length }, scrollIntoView: true });
      view.focus();
    },
    blur: () => view.dom.querySelector<HTMLElement>(':focus')?.blur(),
    destroy() {
      positions.stop();
      stopMarking();
      stopCards();
      previewing.cancel();
      clearTimeout(overviewTimer);
      preview.destroy();
      view.destroy();
      root.remove();
    },
  };
}
