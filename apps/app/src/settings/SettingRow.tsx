import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../theme/tokens';
import { Row } from '../ui/Row';

/** A row whose text lines up with the text around it. */
export function SettingRow(props: ComponentProps<typeof Row>): ReactNode {
  return <Row {...props} style={styles.row} />;
}

const styles = StyleSheet.create({ row: { marginHorizontal: -space.md } });
