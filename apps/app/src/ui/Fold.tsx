import { useEffect, useState, type ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useIsMotionReduced } from './use-reduced-motion';

interface Props {
  isFolded: boolean;
  /** The height of what it holds, folded or not. */
  onHeight: (height: number) => void;
  children: ReactNode;
}

const DURATION_MS = 180;

/** Slides up out of the way, and gives its room to what follows. */
export function Fold({ isFolded, onHeight, children }: Props): ReactNode {
  const isMotionReduced = useIsMotionReduced();
  const [offset] = useState(() => new Animated.Value(0));
  const [height, setHeight] = useState(0);
  const [isAway, setAway] = useState(false);
  const [target, isGone] = [isFolded ? -height : 0, isFolded && isAway];

  useEffect(() => {
    if (!isFolded && !isAway) {
      offset.setValue(0);
      return;
    }
    const sliding = Animated.timing(offset, {
      toValue: target,
      duration: isMotionReduced ? 0 : DURATION_MS,
      useNativeDriver: false,
    });
    sliding.start(({ finished }) => {
      if (finished) setAway(isFolded);
    });
    return () => sliding.stop();
  }, [offset, target, isFolded, isAway, isMotionReduced]);

  return (
    // Once it is out of sight, neither the focus nor a screen reader can enter it.
    <View style={isGone ? styles.gone : styles.window}>
      <Animated.View
        style={{ marginTop: offset }}
        onLayout={({ nativeEvent: { layout } }) => {
          if (layout.height === 0) return;
          setHeight(layout.height);
          onHeight(layout.height);
        }}
      >
        {children}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({ window: { overflow: 'hidden' }, gone: { display: 'none' } });
