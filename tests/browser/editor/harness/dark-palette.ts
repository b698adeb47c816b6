import type { EditorPalette } from '@shn/editor/contract';

export const DARK: EditorPalette = {
  isDark: true,
  page: '#1C1B1A',
  inset: '#272523',
  text: '#ECE8E1',
  muted: '#A39D93',
  line: '#34312E',
  accent: '#F09A72',
  accentWash: '#3B2820',
  danger: '#F2958D',
};
