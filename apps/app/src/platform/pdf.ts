import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareFile } from './share-file';
import type { SavePdf } from './types';

/** In points. iOS takes its margins from here, and Android from the page's styles. */
const MARGIN = 54;

export const savePdf: SavePdf = async (html, title) => {
  const { uri } = await printToFileAsync({
    html,
    // Else Android prints at the phone's text size.
    textZoom: 100,
    margins: { top: MARGIN, right: MARGIN, bottom: MARGIN, left: MARGIN },
  });
  const printed = new File(uri);
  try {
    await shareFile(printed, `${title}.pdf`, 'application/pdf');
  } finally {
    printed.delete();
  }
};
