import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../theme/theme';
import { radius, space } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { withTooltip } from './tooltip';
import { Touchable } from './Touchable';

interface Props<Value> {
  label: string;
  /** An option with an icon shows only that. */
  options: { value: Value; label: string; icon?: IconName }[];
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
  const hasWords = options.some(({ icon }) => !icon);
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, hasWords && styles.framed]}>
      {options.map((option) => {
        const isChosen = option.value === value;
        const color = isChosen ? 'accent' : 'muted';
        return (
          <Touchable
            key={option.value}
            ref={withTooltip(option.label)}
            role="radio"
            aria-label={option.label}
            aria-checked={isChosen}
            isActive={isChosen}
            onPress={() => onChange(option.value)}
            style={[styles.option, hasWords && styles.stretched]}
          >
            {option.icon ? (
              <Icon name={option.icon} color={color} />
            ) : (
              <Text variant="label" color={color}>
                {option.label}
              </Text>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  group: { flexDirection: 'row' },
  framed: { borderWidth: 1, borderColor: colors.line, borderRadius: radius.sm + 2, padding: 2 },
  option: { alignItems: 'center', justifyContent: 'center' },
  stretched: { flex: 1, paddingHorizontal: space.sm },
}));
