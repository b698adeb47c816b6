import { usePathname } from 'expo-router';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { useCore } from '../core/hooks';
import { oneLine, usePrompt } from '../dialogs/prompt';
import { Completions } from '../search/Completions';
import { useSavedSearches } from '../search/queries';
import { SearchBox } from '../search/SearchBox';
import { IconButton } from '../ui/IconButton';
import { useBackButton } from '../ui/use-back-button';

export function SearchField({
  text,
  onChange,
  seek,
}: {
  /** Each new value puts the cursor in the field. */
  seek?: string;
  text: string;
  onChange: (text: string) => void;
}): ReactNode {
  const { t } = useTranslation();
  const { search } = useCore();
  const prompt = usePrompt();
  const saved = useSavedSearches();
  const input = useRef<TextInput>(null);
  // It stays after a blur, since pressing a completion or a result is one.
  const [isInUse, setInUse] = useState(false);
  useEffect(() => {
    if (seek) input.current?.focus();
  }, [seek]);
  const canSave = !!text.trim() && !saved.some(({ query }) => query === text.trim());
  const save = () =>
    void prompt({
      title: t('search.save'),
      action: t('common.save'),
      fields: oneLine(t, text.trim()),
      submit: ({ text: title }) => search.save(title, text),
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
  // Back first leaves the note that the search found.
  useBackButton(usePathname() === '/' && (!!text || isInUse), clear);

  return (
    <>
      <SearchBox
        ref={input}
        label={t('list.search')}
        value={text}
        onChangeText={onChange}
        onFocus={() => setInUse(true)}
      >
        {canSave && <IconButton icon="saveSearch" label={t('search.save')} onPress={save} />}
        {(!!text || isInUse) && (
          <IconButton icon="close" label={t('list.clearSearch')} onPress={clear} />
        )}
      </SearchBox>
      {isInUse && <Completions text={text} onChoose={complete} />}
    </>
  );
}
