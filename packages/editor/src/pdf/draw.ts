import type { PDFPageProxy } from 'pdfjs-dist';
import { element } from '../ui/element';

/** iOS leaves a canvas of more than 16 million pixels blank, and each takes four bytes. */
const MOST_PIXELS = 12_000_000;
const LONGEST_SIDE = 8192;

/** A page as a canvas that is sharp at `width` CSS pixels, as far as a canvas can be that large. */
export async function drawPage(
  page: PDFPageProxy,
  width: number,
  signal: AbortSignal,
): Promise<HTMLCanvasElement> {
  signal.throwIfAborted();
  const paper = page.getViewport({ scale: 1 });
  const viewport = page.getViewport({
    scale: Math.min(
      (width * devicePixelRatio) / paper.width,
      Math.sqrt(MOST_PIXELS / (paper.width * paper.height)),
      LONGEST_SIDE / Math.max(paper.width, paper.height),
    ),
  });
  const canvas = element('canvas', { 'aria-hidden': 'true' });
  [canvas.width, canvas.height] = [Math.round(viewport.width), Math.round(viewport.height)];
  const task = page.render({ canvas, viewport });
  const cancel = () => task.cancel();
  signal.addEventListener('abort', cancel);
  try {
    await task.promise;
    return canvas;
  } catch (error) {
    discard(canvas);
    throw error;
  } finally {
    signal.removeEventListener('abort', cancel);
  }
}

/** Safari keeps a canvas's memory long after it has left the page, unless it is emptied. */
export function discard(canvas: HTMLCanvasElement): void {
  canvas.width = canvas.height = 0;
  canvas.remove();
}
