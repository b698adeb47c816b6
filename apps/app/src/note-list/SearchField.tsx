import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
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
  return (
    <View style={styles.field}>
      <Icon name="search" />
      <TextInput
        role="searchbox"
        aria-label={t('list.search')}
        placeholder={t('list.search')}
        placeholderTextColor={colors.muted}
        value={text}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {!!text && (
        <IconButton icon="close" label={t('list.clearSearch')} onPress={() => onChange('')} />
      )}
    </View>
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
