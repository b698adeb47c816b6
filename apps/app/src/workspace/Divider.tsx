import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useIsRtl } from '../i18n/direction';
import { themedStyles } from '../theme/theme';
import { space } from '../theme/tokens';

interface Props {
  label: string;
  /** Of the pane before it, in points. */
  width: number;
  min: number;
  max: number;
  onResize: (width: number) => void;
}

const KEY_STEPS: Partial<Record<string, number>> = { ArrowLeft: -space.lg, ArrowRight: space.lg };
const GRIP = space.sm;
const FOR_BROWSERS: object = { cursor: 'col-resize', touchAction: 'none', userSelect: 'none' };

/** The line between two panes. Dragging it, or the arrow keys, resize the one before it. */
export function Divider({ label, width, min, max, onResize }: Props): ReactNode {
  const styles = useStyles();
  const direction = useIsRtl() ? -1 : 1;
  const start = useRef({ width, x: 0 });
  const [isHovered, setHovered] = useState(false);
  const resize = (from: number, by: number) =>
    onResize(Math.round(Math.min(max, Math.max(min, from + by * direction))));
  const keys = {
    onKeyDown({ key }: { key: string }) {
      const step = KEY_STEPS[key];
      if (step) resize(width, step);
    },
  };

  return (
    <View style={styles.line}>
      <View
        role="separator"
        tabIndex={0}
        aria-label={label}
        aria-valuenow={Math.round(width)}
        aria-valuemin={min}
        aria-valuemax={Math.round(max)}
        // A pointer leaves so thin a grip with its first move, so the drag starts with the press.
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={({ nativeEvent }) =>
          void (start.current = { width, x: nativeEvent.pageX })
        }
        onResponderMove={({ nativeEvent }) =>
          resize(start.current.width, nativeEvent.pageX - start.current.x)
        }
        onPointerEnter={() => setHovered(true)}
        onPointerLeave={() => setHovered(false)}
        {...keys}
        style={[styles.grip, FOR_BROWSERS, isHovered && styles.lit]}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  line: { width: 1, zIndex: 1, backgroundColor: colors.line },
  grip: { position: 'absolute', top: 0, bottom: 0, start: -GRIP / 2, width: GRIP + 1 },
  lit: { backgroundColor: colors.pressed },
}));
