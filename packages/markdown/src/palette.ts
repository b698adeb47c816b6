/** CSS colours: those that a note is shown in, by the app, the editor and public pages alike. */
export interface Palette {
  isDark: boolean;
  page: string;
  /** Code blocks, table headings and other set-off areas. */
  inset: string;
  text: string;
  muted: string;
  line: string;
  accent: string;
  accentWash: string;
  danger: string;
}

/** What is printed is always in these colours. */
export const LIGHT_PALETTE: Palette = {
  isDark: false,
  page: '#FFFFFF',
  inset: '#F5F3EF',
  text: '#23211E',
  muted: '#6B665E',
  line: '#E6E2DA',
  accent: '#B4451F',
  accentWash: '#FBEBE3',
  danger: '#B3261E',
};

export const DARK_PALETTE: Palette = {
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

/** Without `isDark`. */
export function coloursOf({ isDark, ...colours }: Palette): Omit<Palette, 'isDark'> {
  return colours;
}
