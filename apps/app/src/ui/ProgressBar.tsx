import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../theme/theme';
import { radius, space } from '../theme/tokens';

/** `done` runs from 0 to 1. */
export function ProgressBar({ label, done }: { label: string; done: number }): ReactNode {
  const styles = useStyles();
  const percent = Math.floor(100 * Math.min(done, 1)) || 0;
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.done, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    height: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.line,
    overflow: 'hidden',
  },
  done: { flex: 1, backgroundColor: colors.accent },
}));
