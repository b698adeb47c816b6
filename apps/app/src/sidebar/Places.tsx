import { useCallback, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, type GestureResponderEvent } from 'react-native';
import { useAttempt } from '../actions/use-attempt';
import { useCore, useSettings } from '../core/hooks';
import { useMenu } from '../dialogs/menu';
import { scopeOf, type Place } from '../navigation/places';
import { useNotebookActions } from '../notebooks/use-notebook-actions';
import { useSavedSearches } from '../search/queries';
import { useSavedSearchMenu } from '../search/use-saved-search-menu';
import { useTag } from '../tags/queries';
import { useTagMenu } from '../tags/use-tag-menu';
import { space } from '../theme/tokens';
import { useHandler } from '../ui/use-handler';
import { FixedPlaces } from './FixedPlaces';
import { useLines, type Line } from './lines';
import { ActiveLineContext, SidebarLine } from './SidebarLine';

/** There may be thousands of notebooks and tags, so only those near the view are drawn. */
export function Places({ place }: { place: Place | null }): ReactNode {
  const { t } = useTranslation();
  const { settings } = useCore();
  const searches = useSavedSearches();
  const { collapsedNotebookIds } = useSettings();
  const notebookActions = useNotebookActions();
  const searchMenu = useSavedSearchMenu();
  const tagMenu = useTagMenu();
  const menu = useMenu();
  const { attemptAlways } = useAttempt();
  const [current, tagId] = [place && scopeOf(place).kind, useTag(place?.tag)?.id];
  const saved = searches.find(({ query }) => query === place?.search);
  const header = useMemo(() => <FixedPlaces current={current} />, [current]);
  const lines = useLines(tagId);

  const onMenu = useHandler((line: Line, event: GestureResponderEvent) => {
    if (line.kind === 'notebook')
      menu(line.notebook.title, notebookActions.menuItems(line.notebook), event);
    if (line.kind === 'search') menu(line.saved.title, searchMenu(line.saved), event);
    if (line.kind === 'tag') menu(line.tag.title, tagMenu(line.tag), event);
  });
  const onFold = useHandler((id: string) => {
    const collapsed = new Set(collapsedNotebookIds);
    if (!collapsed.delete(id)) collapsed.add(id);
    attemptAlways(() => settings.update({ collapsedNotebookIds: [...collapsed] }));
  });
  const renderLine = useCallback(
    ({ item }: { item: Line }) => <SidebarLine {...item} onMenu={onMenu} onFold={onFold} />,
    [onMenu, onFold],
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
        initialNumToRender={12}
        windowSize={5}
        contentContainerStyle={styles.places}
      />
    </ActiveLineContext>
  );
}

const styles = StyleSheet.create({
  places: { paddingHorizontal: space.sm, paddingBottom: space.lg },
});
