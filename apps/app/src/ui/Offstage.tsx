import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

/** Keeps what is out of sight, or only for show, away from screen readers and the Tab key. */
export function Offstage({ isHidden, ...props }: ViewProps & { isHidden: boolean }): ReactNode {
  const setInert = (view: object | null) => {
    if (view && 'inert' in view) view.inert = isHidden;
  };
  return <View ref={setInert} aria-hidden={isHidden} style={styles.fill} {...props} />;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
