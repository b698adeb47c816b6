import type { ContentOptions, EditorLabels } from '../contract';
import { icon, iconButton, textButton } from '../ui/controls';
import { element } from '../ui/element';
import { Finder } from './find';
import { openPdf, type Pdf, type PdfFault } from './library';
import { pageBar, stepZoom } from './page-bar';
import { Pages } from './pages';

/** What the viewer gives the reader to fill. */
export interface ReaderFrame {
  root: HTMLElement;
  /** In the heading, for the reader's own buttons. */
  tools: HTMLElement;
  stage: HTMLElement;
  save: () => void;
  /** The viewer is closing. */
  signal: AbortSignal;
}

function passwordForm(
  labels: EditorLabels,
  wasWrong: boolean,
  open: (password: string) => void,
): HTMLElement[] {
  const field = element('input', {
    type: 'password',
    autocomplete: 'off',
    'aria-label': labels.password,
    'aria-invalid': String(wasWrong),
    placeholder: labels.password,
  });
  field.addEventListener('keydown', ({ key }) => key === 'Enter' && open(field.value));
  const unlock = textButton(labels.unlock, () => open(field.value));
  const refusal = element('p', { class: 'shn-danger', role: 'alert' }, labels.wrongPassword);
  return [element('div', {}, field, unlock), ...(wasWrong ? [refusal] : [])];
}

function showPages(pdf: Pdf, labels: EditorLabels, frame: ReaderFrame): void {
  const { root, tools, stage, signal } = frame;
  const pages = new Pages(pdf, labels, signal, () => bar.update());
  const bar = pageBar(pages, labels);
  const finder = new Finder(pdf, pages, labels, signal);
  const findButton = iconButton('search', labels.find, () => setFinding(!finder.isOpen));
  function setFinding(isFinding: boolean): void {
    if (isFinding) finder.open();
    else finder.close();
    findButton.ariaPressed = String(isFinding);
  }

  const shortcuts: Record<string, (() => void) | undefined> = {
    f: () => setFinding(true),
    '+': () => stepZoom(pages, 1),
    '=': () => stepZoom(pages, 1),
    '-': () => stepZoom(pages, -1),
    '0': () => pages.zoomTo(1),
  };
  root.addEventListener('keydown', (event) => {
    const run = (event.ctrlKey || event.metaKey) && shortcuts[event.key];
    if (!run) return;
    event.preventDefault();
    event.stopPropagation();
    run();
  });
  // The host closes the viewer when Escape is released. The first one is for the bar.
  root.addEventListener('keyup', (event) => {
    if (event.key !== 'Escape' || !finder.isOpen) return;
    event.stopPropagation();
    setFinding(false);
  });
  tools.prepend(findButton);
  stage.replaceChildren(finder.element, pages.element, bar.element);
  pages.element.focus();
}

/** Shows a PDF's pages, or why it cannot, with what can be done about that. */
export function showReader(url: string, options: ContentOptions, frame: ReaderFrame): void {
  const { labels, vendorUrl } = options;
  const { root, stage, signal } = frame;
  const notify = (...parts: Node[]) =>
    stage.replaceChildren(element('div', { class: 'shn-notice' }, ...parts));
  let attempt: AbortController | undefined;
  signal.addEventListener('abort', () => attempt?.abort());

  function explain(fault: PdfFault, hadPassword: boolean): void {
    notify(
      icon(fault === 'pdfLocked' ? 'lock' : 'file'),
      element('p', { role: 'status' }, labels[fault]),
      ...(fault === 'pdfLocked'
        ? passwordForm(labels, hadPassword, (password) => void open(password))
        : []),
      ...(fault === 'pdfNotLoaded' ? [textButton(labels.tryAgain, () => void open())] : []),
      textButton(labels.saveOrOpen, frame.save),
    );
    stage.querySelector('input')?.focus();
  }

  async function open(password?: string): Promise<void> {
    const closing = (attempt = new AbortController());
    notify(element('p', { role: 'status' }, labels.opening));
    root.focus();
    const pdf = await openPdf(url, { vendorUrl, password, signal: closing.signal });
    if (signal.aborted) return;
    if (typeof pdf !== 'string') {
      showPages(pdf, labels, frame);
      return;
    }
    closing.abort();
    explain(pdf, password !== undefined);
  }
  void open();
}
