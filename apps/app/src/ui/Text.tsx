import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { useTextAlignment } from '../i18n/direction';
import { useTheme } from '../theme/theme';
import { type, type ColorName } from '../theme/tokens';

interface Props extends TextProps {
  variant?: keyof typeof type;
  color?: ColorName;
}

export function Text({ variant = 'body', color = 'text', style, ...props }: Props): ReactNode {
  const { colors } = useTheme();
  const alignment = useTextAlignment();
  return (
    <NativeText {...props} style={[type[variant], { color: colors[color] }, alignment, style]} />
  );
}
