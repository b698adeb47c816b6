import { useCallback, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, type GestureResponderEvent } from 'react-native';
import { useSettings } from '../core/hooks';
import { useMenu, type MenuItem } from '../dialogs/menu';
import { scopeOf, type Place } from '../navigation/places';
import { useNotebookActions } from '../notebooks/use-notebook-actions';
import { host } from '../platform/host';
import { useSavedSearches } from '../search/queries';
import { useSavedSearchMenu } from '../search/use-saved-search-menu';
import { useTag } from '../tags/queries';
import { useTagMenu } from '../tags/use-tag-menu';
import { space } from '../theme/tokens';
import { arrowKeys } from '../ui/arrow-keys';
import { useHandler } from '../ui/use-handler';
import { FixedPlaces } from './FixedPlaces';
import { useLines, type Line } from './lines';
import { ActiveLineContext, SidebarLine } from './SidebarLine';
import { useDrops } from './use-drops';
import { useToggleInSetting } from './use-toggle-in-setting';

/** There may be thousands of notebooks and tags, so only those near the view are drawn. */
export function Places({ place }: { place: Place | null }): ReactNode {
  const { t } = useTranslation();
  const searches = useSavedSearches();
  const { pinnedNotebookIds } = useSettings();
  const toggleIn = useToggleInSetting();
  const { accepts, drop } = useDrops();
  const notebookActions = useNotebookActions();
  const searchMenu = useSavedSearchMenu();
  const tagMenu = useTagMenu();
  const menu = useMenu();
  const [current, tagId] = [place && scopeOf(place).kind, useTag(place?.tag)?.id];
  const saved = searches.find(({ query }) => query === place?.search);
  const header = useMemo(() => <FixedPlaces current={current} />, [current]);
  const lines = useLines(tagId);

  const pinning = (id: string): MenuItem => {
    const change = pinnedNotebookIds.includes(id) ? 'unpin' : 'pin';
    return {
      label: t(`note.${change}`),
      icon: change,
      run: () => toggleIn('pinnedNotebookIds', id),
    };
  };
  const openMenu = useHandler((line: Line, event: GestureResponderEvent) => {
    if (line.kind === 'notebook') {
      const { notebook } = line;
      menu(notebook.title, [pinning(notebook.id), ...notebookActions.menuItems(notebook)], event);
    }
    if (line.kind === 'search') menu(line.saved.title, searchMenu(line.saved), event);
    if (line.kind === 'tag') menu(line.tag.title, tagMenu(line.tag), event);
  });
  const toggleFold = useHandler(({ kind, id }: Line) =>
    toggleIn(kind === 'notebook' ? 'collapsedNotebookIds' : 'foldedLines', id),
  );
  const actions = useMemo(
    () => ({ openMenu, toggleFold, accepts, drop }),
    [openMenu, toggleFold, accepts, drop],
  );
  const renderLine = useCallback(
    ({ item }: { item: Line }) => <SidebarLine {...item} actions={actions} />,
    [actions],
  );

  // Unlike FlashList, this keeps its rows in order for the Tab key and for screen readers.
  return (
    <ActiveLineContext value={place?.notebook ?? tagId ?? saved?.id}>
      <FlatList
        role="navigation"
        aria-label={t('places.sidebar')}
        ListHeaderComponent={header}
        data={lines}
        renderItem={renderLine}
        {...arrowKeys.within}
        initialNumToRender={host.hasMouse ? 20 : 12}
        windowSize={5}
        contentContainerStyle={styles.places}
      />
    </ActiveLineContext>
  );
}

const styles = StyleSheet.create({
  places: { paddingHorizontal: space.sm, paddingBottom: space.lg },
});
