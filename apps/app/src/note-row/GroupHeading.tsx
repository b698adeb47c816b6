import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../theme/tokens';
import { Text } from '../ui/Text';

/** Over some rows of notes, in line with their text. */
export function GroupHeading({ title, isFirst }: { title: string; isFirst: boolean }): ReactNode {
  return (
    <Text
      variant="label"
      color="muted"
      role="heading"
      numberOfLines={1}
      style={[styles.heading, isFirst && styles.first]}
    >
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  heading: {
    paddingHorizontal: space.sm + space.md,
    paddingTop: space.lg,
    paddingBottom: space.xs,
  },
  first: { paddingTop: space.xs },
});
