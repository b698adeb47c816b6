import { CONFLICTS_NOTEBOOK_ID } from '@shn/core';
import { createContext, memo, use, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { useNoteCount } from '../note-list/queries';
import { dragging } from '../notebooks/dragged';
import { indentOf } from '../ui/Row';
import { secondaryPress } from '../ui/secondary-press';
import { DropZone, type Drops } from './DropZone';
import { FoldButton } from './FoldButton';
import type { Line } from './lines';
import { PlaceRow } from './PlaceRow';
import { SectionHeading } from './SectionHeading';

export interface LineActions extends Drops {
  openMenu: (line: Line, event: GestureResponderEvent) => void;
  toggleFold: (line: Line) => void;
}

type LineProps = Line & { actions: LineActions };
type Props = LineProps & { isActive: boolean };

/** The id of the item whose list is shown. As a prop, it would redraw every line when it changed. */
export const ActiveLineContext = createContext<string | undefined>(undefined);

export function SidebarLine(line: LineProps): ReactNode {
  const itemId = line.kind === 'notebook' ? line.notebook.id : line.id;
  return <LineOfKind {...line} isActive={use(ActiveLineContext) === itemId} />;
}

const LineOfKind = memo(function LineOfKind(line: Props): ReactNode {
  return (
    <DropZone line={line} drops={line.actions}>
      <Content {...line} />
    </DropZone>
  );
});

function Content(line: Props): ReactNode {
  switch (line.kind) {
    case 'notebook': {
      const { notebook, depth } = line;
      const { id, title, noteCount, spaceId } = notebook;
      return (
        <TreeRow
          {...{ line, title, depth }}
          ref={dragging.source(() => ({ notebook }))}
          to={{ notebook: id }}
          icon={id === CONFLICTS_NOTEBOOK_ID ? 'conflict' : 'notebook'}
          count={noteCount}
          isShared={spaceId === id}
        />
      );
    }
    case 'tag': {
      const { tag, label, depth } = line;
      return (
        <TreeRow
          {...{ line, depth }}
          to={{ tag: tag.id }}
          icon="tag"
          title={label}
          count={tag.noteCount}
        />
      );
    }
    case 'search':
      return <SearchRow {...line} />;
    case 'heading':
    case 'notebooks heading':
    case 'group':
      return <SectionHeading line={line} onFold={() => line.actions.toggleFold(line)} />;
  }
}

function SearchRow(line: Extract<Props, { kind: 'search' }>) {
  const { title, query } = line.saved;
  const count = useNoteCount({ kind: 'search', text: query });
  return <TreeRow {...{ line, title, count }} to={{ search: query }} icon="savedSearch" />;
}

function TreeRow({ line, ...row }: ComponentProps<typeof PlaceRow> & { line: Props }) {
  const { fold, isActive, actions } = line;
  const keys = {
    onKeyDown({ key }: { key: string }) {
      if (fold && key === (fold === 'collapsed' ? 'ArrowRight' : 'ArrowLeft'))
        actions.toggleFold(line);
    },
  };
  return (
    <View {...keys}>
      <PlaceRow
        {...row}
        // A parent's icon is the button that folds it, drawn on top.
        icon={fold ? 'blank' : row.icon}
        isActive={isActive}
        {...secondaryPress((event) => actions.openMenu(line, event))}
      />
      <FoldButton
        {...{ fold, isActive }}
        title={row.title}
        onPress={() => actions.toggleFold(line)}
        style={[styles.fold, { start: indentOf(row.depth ?? 0) }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({ fold: { position: 'absolute', top: 0, bottom: 0 } });
