import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { withTooltip } from './tooltip';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  icon: IconName;
  label: string;
  color?: ColorName;
}

export function IconButton({ icon, label, color, style, ...props }: Props): ReactNode {
  return (
    <Touchable
      aria-label={label}
      ref={withTooltip(label)}
      {...props}
      style={[styles.button, style]}
    >
      <Icon name={icon} color={color ?? (props.isActive ? 'accent' : 'muted')} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center', justifyContent: 'center' } });
