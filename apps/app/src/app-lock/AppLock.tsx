import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Modal, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { EmptyState } from '../ui/EmptyState';
import { Offstage } from '../ui/Offstage';
import { Pane } from '../ui/Pane';
import { useLock } from './use-lock';

/** Above every route, so that no link or notification leads past it. */
export function AppLock({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const [state, unlock] = useLock();
  const lockScreen = (
    <Pane>
      <EmptyState
        icon="lock"
        title={t('appLock.title')}
        advice={t('appLock.advice')}
        action={{ kind: 'primary', label: t('appLock.unlock'), onPress: unlock }}
      />
    </Pane>
  );
  if (state === 'closed') return lockScreen;

  // Later the screens stay, with any drawing in progress, under a cover that tops their dialogs too.
  return (
    <>
      <Offstage isHidden={state === 'relocked'}>{children}</Offstage>
      {state === 'relocked' &&
        (Platform.OS === 'ios' ? (
          <FullWindowOverlay>
            <View style={StyleSheet.absoluteFill}>{lockScreen}</View>
          </FullWindowOverlay>
        ) : (
          <Modal
            statusBarTranslucent
            navigationBarTranslucent
            onRequestClose={() => BackHandler.exitApp()}
          >
            {lockScreen}
          </Modal>
        ))}
    </>
  );
}
