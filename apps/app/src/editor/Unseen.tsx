import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Offstage } from '../ui/Offstage';

/** Keeps a page out of sight, but in the window: iOS starts no web view outside of one. */
export function Unseen({ children }: { children: ReactNode }): ReactNode {
  return (
    <Offstage isHidden style={styles.unseen}>
      {children}
    </Offstage>
  );
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
});
