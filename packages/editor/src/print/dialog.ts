import { element } from '../ui/element';

/** Opens the browser's print dialog, which can save a PDF, on a page from `Editor.printable`. */
export async function printHtml(html: string): Promise<void> {
  const frame = element('iframe', {
    sandbox: 'allow-same-origin allow-modals',
    'aria-hidden': 'true',
    style: 'position: fixed; width: 0; height: 0; border: 0',
    srcdoc: html,
  });
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  const page = frame.contentWindow;
  if (!page) throw new Error('The page for printing did not open');
  await Promise.allSettled([...page.document.fonts].map((font) => font.load()));

  // Browsers name the PDF after the outer page.
  const { title } = document;
  document.title = page.document.title || title;
  page.addEventListener('afterprint', () => {
    document.title = title;
    setTimeout(() => frame.remove());
  });
  page.print();
}
