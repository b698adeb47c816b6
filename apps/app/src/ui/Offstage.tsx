import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Keeps what has slid out of sight away from screen readers and, on the web, the Tab key. */
export function Offstage({
  isHidden,
  children,
}: {
  isHidden: boolean;
  children: ReactNode;
}): ReactNode {
  const setInert = (view: object | null) => {
    if (view && 'inert' in view) view.inert = isHidden;
  };
  return (
    <View ref={setInert} aria-hidden={isHidden} style={styles.fill}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
