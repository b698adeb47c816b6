import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../theme/theme';
import { space } from '../theme/tokens';
import { Text } from './Text';

export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <Text variant="strong" role="heading" style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  section: { gap: space.md, marginBottom: space.lg },
  title: { paddingBottom: space.sm, borderBottomWidth: 1, borderColor: colors.line },
}));
