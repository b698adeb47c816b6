import { router } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../theme/tokens';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';

/** Leads from Settings to a screen of its own. */
export function LinkRow({ to, ...row }: ComponentProps<typeof Row> & { to: string }): ReactNode {
  return (
    <Row
      {...row}
      trailing={<Icon name="next" />}
      onPress={() => router.push(to)}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({ row: { marginHorizontal: -space.md } });
