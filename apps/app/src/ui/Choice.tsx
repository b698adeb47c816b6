import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../theme/theme';
import { radius, space } from '../theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** One of a few options, side by side. */
export function Choice<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isChosen}
            isActive={isChosen}
            onPress={() => onChange(option.value)}
            style={styles.option}
          >
            <Text variant="label" color={isChosen ? 'accent' : 'muted'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  group: {
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.sm + 2,
    padding: 2,
  },
  option: { alignItems: 'center', justifyContent: 'center', flex: 1, paddingHorizontal: space.sm },
}));
