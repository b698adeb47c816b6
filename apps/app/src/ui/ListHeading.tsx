import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space } from '../theme/tokens';
import { Text } from './Text';

/** Its child is an action at the far end. */
export function ListHeading(props: { title: string; children?: ReactNode }): ReactNode {
  return (
    <View style={styles.heading}>
      <Text variant="label" color="muted" role="heading" numberOfLines={1} style={styles.title}>
        {props.title}
      </Text>
      {props.children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.row,
    marginTop: space.sm,
    paddingStart: space.md,
  },
  title: { flex: 1 },
});
