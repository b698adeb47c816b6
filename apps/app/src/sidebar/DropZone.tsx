import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { dragging, type Dragged } from '../notebooks/dragged';
import { themedStyles } from '../theme/theme';
import { radius } from '../theme/tokens';
import type { Line } from './lines';

export interface Drops {
  accepts: (line: Line, dragged: Dragged) => boolean;
  drop: (line: Line, dragged: Dragged) => void;
}

interface Props {
  line: Line;
  drops: Drops;
  children: ReactNode;
}

export function DropZone({ line, drops, children }: Props): ReactNode {
  const styles = useStyles();
  const [isOver, setOver] = useState(false);
  const target = dragging.target({
    accepts: (dragged) => drops.accepts(line, dragged),
    onHover: setOver,
    onDrop: (dragged) => drops.drop(line, dragged),
  });
  return (
    <View ref={target} style={isOver && styles.over}>
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  over: { borderRadius: radius.sm, boxShadow: `inset 0 0 0 2px ${colors.accent}` },
}));
