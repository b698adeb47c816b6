import { printHtml } from '@shn/editor/print';
import type { SavePdf } from './types';

export const savePdf: SavePdf = printHtml;
