import type { ReactNode, Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useIsRtl } from '../i18n/direction';
import { themedStyles, useTheme } from '../theme/theme';
import { radius, size, space, type } from '../theme/tokens';
import { Icon } from '../ui/Icon';
import { VERBATIM } from '../ui/TextField';

interface Props extends TextInputProps {
  label: string;
  ref?: Ref<TextInput>;
}

/** Its children are buttons at the far end. */
export function SearchBox({ label, children, ...input }: Props): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const isRtl = useIsRtl();
  return (
    <View style={styles.field}>
      <Icon name="search" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        {...VERBATIM}
        enterKeyHint="search"
        {...input}
        style={[styles.input, isRtl && styles.atRight]}
      />
      {children}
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
  atRight: { textAlign: 'right' },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: Math.max(size.row, space.xxl + space.xs),
    fontSize: type.body.fontSize,
    color: colors.text,
  },
}));
