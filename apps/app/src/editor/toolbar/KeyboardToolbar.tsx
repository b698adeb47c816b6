import type { TypingPlace } from '@shn/editor/contract';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { themedStyles } from '../../theme/theme';
import { space } from '../../theme/tokens';
import { IconButton } from '../../ui/IconButton';
import { TOOLS_AT, type OnTool } from './tools';
import { ToolStrip } from './ToolStrip';

interface Props {
  place: TypingPlace;
  onTool: OnTool;
  onDone: () => void;
}

/** Above a touch screen's keyboard. A finger swipes along the tools. */
export const KeyboardToolbar = memo(function KeyboardToolbar({
  place,
  onTool,
  onDone,
}: Props): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <ToolStrip>
      <ScrollView
        // Another kind of block starts with its own first tools in view.
        key={place}
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
      >
        {TOOLS_AT[place].map((tool) => (
          <IconButton
            key={tool}
            icon={tool}
            label={t(`editor.tools.${tool}`)}
            onPress={(event) => onTool(tool, event)}
          />
        ))}
      </ScrollView>
      <View style={styles.rule} />
      <IconButton icon="hideKeyboard" label={t('editor.hideKeyboard')} onPress={onDone} />
    </ToolStrip>
  );
});

const useStyles = themedStyles((colors) => ({
  rule: { width: 1, marginVertical: space.sm, backgroundColor: colors.line },
}));
