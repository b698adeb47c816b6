import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { host } from '../platform/host';
import { size, space } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  label: string;
  /** `blank` keeps an icon's room. */
  icon?: IconName | 'blank';
  detail?: string;
  /** At the far end, such as a count or a tick. */
  trailing?: ReactNode;
  /** Levels of nesting. */
  depth?: number;
  isDanger?: boolean;
}

/** Past this depth, names would have no room left. */
const DEEPEST_INDENT = 5;

export const indentOf = (depth: number): number => Math.min(depth, DEEPEST_INDENT) * space.lg;

/** A pressable line in a sidebar, menu or list of settings. */
export function Row({
  label,
  icon,
  detail,
  trailing,
  depth = 0,
  isDanger,
  style,
  ...props
}: Props): ReactNode {
  const tint = isDanger ? 'danger' : props.isActive ? 'accent' : undefined;
  const paddingStart = space.md + indentOf(depth);
  return (
    <Touchable {...props} style={[styles.row, { paddingStart }, style]}>
      {icon && (
        <View style={styles.icon}>
          {icon !== 'blank' && <Icon name={icon} color={tint} size={size.rowIcon} />}
        </View>
      )}
      <View style={styles.text}>
        <Text variant={host.hasMouse ? 'small' : 'body'} color={tint} numberOfLines={2}>
          {label}
        </Text>
        {!!detail && (
          <Text variant="small" color="muted">
            {detail}
          </Text>
        )}
      </View>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingEnd: space.md,
    paddingVertical: host.hasMouse ? space.xs : space.sm,
  },
  icon: { width: size.icon, alignItems: 'center' },
  text: { flex: 1 },
});
