import type { SettingsValues } from '@shn/core';
import { Platform, type TextStyle } from 'react-native';
import { useSettings } from '../core/hooks';

interface Face {
  /** For the editor's page. The sans is its own default. */
  stack?: string;
  /** The same face, by the one name that a phone's own text takes. */
  ios?: string;
  android?: string;
  /** Of a character of running text, spaces included, on average and in em. */
  advance: number;
}

const FACES: Record<SettingsValues['typeface'], Face> = {
  sans: { advance: 0.48 },
  serif: { stack: "Georgia, 'Noto Serif', serif", ios: 'Georgia', android: 'serif', advance: 0.46 },
  mono: {
    stack: "Menlo, Consolas, 'DejaVu Sans Mono', monospace",
    ios: 'Menlo',
    android: 'monospace',
    advance: 0.6,
  },
};

/** No window is as wide as the last. */
const CHARACTERS: Record<SettingsValues['lineWidth'], number> = {
  narrow: 56,
  normal: 72,
  wide: 96,
  full: 10_000,
};

interface Typography {
  stack: string | undefined;
  scale: number;
  /** The longest line, in em. */
  measure: number;
  /** One of the theme's types, in the note's face and at its scale. */
  restyle: (type: Type) => Type;
}

type Type = TextStyle & { fontSize: number; lineHeight: number };

/** How the user has chosen to see a note's text. */
export function useTypography(): Typography {
  const { typeface, textScale: scale, lineWidth } = useSettings();
  const { stack, ios, android, advance } = FACES[typeface];
  const fontFamily = Platform.select({ ios, android, default: stack });
  return {
    stack,
    scale,
    measure: CHARACTERS[lineWidth] * advance,
    restyle: (type) => ({
      ...type,
      ...(fontFamily && { fontFamily }),
      fontSize: type.fontSize * scale,
      lineHeight: Math.round(type.lineHeight * scale),
    }),
  };
}
