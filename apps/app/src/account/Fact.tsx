import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space } from '../theme/tokens';
import { Text } from '../ui/Text';

/** A line that only informs. Its children are what can be done about it. */
export function Fact({
  label,
  detail,
  children,
}: {
  label: string;
  detail?: string;
  children?: ReactNode;
}): ReactNode {
  return (
    <View style={styles.fact}>
      <View style={styles.text}>
        <Text>{label}</Text>
        {!!detail && (
          <Text variant="small" color="muted">
            {detail}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.target,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: size.form / 2 },
});
