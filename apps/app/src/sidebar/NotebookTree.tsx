import { CONFLICTS_NOTEBOOK_ID, type Notebook } from '@shn/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCore, useSettings } from '../core/hooks';
import { useAttempt } from '../core/use-attempt';
import { useMenu } from '../dialogs/menu';
import { useNotebookActions } from '../notebooks/use-notebook-actions';
import { secondaryPress } from '../ui/secondary-press';
import { IconButton } from '../ui/IconButton';
import { indentOf } from '../ui/Row';
import { PlaceRow } from './PlaceRow';

export function NotebookTree({
  notebooks,
  activeId,
}: {
  notebooks: Notebook[];
  activeId?: string;
}): ReactNode {
  const [{ t }, { settings }, attempt] = [useTranslation(), useCore(), useAttempt()];
  const [menu, actions] = [useMenu(), useNotebookActions()];
  const collapsed = new Set(useSettings().collapsedNotebookIds);
  const parents = new Set(notebooks.map(({ parentId }) => parentId));
  const hidden = new Set<string>();
  for (const { id, parentId } of notebooks) {
    if (parentId && (collapsed.has(parentId) || hidden.has(parentId))) hidden.add(id);
  }

  const toggle = (id: string) => {
    const others = [...collapsed].filter((other) => other !== id);
    attempt(() =>
      settings.update({ collapsedNotebookIds: collapsed.has(id) ? others : [...others, id] }),
    );
  };

  return notebooks
    .filter(({ id }) => !hidden.has(id))
    .map((notebook) => {
      const { id, title, path, noteCount } = notebook;
      const [depth, isParent, isCollapsed] = [path.length - 1, parents.has(id), collapsed.has(id)];
      const icon = id === CONFLICTS_NOTEBOOK_ID ? 'conflict' : 'notebook';
      return (
        <View key={id}>
          <PlaceRow
            to={{ notebook: id }}
            // A parent's icon is the button that folds it, drawn on top.
            icon={isParent ? 'blank' : icon}
            title={title}
            count={noteCount}
            depth={depth}
            isActive={id === activeId}
            {...secondaryPress((event) => menu(title, actions.menuItems(notebook), event))}
          />
          {isParent && (
            <IconButton
              icon={isCollapsed ? 'collapsed' : 'expanded'}
              label={t(isCollapsed ? 'notebooks.expand' : 'notebooks.collapse', { title })}
              color={id === activeId ? 'accent' : 'muted'}
              onPress={() => toggle(id)}
              style={[styles.fold, { start: indentOf(depth) }]}
            />
          )}
        </View>
      );
    });
}

const styles = StyleSheet.create({ fold: { position: 'absolute', top: 0, bottom: 0 } });
