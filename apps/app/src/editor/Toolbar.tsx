import type { EditorCommand } from '@shn/editor/contract';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View, type GestureResponderEvent } from 'react-native';
import { themedStyles, useIsWide } from '../theme/theme';
import { space } from '../theme/tokens';
import { IconButton } from '../ui/IconButton';

const GROUPS = [
  ['heading', 'bold', 'italic'],
  ['task', 'list', 'numberedList', 'outdent', 'indent', 'quote'],
  ['attachment', 'drawing', 'noteLink', 'link'],
  ['table', 'code', 'formula', 'diagram'],
  ['undo', 'redo'],
] as const satisfies (EditorCommand | 'attachment' | 'drawing')[][];

export type Tool = (typeof GROUPS)[number][number];

/** A keyboard has Tab for these. */
const ONLY_FOR_TOUCH: Tool[] = ['indent', 'outdent'];

/** On the web a press would take the focus, and with it the keyboard, from the text. */
const KEEP_FOCUS = { onMouseDown: (event: GestureResponderEvent) => event.preventDefault() };

export const Toolbar = memo(function Toolbar({
  onTool,
}: {
  onTool: (tool: Tool, event: GestureResponderEvent) => void;
}): ReactNode {
  const [styles, { t }, isWide] = [useStyles(), useTranslation(), useIsWide()];
  return (
    <View role="toolbar" aria-label={t('editor.toolbar')} style={styles.bar} {...KEEP_FOCUS}>
      <ScrollView
        horizontal={!isWide}
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={[styles.tools, isWide && styles.wrapped]}
      >
        {GROUPS.map((tools) => (
          <View key={tools[0]} style={styles.group}>
            {tools
              .filter((tool) => !isWide || !ONLY_FOR_TOUCH.includes(tool))
              .map((tool) => (
                <IconButton
                  key={tool}
                  icon={tool}
                  label={t(`editor.tools.${tool}`)}
                  onPress={(event) => onTool(tool, event)}
                />
              ))}
          </View>
        ))}
      </ScrollView>
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  bar: { borderTopWidth: 1, borderColor: colors.line },
  tools: { flexGrow: 1, justifyContent: 'center', gap: space.md, padding: space.xs },
  // A mouse cannot swipe sideways.
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 0, columnGap: 0 },
  group: { flexDirection: 'row' },
}));
