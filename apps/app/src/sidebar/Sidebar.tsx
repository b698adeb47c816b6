import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useNoteCount } from '../note-list/queries';
import { useNotebooks } from '../notebooks/queries';
import { useNotebookActions } from '../notebooks/use-notebook-actions';
import { SavedSearches } from '../search/SavedSearches';
import { useDrawer } from '../shell/drawer';
import { scopeOf, type Place } from '../shell/places';
import { SyncStatusButton } from '../sync/SyncStatus';
import { themedStyles } from '../theme/theme';
import { size, space } from '../theme/tokens';
import { IconButton } from '../ui/IconButton';
import { Logo } from '../ui/Logo';
import { Pane } from '../ui/Pane';
import { Text } from '../ui/Text';
import { NotebookTree } from './NotebookTree';
import { PlaceRow } from './PlaceRow';
import { ScreenRows } from './ScreenRows';
import { SidebarHeading } from './SidebarHeading';
import { TagRows } from './TagRows';

/** `place` is null on a screen that belongs to no list. */
export function Sidebar({ place }: { place: Place | null }): ReactNode {
  const [styles, { t }, setDrawer] = [useStyles(), useTranslation(), useDrawer()];
  const [notebooks, notebookActions] = [useNotebooks(), useNotebookActions()];
  const [all, unfiled, trashed] = [
    useNoteCount({ kind: 'all' }),
    useNoteCount({ kind: 'unfiled' }),
    useNoteCount({ kind: 'trash' }),
  ];
  const shared = useNoteCount({ kind: 'shared' });
  const current = place && scopeOf(place).kind;

  return (
    <Pane ground="inset">
      <View style={styles.brand}>
        <Logo size={space.xl} />
        <Text variant="strong">{t('common.appName')}</Text>
      </View>
      <ScrollView
        role="navigation"
        aria-label={t('places.sidebar')}
        contentContainerStyle={styles.places}
      >
        <PlaceRow
          to={{}}
          icon="allNotes"
          title={t('places.all')}
          count={all}
          isActive={current === 'all'}
        />
        {((!!unfiled && !!notebooks?.length) || current === 'unfiled') && (
          <PlaceRow
            to={{ view: 'unfiled' }}
            icon="unfiled"
            title={t('places.unfiled')}
            count={unfiled}
            isActive={current === 'unfiled'}
          />
        )}
        <ScreenRows />
        {(!!shared || current === 'shared') && (
          <PlaceRow
            to={{ view: 'shared' }}
            icon="people"
            title={t('places.shared')}
            count={shared}
            isActive={current === 'shared'}
          />
        )}
        <PlaceRow
          to={{ view: 'trash' }}
          icon="trash"
          title={t('places.trash')}
          count={trashed}
          isActive={current === 'trash'}
        />

        <SidebarHeading title={t('notebooks.heading')}>
          <IconButton
            icon="add"
            label={t('notebooks.new')}
            onPress={() => notebookActions.create()}
          />
        </SidebarHeading>
        {notebooks?.length === 0 && (
          <Text variant="small" color="muted" style={styles.hint}>
            {t('notebooks.none')}
          </Text>
        )}
        <NotebookTree notebooks={notebooks ?? []} activeId={place?.notebook} />

        <SavedSearches activeQuery={place?.search} />

        <TagRows activeId={place?.tag} />
      </ScrollView>
      <View style={styles.footer}>
        <SyncStatusButton />
        <IconButton
          icon="settings"
          label={t('settings.title')}
          onPress={() => {
            setDrawer(false);
            router.navigate('/settings');
          }}
        />
      </View>
    </Pane>
  );
}

const useStyles = themedStyles((colors) => ({
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm + 2,
    minHeight: size.bar,
    paddingHorizontal: space.lg + 2,
  },
  places: { paddingHorizontal: space.sm, paddingBottom: space.lg },
  hint: { paddingHorizontal: space.md },
  footer: { flexDirection: 'row', padding: space.sm, borderTopWidth: 1, borderColor: colors.line },
}));
