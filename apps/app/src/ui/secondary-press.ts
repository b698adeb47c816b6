import type { GestureResponderEvent } from 'react-native';

type Handler = (event: GestureResponderEvent) => void;

/** Props for a long press, and for its twin on the web, a right click. */
export function secondaryPress(
  handler: Handler,
  onLongPress: Handler = handler,
): { onLongPress: Handler; onContextMenu: Handler } {
  return {
    onLongPress,
    onContextMenu(event) {
      event.preventDefault();
      // A finger held down sends this too, after the long press.
      if ((event.nativeEvent as { pointerType?: string }).pointerType !== 'touch') handler(event);
    },
  };
}

/** Props for a press of a mouse's wheel. */
export function middlePress(action: () => void): {
  onAuxClick: (event: { button: number }) => void;
} {
  return {
    onAuxClick({ button }) {
      if (button === 1) action();
    },
  };
}
