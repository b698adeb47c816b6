import type { FitToText } from './types';

const GROWS_BY_ITSELF = CSS.supports('field-sizing', 'content');

export const fitToText: FitToText = (field) => {
  if (GROWS_BY_ITSELF || !(field instanceof HTMLTextAreaElement)) return;
  const { style, scrollTop } = field;
  // A scroll bar would narrow the lines that are being counted.
  Object.assign(style, { height: '0', overflowY: 'hidden' });
  Object.assign(style, { height: `${field.scrollHeight}px`, overflowY: '' });
  field.scrollTop = scrollTop;
};
