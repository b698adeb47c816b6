import type { Drawing, DrawingHost, DrawingOptions } from '../contract';
import { iconButton, textButton } from '../ui/controls';
import { element } from '../ui/element';
import { applyAppearance, mountSurface } from '../ui/surface';
import { Canvas } from './canvas';
import { DRAWING_STYLES } from './styles';
import { readDrawing, writeDrawing } from './svg';
import { createToolbar, FIRST_TOOL } from './tools';

const REPORT_EVERY_MS = 300;

/** Fills `parent` with a canvas: an empty one, or one that holds a drawing that it saved before. */
export function createDrawing(
  parent: HTMLElement,
  svg: string | null,
  options: DrawingOptions,
  host: DrawingHost,
): Drawing {
  const { labels } = options;
  const tool = { ...FIRST_TOOL };
  let reportTimer: number | undefined;
  const canvas = new Canvas(svg ? readDrawing(svg) : [], tool, () => {
    showHistory();
    reportTimer ??= window.setTimeout(report, REPORT_EVERY_MS);
  });
  canvas.element.setAttribute('aria-label', labels.drawing);
  const hasChanges = () =>
    options.isUnsaved || (canvas.canStep(-1) && (svg !== null || canvas.strokes.length > 0));

  const undo = iconButton('undo', labels.undo, () => canvas.step(-1));
  const redo = iconButton('redo', labels.redo, () => canvas.step(1));
  const done = textButton(labels.done, () => void save());
  const failure = element('p', { role: 'alert', hidden: '' }, labels.drawingNotSaved);
  const question: HTMLDialogElement = element(
    'dialog',
    { role: 'alertdialog', 'aria-label': labels.discardQuestion },
    element('p', {}, labels.discardQuestion),
    textButton(labels.keepDrawing, () => question.close()),
    textButton(labels.discard, () => host.close()),
  );
  const header = element(
    'header',
    {},
    textButton(labels.cancel, requestClose),
    element('div', {}, undo, redo),
    done,
  );
  const root = mountSurface(parent, 'shn-drawing', DRAWING_STYLES);
  root.append(header, canvas.element, createToolbar(tool, labels), failure, question);
  applyAppearance(root, options);

  function report(): void {
    reportTimer = undefined;
    host.onDrawn(hasChanges() ? writeDrawing(canvas.strokes) : null);
  }

  function showHistory(): void {
    undo.disabled = !canvas.canStep(-1);
    redo.disabled = !canvas.canStep(1);
  }

  async function save(): Promise<void> {
    if (!hasChanges()) {
      host.close();
      return;
    }
    done.disabled = failure.hidden = true;
    try {
      await host.save({
        name: `${labels.drawing}.svg`,
        mime: 'image/svg+xml',
        svg: writeDrawing(canvas.strokes),
      });
    } catch {
      done.disabled = failure.hidden = false;
    }
  }

  function requestClose(): void {
    if (question.open) question.close();
    else if (hasChanges()) question.showModal();
    else host.close();
  }

  function onKey(event: KeyboardEvent): void {
    if (!(event.ctrlKey || event.metaKey) || event.key.toLowerCase() !== 'z') return;
    event.preventDefault();
    canvas.step(event.shiftKey ? 1 : -1);
  }

  const resizing = new ResizeObserver(() => canvas.fit());
  resizing.observe(root);
  document.addEventListener('keydown', onKey);
  canvas.fit();
  showHistory();

  return {
    requestClose,
    destroy() {
      clearTimeout(reportTimer);
      resizing.disconnect();
      document.removeEventListener('keydown', onKey);
      root.remove();
    },
  };
}
