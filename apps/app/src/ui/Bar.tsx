import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space } from '../theme/tokens';
import { Text } from './Text';

interface Props {
  leading?: ReactNode;
  /** A heading, or whatever else should take up the free room. */
  title?: ReactNode;
  children?: ReactNode;
}

/** The strip at the top of a pane. Its children are the actions at the far end. */
export function Bar({ leading, title, children }: Props): ReactNode {
  return (
    <View style={styles.bar}>
      {leading}
      <View style={styles.title}>
        {typeof title === 'string' ? (
          <Text
            variant="heading"
            role="heading"
            numberOfLines={1}
            style={leading ? styles.besideButton : styles.alone}
          >
            {title}
          </Text>
        ) : (
          title
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.bar,
    paddingHorizontal: space.sm,
  },
  title: { flex: 1, flexDirection: 'row' },
  alone: { paddingHorizontal: space.md },
  besideButton: { paddingHorizontal: space.xs },
});
