import type { ComponentProps, ReactNode } from 'react';
import { Platform } from 'react-native';
import { themedStyles } from '../theme/theme';
import { radius, space } from '../theme/tokens';
import { Text } from './Text';

/** Something to copy or compare letter by letter, such as a key. */
export function Code(props: ComponentProps<typeof Text>): ReactNode {
  return <Text selectable {...props} style={useStyles().code} />;
}

const useStyles = themedStyles((colors) => ({
  code: {
    fontFamily: Platform.OS === 'ios' ? 'Menlo' : 'monospace',
    padding: space.md,
    borderRadius: radius.sm,
    backgroundColor: colors.inset,
  },
}));
