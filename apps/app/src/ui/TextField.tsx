import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { themedStyles, useTheme } from '../theme/theme';
import { radius, size, space, type } from '../theme/tokens';
import { Text } from './Text';

/** For addresses, passwords and queries, which a keyboard must not improve. */
export const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;

interface Props extends TextInputProps {
  label: string;
  hint?: string;
  error?: string;
  ref?: Ref<TextInput>;
}

export function TextField({ label, hint, error, ...props }: Props): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setFocused] = useState(false);
  const note = error ?? hint;
  return (
    <View style={styles.field}>
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.muted}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        {...props}
        style={[styles.input, isFocused && styles.focused, !!error && styles.invalid]}
      />
      {!!note && (
        <Text variant="small" color={error ? 'danger' : 'muted'} role={error ? 'alert' : undefined}>
          {note}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  field: { gap: space.xs },
  input: {
    fontSize: type.body.fontSize,
    minHeight: size.target,
    paddingHorizontal: space.md,
    borderRadius: radius.sm,
    borderWidth: 1.5,
    borderColor: colors.line,
    backgroundColor: colors.inset,
    color: colors.text,
  },
  focused: { borderColor: colors.accent },
  // The border alone would look much like focus.
  invalid: { borderColor: colors.danger, backgroundColor: colors.dangerWash },
}));
