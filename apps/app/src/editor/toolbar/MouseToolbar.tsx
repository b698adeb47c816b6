import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { size, space } from '../../theme/tokens';
import { IconButton } from '../../ui/IconButton';
import { TOOL_GROUPS, type OnTool, type Tool } from './tools';
import { ToolStrip } from './ToolStrip';

/** Everyone knows their keys, so they give way in a strip that is narrower than `ROOM_FOR_ALL`. */
const DISPENSABLE: Tool[] = ['bold', 'italic', 'undo', 'redo'];
const ROOM_FOR_ALL = 560;

/** The tools keep their places, and move closer together until all are in view. */
export const MouseToolbar = memo(function MouseToolbar({ onTool }: { onTool: OnTool }): ReactNode {
  const { t } = useTranslation();
  const [isTight, setTight] = useState(false);
  const leftOut = isTight ? DISPENSABLE : [];
  return (
    <ToolStrip onLayout={({ nativeEvent }) => setTight(nativeEvent.layout.width < ROOM_FOR_ALL)}>
      {TOOL_GROUPS.flatMap((tools, group) =>
        tools
          .filter((tool) => !leftOut.includes(tool))
          .map((tool, index) => (
            <IconButton
              key={tool}
              icon={tool}
              label={t(`editor.tools.${tool}`)}
              onPress={(event) => onTool(tool, event)}
              style={[styles.tool, index === 0 && group > 0 && styles.apart]}
            />
          )),
      )}
    </ToolStrip>
  );
});

const styles = StyleSheet.create({
  tool: { flexBasis: size.target, flexShrink: 1, minWidth: 0 },
  apart: { marginStart: space.sm },
});
