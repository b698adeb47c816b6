import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../theme/theme';
import { size, type ColorName } from '../theme/tokens';
import * as icons from './icons';

export type IconName = keyof typeof icons;

interface Props {
  name: IconName;
  color?: ColorName;
  size?: number;
  /** For an icon that says something which no text beside it does. */
  label?: string;
}

export function Icon({ name, color = 'muted', size: points = size.icon, label }: Props): ReactNode {
  const Drawing = icons[name];
  return (
    <View
      {...(label
        ? { accessible: true, role: 'img', 'aria-label': label }
        : { 'aria-hidden': true })}
    >
      <Drawing color={useTheme().colors[color]} size={points} strokeWidth={1.8} />
    </View>
  );
}
