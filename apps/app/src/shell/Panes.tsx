import { Stack, useGlobalSearchParams, usePathname } from 'expo-router';
import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Drawer } from 'react-native-drawer-layout';
import { useReturnToSignIn } from '../account/use-return-to-sign-in';
import { useShortcuts } from '../capture/use-shortcuts';
import { useAskForKeys } from '../encryption/use-ask-for-keys';
import { useIsRtl } from '../i18n/direction';
import { useCommands } from '../keyboard/use-commands';
import { IsDrawerOpenContext, useDrawer } from '../navigation/drawer';
import { listOf, scopeOf, type Place } from '../navigation/places';
import { useDiscardAbandoned } from '../note/blank-notes';
import { NoteList } from '../note-list/NoteList';
import { useListAhead } from '../note-list/queries';
import { OpenNotes } from '../open-notes/OpenNotes';
import { useNotifications } from '../reminders/use-notifications';
import { Sidebar } from '../sidebar/Sidebar';
import { useBackgroundSync } from '../sync/background';
import { themedStyles, useIsWide } from '../theme/theme';
import { size } from '../theme/tokens';
import { Contained } from '../ui/Contained';
import { Offstage } from '../ui/Offstage';
import { useBackButton } from '../ui/use-back-button';
import { useIsMotionReduced } from '../ui/use-reduced-motion';
import { Divider } from '../workspace/Divider';
import { useWorkspace } from '../workspace/hooks';
import { useFollowAddress } from '../workspace/use-follow-address';
import { containScreen, inPane } from './contain-screen';
import { usePaneWidths } from './use-pane-widths';
import { WarmUp } from './WarmUp';

/** The screens that keep the note list beside them. */
const ABOUT_NOTES = ['/', '/note', '/history', '/conflict'];

/** One column under a drawer on a phone; notebooks, notes and the open screen side by side when wide. */
export function Panes(): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const isWide = useIsWide();
  const pathname = usePathname();
  const place = useGlobalSearchParams<Place>();
  useListAhead(scopeOf(place));
  const wantsDrawer = use(IsDrawerOpenContext);
  const setDrawer = useDrawer();
  const isDrawerOpen = wantsDrawer && !isWide && pathname === '/';
  useBackButton(isDrawerOpen, () => setDrawer(false));
  useAskForKeys();
  useReturnToSignIn();
  useNotifications();
  useCommands();
  useShortcuts();
  useBackgroundSync();
  useDiscardAbandoned(place.id);
  const direction = useIsRtl() ? 'rtl' : 'ltr';
  const animation = useIsMotionReduced() || isWide ? 'none' : 'default';
  const isAboutNotes = ABOUT_NOTES.includes(pathname);
  useFollowAddress(pathname, place);
  const workspace = useWorkspace();
  const { showsTabs, sidebarWidth, listWidth } = usePaneWidths(pathname);
  const divider = (label: string, width: number, key: 'sidebarWidth' | 'listWidth') => (
    <Divider
      {...{ label, width }}
      min={size.narrowestPane}
      max={size.widestPane}
      onResize={(resized) => workspace.update({ [key]: resized })}
    />
  );

  return (
    <Drawer
      open={isDrawerOpen}
      onOpen={() => setDrawer(true)}
      onClose={() => setDrawer(false)}
      direction={direction}
      drawerType={isWide ? 'permanent' : 'front'}
      swipeEnabled={pathname === '/'}
      drawerStyle={[styles.sidebar, { width: isWide ? sidebarWidth : size.drawer }]}
      overlayStyle={styles.scrim}
      overlayAccessibilityLabel={t('common.close')}
      renderDrawerContent={() => (
        <Offstage isHidden={isWide ? sidebarWidth === 0 : !isDrawerOpen}>
          <Sidebar place={isAboutNotes ? place : null} />
        </Offstage>
      )}
    >
      <View style={styles.panes}>
        {sidebarWidth > 0 && divider(t('workspace.sidebarWidth'), sidebarWidth, 'sidebarWidth')}
        {isAboutNotes && listWidth > 0 && (
          <>
            <View style={{ width: listWidth }}>
              <Contained subject={JSON.stringify(listOf(place))} frame={inPane}>
                <NoteList place={place} />
              </Contained>
            </View>
            {divider(t('workspace.listWidth'), listWidth, 'listWidth')}
          </>
        )}
        {showsTabs && <OpenNotes place={place} />}
        <View style={showsTabs ? styles.hidden : styles.screen}>
          <Stack screenOptions={{ headerShown: false, animation }} screenLayout={containScreen} />
        </View>
        <WarmUp />
      </View>
    </Drawer>
  );
}

const useStyles = themedStyles((colors) => ({
  sidebar: { backgroundColor: colors.inset, overflow: 'hidden' },
  scrim: { backgroundColor: colors.scrim },
  panes: { flex: 1, flexDirection: 'row' },
  hidden: { display: 'none' },
  screen: { flex: 1 },
}));
