import { useEffect, useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent, type ViewStyle } from 'react-native';
import { duration } from '../theme/tokens';
import { callOnJsThread, createShared, glide } from '../ui/motion/motion';
import type { PanProps, Shared } from '../ui/motion/types';
import { useHandler } from '../ui/use-handler';

interface Options {
  isAnimated: boolean;
  isLeaving: boolean;
  onDraggedAway: () => void;
  onOutOfSight: () => void;
}

interface Slide {
  /** How much of the sheet is below the window's edge, from 0 to 1. */
  sunk: Shared<number>;
  styleAt: (sunk: number) => Pick<ViewStyle, 'transform'>;
  onLayout: (event: LayoutChangeEvent) => void;
  enter: () => void;
  pan: Pick<PanProps, 'onMove' | 'onEnd'>;
}

/** A sheet goes when it is let go this far down, or at this many points a second. */
const FAR_ENOUGH = 1 / 3;
const FAST_ENOUGH = 800;

/** Moves a sheet in, out, and under a finger. */
export function useSlide({ isAnimated, isLeaving, ...events }: Options): Slide {
  const [sunk] = useState(() => createShared(isAnimated ? 1 : 0));
  const [height, setHeight] = useState(useWindowDimensions().height);
  const onDraggedAway = useHandler(events.onDraggedAway);
  const onOutOfSight = useHandler(events.onOutOfSight);
  const entering = isAnimated ? duration.enter : 0;

  const leave = useHandler(() =>
    isAnimated ? glide(sunk, 1, duration.leave, onOutOfSight) : onOutOfSight(),
  );
  useEffect(() => {
    if (isLeaving) leave();
  }, [isLeaving, leave]);

  return {
    sunk,
    styleAt: (part) => {
      'worklet';
      return { transform: [{ translateY: part * height }] };
    },
    onLayout: ({ nativeEvent }) => setHeight(nativeEvent.layout.height),
    enter() {
      if (!isLeaving) glide(sunk, 0, entering);
    },
    pan: {
      onMove: ({ moved }) => {
        'worklet';
        sunk.set(Math.max(0, Math.min(moved.y / height, 1)));
      },
      onEnd: ({ moved, downwardSpeed }, isReleased) => {
        'worklet';
        const isFar = moved.y > FAR_ENOUGH * height && downwardSpeed > -FAST_ENOUGH;
        const isFlung = moved.y > 0 && downwardSpeed > FAST_ENOUGH;
        if (isReleased && (isFar || isFlung)) callOnJsThread(onDraggedAway);
        else if (!isLeaving) glide(sunk, 0, entering);
      },
    },
  };
}
