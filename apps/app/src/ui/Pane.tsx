import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useTheme } from '../theme/theme';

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
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, { backgroundColor }]}>
      <SafeAreaView style={styles.fill}>{children}</SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
