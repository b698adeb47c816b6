import type { EditorCommand } from '@shn/editor/contract';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View, type GestureResponderEvent } from 'react-native';
import { host } from '../platform/host';
import { themedStyles, useIsWide } from '../theme/theme';
import { size, space } from '../theme/tokens';
import { IconButton } from '../ui/IconButton';

const GROUPS = [
  ['heading', 'bold', 'italic'],
  ['attachment', 'drawing', 'noteLink'],
  ['task', 'list', 'numberedList', 'outdent', 'indent', 'quote'],
  ['link', 'table', 'code', 'formula', 'diagram'],
  ['undo', 'redo'],
] as const satisfies (EditorCommand | 'attachment' | 'drawing')[][];

export type Tool = (typeof GROUPS)[number][number];

/** A keyboard has Tab for these. */
const ONLY_FOR_TOUCH: Tool[] = ['indent', 'outdent'];
/** Everyone knows their keys, so they give way in a window that is narrower than `ROOM_FOR_ALL`. */
const DISPENSABLE: Tool[] = ['bold', 'italic', 'undo', 'redo'];
const ROOM_FOR_ALL = 1160;

/** On the web a press would take the focus, and with it the keyboard, from the text. */
const KEEP_FOCUS = { onMouseDown: (event: GestureResponderEvent) => event.preventDefault() };

export const Toolbar = memo(function Toolbar({
  onTool,
}: {
  onTool: (tool: Tool, event: GestureResponderEvent) => void;
}): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const isWide = useIsWide();
  // A finger swipes along the tools. For a mouse they move closer together until all are in view.
  const isFitted = isWide && host.hasMouse;
  const isTight = useWindowDimensions().width < ROOM_FOR_ALL;
  const leftOut = isFitted ? [...ONLY_FOR_TOUCH, ...(isTight ? DISPENSABLE : [])] : [];
  const buttons = GROUPS.flatMap((tools) =>
    tools
      .filter((tool) => !leftOut.includes(tool))
      .map((tool, index) => (
        <IconButton
          key={tool}
          icon={tool}
          label={t(`editor.tools.${tool}`)}
          onPress={(event) => onTool(tool, event)}
          style={[isFitted && styles.fitted, index === 0 && tools !== GROUPS[0] && styles.apart]}
        />
      )),
  );
  return (
    <View role="toolbar" aria-label={t('editor.toolbar')} style={styles.bar} {...KEEP_FOCUS}>
      {isFitted ? (
        <View style={styles.tools}>{buttons}</View>
      ) : (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="always"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.tools}
        >
          {buttons}
        </ScrollView>
      )}
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  bar: { borderTopWidth: 1, borderColor: colors.line },
  tools: { flexGrow: 1, flexDirection: 'row', justifyContent: 'center', padding: space.xs },
  fitted: { flexBasis: size.target, flexShrink: 1, minWidth: 0 },
  apart: { marginStart: space.sm },
}));
