import type { ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Pane } from '../ui/Pane';
import { useBackButton } from '../ui/use-back-button';

interface Props {
  label: string;
  /** Back, and Escape. */
  onBack: () => void;
  children: ReactNode;
}

export function FullScreen({ label, onBack, children }: Props): ReactNode {
  useBackButton(true, onBack);
  return (
    <Modal
      aria-label={label}
      onRequestClose={onBack}
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
    >
      {/* A modal is a window of its own, with its own insets. */}
      <SafeAreaProvider>
        <Pane>
          <View style={styles.page}>{children}</View>
        </Pane>
      </SafeAreaProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({ page: { flex: 1 } });
