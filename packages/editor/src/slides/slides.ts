import { parseNote, renderBlocks, splitSlides } from '@shn/markdown';
import { showContent } from '../content/content';
import { Items } from '../content/items';
import { interceptLinks } from '../content/links';
import type { Slides, SlidesHost, SlidesOptions } from '../contract';
import { iconButton } from '../ui/controls';
import { element } from '../ui/element';
import { applyAppearance, mountSurface } from '../ui/surface';
import { fitSlide } from './fit';
import { SLIDE_STYLES } from './styles';

const SWIPE_DISTANCE = 48;
const STEP_OF_KEY: Record<string, number | undefined> = {
  ArrowRight: 1,
  ArrowDown: 1,
  PageDown: 1,
  ' ': 1,
  ArrowLeft: -1,
  ArrowUp: -1,
  PageUp: -1,
  Home: -Infinity,
  End: Infinity,
};

function onSwipe(area: HTMLElement, move: (step: number) => void): void {
  let start: PointerEvent | undefined;
  area.addEventListener('pointerdown', (event) => {
    const isScrolling = event.target instanceof Element && event.target.closest('.shn-scrolls');
    start = event.isPrimary && !isScrolling ? event : undefined;
  });
  area.addEventListener('pointerup', ({ clientX, clientY }) => {
    const [across, down] = [
      clientX - (start?.clientX ?? clientX),
      clientY - (start?.clientY ?? clientY),
    ];
    start = undefined;
    if (Math.abs(across) > Math.max(SWIPE_DISTANCE, Math.abs(down))) move(-Math.sign(across));
  });
}

/** Fills `parent` with a note's slides. Until it is destroyed, the arrow keys are its own. */
export function createSlides(
  parent: HTMLElement,
  body: string,
  options: SlidesOptions,
  host: SlidesHost,
): Slides {
  const { labels } = options;
  const note = parseNote(body);
  const slides = splitSlides(note);
  const last = Math.max(0, slides.length - 1);
  const context = { options, items: new Items(host), allowedImages: new Set<string>() };
  let index = Math.min(last, options.firstSlide ?? 0);

  const slide = element('div', {
    class: 'shn-note shn-slide',
    role: 'document',
    'aria-label': labels.slides,
  });
  const stage = element('div', { class: 'shn-stage' }, slide);
  const counter = element('output');
  const previous = iconButton('left', labels.previousSlide, () => move(-1));
  const next = iconButton('right', labels.nextSlide, () => move(1));
  const root = mountSurface(parent, 'shn-slides', SLIDE_STYLES);
  root.append(
    stage,
    element(
      'nav',
      { dir: 'ltr' },
      iconButton('close', labels.close, () => host.close()),
      previous,
      counter,
      next,
    ),
  );
  root.tabIndex = -1;
  applyAppearance(root, options);

  const fit = () => fitSlide(slide, stage, options.fontSize * 1.25);

  function show(): void {
    counter.value = `${index + 1} / ${last + 1}`;
    previous.disabled = index === 0;
    next.disabled = index === last;
    void showContent(slide, renderBlocks(slides[index] ?? [], note.definitions), context).then(fit);
    fit();
    stage.scrollTop = 0;
  }

  function move(step: number): void {
    const wanted = Math.min(last, Math.max(0, index + step));
    if (wanted === index) return;
    index = wanted;
    host.onSlide(index);
    show();
  }

  function onKey(event: KeyboardEvent): void {
    if (event.key === 'Escape') {
      host.close();
      return;
    }
    const step = STEP_OF_KEY[event.key];
    const pressesControl =
      event.key === ' ' &&
      event.target instanceof Element &&
      event.target.matches('button, summary, audio, video');
    if (!step || pressesControl || event.altKey || event.metaKey) return;
    event.preventDefault();
    move(step);
  }

  const resizing = new ResizeObserver(fit);
  resizing.observe(root);
  // Pictures, fonts and unfolded callouts change the slide's size after it is shown.
  for (const type of ['load', 'loadedmetadata', 'toggle']) slide.addEventListener(type, fit, true);
  document.fonts.addEventListener('loadingdone', fit);
  document.addEventListener('keydown', onKey);
  onSwipe(root, move);
  interceptLinks(root, (target) => {
    if (target.kind !== 'url' || !target.url.startsWith('#')) host.openLink(target);
  });
  show();
  root.focus();

  return {
    refresh: (id) => void context.items.refresh(id, root).then(fit),
    destroy() {
      resizing.disconnect();
      document.fonts.removeEventListener('loadingdone', fit);
      document.removeEventListener('keydown', onKey);
      root.remove();
    },
  };
}
