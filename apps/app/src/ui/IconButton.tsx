import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { size, type ColorName } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { withTooltip } from './tooltip';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  icon: IconName;
  label: string;
  color?: ColorName;
  iconSize?: number;
}

export function IconButton({ icon, label, color, iconSize, style, ...props }: Props): ReactNode {
  return (
    <Touchable
      aria-label={label}
      ref={withTooltip(label)}
      {...props}
      style={[styles.button, style]}
    >
      <Icon name={icon} size={iconSize} color={color ?? (props.isActive ? 'accent' : 'muted')} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: size.target, alignItems: 'center', justifyContent: 'center' },
});
