import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useTheme } from '../theme/theme';
import { ClearOfKeyboard } from './keyboard';

/** A screen, or one column of it: clear of the system's bars and of the keyboard. */
export function Pane({
  ground = 'page',
  children,
}: {
  ground?: 'page' | 'inset';
  children: ReactNode;
}): ReactNode {
  const backgroundColor = useTheme().colors[ground];
  return (
    <ClearOfKeyboard style={[styles.fill, { backgroundColor }]}>
      <SafeAreaView style={styles.fill}>{children}</SafeAreaView>
    </ClearOfKeyboard>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
