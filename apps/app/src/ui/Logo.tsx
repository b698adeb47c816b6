import type { ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { PALETTES } from '../theme/tokens';

const { accent, onAccent } = PALETTES.light;

/** A page in the shape of a house. `web/icon.svg` is the same drawing. */
export function Logo({ size }: { size: number }): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64" aria-hidden>
      <Rect width={64} height={64} rx={14} fill={accent} />
      <Path
        d="M32 14 47 26v20a3 3 0 0 1-3 3H20a3 3 0 0 1-3-3V26z"
        fill={onAccent}
        stroke={onAccent}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Path
        d="M24 30h16M24 36h16M24 42h9"
        stroke={accent}
        strokeWidth={2.6}
        strokeLinecap="round"
      />
    </Svg>
  );
}
