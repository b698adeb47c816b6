import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { themedStyles, useTheme } from '../theme/theme';
import { space } from '../theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'onAccent',
  danger: 'onAccent',
  secondary: 'text',
  quiet: 'accent',
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  kind?: keyof typeof LABEL_COLORS;
  isBusy?: boolean;
  disabled?: boolean;
}

export function Button({
  label,
  onPress,
  kind = 'secondary',
  isBusy,
  disabled,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = LABEL_COLORS[kind];
  return (
    <Touchable
      onPress={onPress}
      disabled={!!disabled || !!isBusy}
      aria-busy={isBusy}
      isFilled={color === 'onAccent'}
      style={[styles.button, styles[kind]]}
    >
      {isBusy && <ActivityIndicator size="small" color={colors[color]} aria-hidden />}
      <Text variant={kind === 'quiet' ? 'label' : 'strong'} color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  label: { flexShrink: 1, textAlign: 'center' },
  primary: { backgroundColor: colors.accent },
  danger: { backgroundColor: colors.danger },
  secondary: { borderWidth: 1, borderColor: colors.line },
  quiet: { paddingHorizontal: space.md },
}));
