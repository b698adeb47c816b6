import type { EditorLabels } from '../contract';
import { iconButton, textButton } from '../ui/controls';
import { element } from '../ui/element';
import { LEAST_ZOOM, MOST_ZOOM, type Pages } from './pages';

const ZOOM_STEPS = [LEAST_ZOOM, 0.75, 1, 1.25, 1.5, 2, 3, 4, MOST_ZOOM];

export function stepZoom(pages: Pages, direction: 1 | -1): void {
  const beyond = ZOOM_STEPS.filter((step) => (step - pages.zoom) * direction > 0.01);
  pages.zoomTo(beyond.at(direction > 0 ? 0 : -1) ?? pages.zoom);
}

/** The controls for turning pages and zooming, and what brings them up to date. */
export function pageBar(
  pages: Pages,
  labels: EditorLabels,
): { element: HTMLElement; update(): void } {
  const count = pages.sheets.length;
  const previous = iconButton('up', labels.previousPage, () => pages.turnTo(pages.current - 1));
  const next = iconButton('down', labels.nextPage, () => pages.turnTo(pages.current + 1));
  const zoomOut = iconButton('zoomOut', labels.zoomOut, () => stepZoom(pages, -1));
  const zoomIn = iconButton('zoomIn', labels.zoomIn, () => stepZoom(pages, 1));
  const fit = Object.assign(
    textButton('', () => pages.zoomTo(1)),
    { title: labels.fitWidth },
  );
  const number = element('input', {
    'aria-label': labels.page,
    enterkeyhint: 'go',
    inputmode: 'numeric',
    style: `width: ${String(count).length + 1.5}ch`,
  });
  number.addEventListener('focus', () => number.select());
  number.addEventListener('blur', update);
  number.addEventListener('change', () => {
    const wanted = Number.parseInt(number.value.normalize('NFKC'));
    if (!Number.isNaN(wanted)) pages.turnTo(wanted - 1);
    pages.element.focus();
  });

  function update(): void {
    if (document.activeElement !== number) number.value = String(pages.current + 1);
    previous.disabled = pages.current === 0;
    next.disabled = pages.current === count - 1;
    zoomOut.disabled = pages.zoom === LEAST_ZOOM;
    zoomIn.disabled = pages.zoom === MOST_ZOOM;
    fit.textContent = `${Math.round(pages.zoom * 100)}%`;
  }
  update();
  const turning = element('div', {}, previous, element('label', {}, number, `/ ${count}`), next);
  turning.hidden = count === 1;
  return {
    element: element('nav', {}, turning, element('div', {}, zoomOut, fit, zoomIn)),
    update,
  };
}
