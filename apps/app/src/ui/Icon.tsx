import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsRtl } from '../i18n/direction';
import { useTheme } from '../theme/theme';
import { size, type ColorName } from '../theme/tokens';
import * as icons from './icons';

export type IconName = keyof typeof icons;

interface Props {
  name: IconName;
  color?: ColorName;
  size?: number;
  /** For an icon that says something which no text beside it does. */
  label?: string;
}

/** These point along the line of text. */
const DIRECTED = new Set<IconName>([
  ...(['back', 'next', 'previous', 'earlier', 'later', 'collapsed', 'signOut'] as const),
  ...(['undo', 'redo', 'indent', 'outdent', 'list', 'task', 'quote', 'panes'] as const),
]);

export const Icon = memo(function Icon({
  name,
  color = 'muted',
  size: points = size.icon,
  label,
}: Props): ReactNode {
  const Drawing = icons[name];
  const isMirrored = useIsRtl() && DIRECTED.has(name);
  return (
    <View
      style={isMirrored && styles.mirrored}
      {...(label
        ? { accessible: true, role: 'img', 'aria-label': label }
        : { 'aria-hidden': true })}
    >
      <Drawing color={useTheme().colors[color]} size={points} strokeWidth={1.8} />
    </View>
  );
});

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
