import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { size, space, type ColorName } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  icon: IconName;
  label: string;
  color?: ColorName;
}

/** A small fact that can be pressed to change it. */
export function Chip({ icon, label, color = 'muted', ...props }: Props): ReactNode {
  return (
    <Touchable {...props} style={styles.chip}>
      <Icon name={icon} color={color} size={size.smallIcon} />
      <Text variant="small" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
  },
  label: { flexShrink: 1 },
});
