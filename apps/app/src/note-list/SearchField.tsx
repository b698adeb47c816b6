import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { useCore } from '../core/hooks';
import { usePrompt } from '../dialogs/prompt';
import { Completions } from '../search/Completions';
import { useSavedSearches } from '../search/queries';
import { themedStyles, useTheme } from '../theme/theme';
import { radius, size, space, type } from '../theme/tokens';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';

export function SearchField({
  text,
  onChange,
}: {
  text: string;
  onChange: (text: string) => void;
}): ReactNode {
  const [styles, { colors }, { t }] = [useStyles(), useTheme(), useTranslation()];
  const [{ search }, prompt, saved] = [useCore(), usePrompt(), useSavedSearches()];
  const input = useRef<TextInput>(null);
  // It stays after a blur, since pressing a completion or a result is one.
  const [isInUse, setInUse] = useState(false);
  const canSave = !!text.trim() && !saved.some(({ query }) => query === text.trim());
  const save = () =>
    prompt({
      ...{ title: t('search.save'), label: t('notebooks.name'), action: t('calendar.save') },
      initial: text.trim(),
      submit: (title) => search.save(title, text),
    });
  const complete = (completed: string) => {
    onChange(completed);
    input.current?.focus();
  };
  const clear = () => {
    onChange('');
    setInUse(false);
    input.current?.blur();
  };

  return (
    <>
      <View style={styles.field}>
        <Icon name="search" />
        <TextInput
          ref={input}
          role="searchbox"
          aria-label={t('list.search')}
          placeholder={t('list.search')}
          placeholderTextColor={colors.muted}
          value={text}
          onChangeText={onChange}
          onFocus={() => setInUse(true)}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          style={styles.input}
        />
        {canSave && <IconButton icon="saveSearch" label={t('search.save')} onPress={save} />}
        {(!!text || isInUse) && (
          <IconButton icon="close" label={t('list.clearSearch')} onPress={clear} />
        )}
      </View>
      {isInUse && <Completions text={text} onChoose={complete} />}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginHorizontal: space.lg,
    marginBottom: space.sm,
    paddingStart: space.md,
    borderRadius: radius.sm,
    backgroundColor: colors.inset,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.target,
    fontSize: type.body.fontSize,
    color: colors.text,
  },
}));
