import { createContext, use, useSyncExternalStore, type ReactNode } from 'react';
import { View } from 'react-native';
import type {
  KeyboardAvoidingViewProps,
  KeyboardStickyViewProps,
} from 'react-native-keyboard-controller';
import { Store } from '../../src/ui/store';

/** From the bottom of the window, so it includes the bottom inset. */
export const keyboardHeight = new Store(0);

const HeightContext = createContext(0);

/** Outside it, nothing hears of the keyboard. */
export function KeyboardProvider({ children }: { children: ReactNode }): ReactNode {
  const height = useSyncExternalStore(keyboardHeight.subscribe, keyboardHeight.get);
  return <HeightContext value={height}>{children}</HeightContext>;
}

/** The library's sum, for a view that reaches the bottom of the window. */
export function KeyboardAvoidingView(props: KeyboardAvoidingViewProps): ReactNode {
  const { keyboardVerticalOffset = 0, behavior, style, ...view } = props;
  const height = use(HeightContext);
  const paddingBottom = height && Math.max(0, height + keyboardVerticalOffset);
  return <View {...view} style={[style, behavior === 'padding' && { paddingBottom }]} />;
}

export function KeyboardStickyView({ offset, style, ...view }: KeyboardStickyViewProps): ReactNode {
  const height = use(HeightContext);
  const translateY = height && (offset?.opened ?? 0) - height;
  return <View {...view} style={[style, { transform: [{ translateY }] }]} />;
}

export function useKeyboardState<Picked>(pick: (state: { isVisible: boolean }) => Picked): Picked {
  return pick({
    isVisible: useSyncExternalStore(keyboardHeight.subscribe, keyboardHeight.get) > 0,
  });
}
