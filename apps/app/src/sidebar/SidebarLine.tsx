import { CONFLICTS_NOTEBOOK_ID } from '@shn/core';
import { createContext, memo, use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { useDrawer } from '../navigation/drawer';
import { showBoard } from '../navigation/places';
import { useNoteCount } from '../note-list/queries';
import { IconButton } from '../ui/IconButton';
import { ListHeading } from '../ui/ListHeading';
import { indentOf } from '../ui/Row';
import { secondaryPress } from '../ui/secondary-press';
import type { Line } from './lines';
import { PlaceRow } from './PlaceRow';

type LineProps = Line & {
  onMenu: (line: Line, event: GestureResponderEvent) => void;
  onFold: (notebookId: string) => void;
};
type Props = LineProps & { isActive: boolean };
type PropsOf<Kind> = Extract<Props, { kind: Kind }>;

/** The id of the line whose list is shown. As a prop, it would redraw every line when it changed. */
export const ActiveLineContext = createContext<string | undefined>(undefined);

export function SidebarLine(line: LineProps): ReactNode {
  return <LineOfKind {...line} isActive={use(ActiveLineContext) === line.id} />;
}

const LineOfKind = memo(function LineOfKind(line: Props): ReactNode {
  switch (line.kind) {
    case 'notebook':
      return <NotebookRow {...line} />;
    case 'search':
      return <SearchRow {...line} />;
    case 'tag':
      return <TagRow {...line} />;
    case 'heading':
      return <Heading {...line} />;
    case 'group':
      return <GroupHeading {...line} />;
  }
});

const placeProps = (line: PropsOf<'notebook' | 'search' | 'tag'>) => ({
  isActive: line.isActive,
  ...secondaryPress((event) => line.onMenu(line, event)),
});

function NotebookRow(line: PropsOf<'notebook'>) {
  const { id, title, path, noteCount, spaceId } = line.notebook;
  const depth = path.length - 1;
  const icon = id === CONFLICTS_NOTEBOOK_ID ? 'conflict' : 'notebook';
  return (
    <View>
      <PlaceRow
        to={{ notebook: id }}
        // A parent's icon is the button that folds it, drawn on top.
        icon={line.fold ? 'blank' : icon}
        title={title}
        count={noteCount}
        isShared={spaceId === id}
        depth={depth}
        {...placeProps(line)}
      />
      {line.fold && <FoldButton {...line} />}
    </View>
  );
}

function FoldButton({
  notebook: { id, title, path },
  fold,
  isActive,
  onFold,
}: PropsOf<'notebook'>) {
  const { t } = useTranslation();
  const isCollapsed = fold === 'collapsed';
  return (
    <IconButton
      icon={isCollapsed ? 'collapsed' : 'expanded'}
      label={t(isCollapsed ? 'notebooks.expand' : 'notebooks.collapse', { title })}
      color={isActive ? 'accent' : 'muted'}
      onPress={() => onFold(id)}
      style={[styles.fold, { start: indentOf(path.length - 1) }]}
    />
  );
}

function SearchRow(line: PropsOf<'search'>) {
  const { title, query } = line.saved;
  const count = useNoteCount({ kind: 'search', text: query });
  return (
    <PlaceRow
      to={{ search: query }}
      icon="savedSearch"
      {...{ title, count }}
      {...placeProps(line)}
    />
  );
}

function TagRow(line: PropsOf<'tag'>) {
  const { id, noteCount } = line.tag;
  return (
    <PlaceRow
      to={{ tag: id }}
      icon="tag"
      title={line.label}
      depth={line.depth}
      count={noteCount}
      {...placeProps(line)}
    />
  );
}

function Heading({ of }: PropsOf<'heading'>) {
  return <ListHeading title={useTranslation().t(of)} />;
}

function GroupHeading({ group }: PropsOf<'group'>) {
  const { t } = useTranslation();
  const setDrawer = useDrawer();
  const openBoard = () => {
    setDrawer(false);
    showBoard({ group });
  };
  return (
    <ListHeading title={group}>
      <IconButton icon="board" label={t('boards.ofGroup', { group })} onPress={openBoard} />
    </ListHeading>
  );
}

const styles = StyleSheet.create({ fold: { position: 'absolute', top: 0, bottom: 0 } });
