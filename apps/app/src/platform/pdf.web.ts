import type { SavePdf } from './types';

export const savePdf: SavePdf = async (html) => {
  // From the editor's own chunk, which is loaded already.
  const { printHtml } = await import('../editor/page/Page');
  await printHtml(html);
};
