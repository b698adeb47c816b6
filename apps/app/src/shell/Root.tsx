import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { Suspense, useEffect, useState, type ReactNode } from 'react';
import { AppLock } from '../app-lock/AppLock';
import { SessionContext, useConnection, useSettings } from '../core/hooks';
import { useOpening } from '../core/use-opening';
import { DialogHost } from '../dialogs/dialog-host';
import { Direction } from '../i18n/direction';
import { ToastHost } from '../ui/toast';
import '../i18n/i18n';
import { IsDrawerOpenContext, SetDrawerContext } from '../navigation/drawer';
import { host } from '../platform/host';
import { ThemeChoice } from '../theme/theme';
import { TransferHost } from '../transfer/job';
import { KeyboardRoot } from '../ui/keyboard';
import { useWorkspace } from '../workspace/hooks';
import { containScreen } from './contain-screen';
import { NotOpen } from './NotOpen';

export function Root(): ReactNode {
  return (
    <KeyboardRoot>
      <Session />
    </KeyboardRoot>
  );
}

function Session() {
  const [opening, retry] = useOpening();
  if (opening.phase !== 'open') return <NotOpen opening={opening} retry={retry} />;
  return (
    <SessionContext value={opening.session}>
      <QueryClientProvider client={opening.session.queryClient}>
        <Suspense fallback={<NotOpen opening={{ phase: 'opening' }} retry={retry} />}>
          <Direction>
            <Screens />
          </Direction>
        </Suspense>
      </QueryClientProvider>
    </SessionContext>
  );
}

function Screens() {
  const { theme, isWelcomed } = useSettings();
  // Read here so that no screen has to wait for them.
  useConnection();
  useWorkspace();
  // Welcome leads to the list of notebooks, which a phone keeps in the drawer.
  const [isDrawerOpen, setDrawer] = useState(!isWelcomed);
  useEffect(() => {
    if (isWelcomed) host.settleIn();
  }, [isWelcomed]);

  return (
    <ThemeChoice scheme={theme}>
      <AppLock>
        <ToastHost>
          <DialogHost>
            <TransferHost>
              <SetDrawerContext value={setDrawer}>
                <IsDrawerOpenContext value={isDrawerOpen}>
                  <Stack screenOptions={{ headerShown: false }} screenLayout={containScreen}>
                    <Stack.Protected guard={isWelcomed}>
                      <Stack.Screen name="(notes)" />
                    </Stack.Protected>
                    <Stack.Protected guard={!isWelcomed}>
                      <Stack.Screen name="welcome" />
                    </Stack.Protected>
                  </Stack>
                </IsDrawerOpenContext>
              </SetDrawerContext>
            </TransferHost>
          </DialogHost>
        </ToastHost>
      </AppLock>
    </ThemeChoice>
  );
}
