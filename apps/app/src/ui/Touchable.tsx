import type { ReactNode, Ref } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { themedStyles } from '../theme/theme';
import { radius, size } from '../theme/tokens';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** Drawn in the accent's wash. */
  isActive?: boolean;
  /** It has a colour of its own, so it dims where others would be tinted. */
  isFilled?: boolean;
  ref?: Ref<View>;
}

/** Anything that can be pressed: big enough for the pointer, and shows hover and press. */
export function Touchable({ style, isActive, isFilled, ...props }: TouchableProps): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed, hovered }) => [
        styles.base,
        style,
        hovered && (isFilled ? styles.dimmed : styles.hovered),
        isActive && styles.active,
        pressed && (isFilled ? styles.faded : styles.pressed),
        // A busy control shows a spinner instead, and stays readable.
        props.disabled && !props['aria-busy'] && styles.faded,
      ]}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  base: { minHeight: size.row, minWidth: size.target, borderRadius: radius.sm },
  hovered: { backgroundColor: colors.hover },
  pressed: { backgroundColor: colors.pressed },
  active: { backgroundColor: colors.accentWash },
  dimmed: { opacity: 0.9 },
  faded: { opacity: 0.6 },
}));
