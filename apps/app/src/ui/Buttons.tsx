import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../theme/theme';
import { space } from '../theme/tokens';

/** Buttons side by side, each as wide as its label. A footer closes off a screen. */
export function Buttons({
  isFooter,
  children,
}: {
  isFooter?: boolean;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  return <View style={[styles.buttons, isFooter && styles.footer]}>{children}</View>;
}

const useStyles = themedStyles((colors) => ({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  footer: {
    justifyContent: 'flex-end',
    padding: space.sm,
    paddingHorizontal: space.lg,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
}));
