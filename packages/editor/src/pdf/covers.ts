import { discard, drawPage } from './draw';
import { openPdf, type PdfFault } from './library';

const WIDTH = 240;
const PATIENCE_MS = 20_000;

/** A PDF's first page. */
export interface Cover {
  imageUrl: string;
  /** Its width over its height. */
  shape: number;
  pages: number;
}

async function drawCover(
  url: string,
  vendorUrl: string,
  signal: AbortSignal,
): Promise<Cover | PdfFault> {
  const pdf = await openPdf(url, { vendorUrl, signal });
  if (typeof pdf === 'string') return pdf;
  const canvas = await drawPage(await pdf.document.getPage(1), WIDTH, signal);
  const cover = {
    imageUrl: canvas.toDataURL('image/jpeg', 0.9),
    shape: canvas.width / canvas.height,
    pages: pdf.document.numPages,
  };
  discard(canvas);
  return cover;
}

/** The first pages of one note's PDFs. They are drawn once, and in turn, so one file is in memory. */
export class Covers {
  private readonly known = new Map<string, Promise<Cover | PdfFault | undefined>>();
  private last: Promise<unknown> = Promise.resolve();

  /** Nothing if it takes too long, which the reader may still have the patience for. */
  of(url: string, vendorUrl: string): Promise<Cover | PdfFault | undefined> {
    const known = this.known.get(url);
    if (known) return known;
    const cover = this.last.then(() => this.draw(url, vendorUrl));
    this.known.set(url, cover);
    this.last = cover;
    return cover;
  }

  private async draw(url: string, vendorUrl: string): Promise<Cover | PdfFault | undefined> {
    const closing = new AbortController();
    const cover = await Promise.race([
      drawCover(url, vendorUrl, closing.signal).catch(() => 'pdfDamaged' as const),
      new Promise<undefined>((resolve) => setTimeout(() => resolve(undefined), PATIENCE_MS)),
    ]);
    closing.abort();
    if (cover === 'pdfNotLoaded') this.known.delete(url);
    return cover;
  }
}
