import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space } from '../theme/tokens';
import { FormScrollView } from './keyboard';

interface Props {
  width?: number;
  isCentred?: boolean;
  children: ReactNode;
}

/** A scrolling column of readable width, for forms and settings. */
export function Column({ width = size.form, isCentred, children }: Props): ReactNode {
  return (
    <FormScrollView contentContainerStyle={[styles.page, isCentred && styles.centred]}>
      <View style={[styles.column, { maxWidth: width }]}>{children}</View>
    </FormScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, alignItems: 'center', padding: space.xl },
  centred: { justifyContent: 'center', paddingBottom: size.bar + space.xl },
  column: { width: '100%', gap: space.lg },
});
