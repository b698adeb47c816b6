import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type GestureResponderEvent, type ViewProps } from 'react-native';
import { themedStyles } from '../../theme/theme';
import { space } from '../../theme/tokens';

/** On the web a press would take the focus, and with it the keyboard, from the text. */
const KEEP_FOCUS = { onMouseDown: (event: GestureResponderEvent) => event.preventDefault() };

/** The strip under a note's text that holds its tools. */
export function ToolStrip(props: Pick<ViewProps, 'children' | 'onLayout'>): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View
      role="toolbar"
      aria-label={t('editor.toolbar')}
      style={styles.strip}
      {...KEEP_FOCUS}
      {...props}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  strip: {
    flexDirection: 'row',
    justifyContent: 'center',
    padding: space.xs,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
}));
