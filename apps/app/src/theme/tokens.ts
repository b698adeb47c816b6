import { coloursOf, DARK_PALETTE, LIGHT_PALETTE } from '@shn/editor/contract';
import { host } from '../platform/host';

const light = {
  ...coloursOf(LIGHT_PALETTE),
  onAccent: '#FFFFFF',
  dangerWash: '#FBEAE8',
  removedMark: '#F3C5C0',
  addedWash: '#E7F3E6',
  addedMark: '#BFE0BD',
  found: '#FBE5A9',
  hover: 'rgba(35, 33, 30, 0.05)',
  pressed: 'rgba(35, 33, 30, 0.1)',
  scrim: 'rgba(20, 18, 16, 0.4)',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  ...coloursOf(DARK_PALETTE),
  onAccent: '#24130A',
  dangerWash: '#3D2220',
  removedMark: '#6B302B',
  addedWash: '#1F2F20',
  addedMark: '#2F5531',
  found: '#5C4A1C',
  hover: 'rgba(236, 232, 225, 0.06)',
  pressed: 'rgba(236, 232, 225, 0.12)',
  scrim: 'rgba(0, 0, 0, 0.6)',
};

export const PALETTES = { light, dark };

/** What tells notebooks apart in the graph. None is near the accent, which marks a chosen note. */
export const NOTEBOOK_HUES = {
  light: ['#1F5FA8', '#2B6B35', '#7442A8', '#9A7400', '#0F7B84', '#A8326E'],
  dark: ['#8DB8F0', '#93CB94', '#C2A3EC', '#E3CB66', '#6FCBD3', '#EC93BE'],
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { sm: 8, lg: 16, round: 999 } as const;

export const type = {
  display: { fontSize: 28, lineHeight: 34, fontWeight: '700', letterSpacing: -0.4 },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: '700', letterSpacing: -0.2 },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  small: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 12, lineHeight: 16 },
} as const;

export const size = {
  icon: 20,
  rowIcon: host.hasMouse ? 16 : 20,
  smallIcon: 14,
  target: 44,
  /** The least height of what is pressed and has words. A mouse needs less than a finger. */
  row: host.hasMouse ? 30 : 44,
  bar: 56,
  sidebar: 264,
  drawer: 304,
  list: 340,
  tab: 200,
  thumbnail: 56,
  /** How far a divider can be dragged. */
  narrowestPane: 180,
  widestPane: 520,
  narrowestNote: 380,
  /** Of a board. */
  column: 288,
  /** Columns: of a note's text, a form, and settings. */
  measure: 720,
  form: 400,
  settings: 560,
  /** From this window width on there are three panes. */
  wide: 900,
} as const;

/** Of things that slide, in milliseconds. */
export const duration = { enter: 260, leave: 180 } as const;

export const FLOATING_SHADOW = '0 6px 24px rgba(0, 0, 0, 0.18)';
