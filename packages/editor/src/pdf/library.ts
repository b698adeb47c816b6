// The only module that loads PDF.js, from the files that `scripts/build/vendor.ts` writes.
import { fromBase64 } from 'lib0/buffer';
import type * as PdfJs from 'pdfjs-dist';
import { readUrl } from '../loading/read-url';
import { loadVendorFile } from '../loading/vendor';

// This global exists once its script has loaded.
declare const pdfjsLib: typeof PdfJs;

/** The whole file is held in memory, and a phone ends a web view that takes too much. */
const MOST_BYTES = 100 * 1024 * 1024;
const MOST_PAGES = 10_000;
const MOST_PIXELS_OF_A_PICTURE = 2 ** 27;

/** Each is the name of the label that explains it. */
export type PdfFault = 'pdfDamaged' | 'pdfLocked' | 'pdfTooLarge' | 'pdfNotLoaded';

export interface Pdf {
  document: PdfJs.PDFDocumentProxy;
  TextLayer: typeof PdfJs.TextLayer;
}

export type PageText = Awaited<ReturnType<PdfJs.PDFPageProxy['getTextContent']>>;

interface Opening {
  vendorUrl: string;
  password?: string;
  /** Closes the PDF, and stops whatever work it is causing. */
  signal: AbortSignal;
}

/** Character maps and standard fonts, each kind packed in one file that is read when first needed. */
function packedData(folder: string) {
  const packs = new Map<string, Promise<Record<string, string | undefined>>>();
  const read = async (name: string) =>
    JSON.parse(await (await readUrl(folder + name)).text()) as Record<string, string>;
  return class {
    async fetch({ kind, filename }: { kind: string; filename: string }): Promise<Uint8Array> {
      const name = kind === 'cMapUrl' ? 'cmaps.json' : 'fonts.json';
      const pack = packs.get(name) ?? read(name);
      packs.set(name, pack);
      const data = (await pack)[filename];
      if (!data) throw new Error(`${name} has no ${filename}`);
      return fromBase64(data);
    }
  };
}

/**
 * A worker for each PDF, so that one which never finishes can be ended. A web view may refuse
 * workers on `file:`; the same script then runs in the page, where PDF.js finds it.
 */
async function startWorker(url: string): Promise<Worker | undefined> {
  if ('pdfjsWorker' in globalThis) return undefined;
  try {
    return await new Promise<Worker>((resolve, reject) => {
      const worker = new Worker(url);
      worker.addEventListener('message', () => resolve(worker), { once: true });
      worker.addEventListener('error', (event) => {
        event.preventDefault();
        reject(new Error(`Could not start ${url}`));
      });
    });
  } catch {
    await loadVendorFile(url);
    return undefined;
  }
}

/**
 * Opens a PDF, or says why not. It is only ever drawn: the build has no script engine, forms are
 * not run, and nothing that the file names is fetched.
 */
export async function openPdf(
  url: string,
  { vendorUrl, password, signal }: Opening,
): Promise<Pdf | PdfFault> {
  const folder = new URL(`${vendorUrl}pdf/`, document.baseURI).href;
  let data: ArrayBuffer;
  let port: Worker | undefined;
  try {
    data = await (await readUrl(url, MOST_BYTES)).arrayBuffer();
    await loadVendorFile(`${folder}pdf.js`);
    port = await startWorker(`${folder}worker.js`);
  } catch (error) {
    return error instanceof RangeError ? 'pdfTooLarge' : 'pdfNotLoaded';
  }

  const verbosity = pdfjsLib.VerbosityLevel.ERRORS;
  const task = pdfjsLib.getDocument({
    data,
    password,
    verbosity,
    worker: port && pdfjsLib.PDFWorker.create({ port, verbosity }),
    BinaryDataFactory: packedData(folder),
    useWorkerFetch: false,
    useSystemFonts: false,
    // The phone's page may not compile WebAssembly, so scans are decoded by the scripts in `folder`.
    useWasm: false,
    wasmUrl: folder,
    enableXfa: false,
    maxImageSize: MOST_PIXELS_OF_A_PICTURE,
  });
  const close = () => {
    // A worker that is stuck never answers the request to clean up.
    const ending = setTimeout(() => port?.terminate(), 1000);
    const end = () => {
      clearTimeout(ending);
      port?.terminate();
    };
    task.destroy().then(end, end);
  };
  if (signal.aborted) close();
  else signal.addEventListener('abort', close);

  try {
    const opened = await task.promise;
    if (opened.numPages > MOST_PAGES) return 'pdfTooLarge';
    await opened.getPage(1);
    return { document: opened, TextLayer: pdfjsLib.TextLayer };
  } catch (error) {
    return error instanceof Error && error.name === 'PasswordException'
      ? 'pdfLocked'
      : 'pdfDamaged';
  }
}

/** As `getTextContent`, which iterates over a stream in a way that Safari cannot. */
export async function textOf(page: PdfJs.PDFPageProxy): Promise<PageText> {
  const text: PageText = { items: [], styles: {}, lang: null };
  const reader = (page.streamTextContent() as ReadableStream<PageText>).getReader();
  for (let part = await reader.read(); !part.done; part = await reader.read()) {
    text.items.push(...part.value.items);
    Object.assign(text.styles, part.value.styles);
    text.lang ??= part.value.lang;
  }
  return text;
}
