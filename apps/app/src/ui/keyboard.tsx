// Under Android's edge-to-edge, as on iOS, the keyboard covers the window and does not resize it.
// The library watches the window and not a field, so it also follows a web view's keyboard.
import { useRef, type ReactNode, type RefObject } from 'react';
import {
  ScrollView,
  TextInput,
  type ScrollViewProps,
  type View,
  type ViewProps,
} from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardProvider,
  KeyboardStickyView,
  useKeyboardState,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size } from '../theme/tokens';

/** Once, above everything. It attaches itself to each Modal's window as that appears. */
export function KeyboardRoot({ children }: { children: ReactNode }): ReactNode {
  return <KeyboardProvider preload={false}>{children}</KeyboardProvider>;
}

/**
 * Fills the window, and ends its content at the keyboard. The content is expected to keep clear of
 * the bottom inset, which the keyboard covers, so that much less is added.
 */
export function ClearOfKeyboard(props: ViewProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return <KeyboardAvoidingView {...props} behavior="padding" keyboardVerticalOffset={-bottom} />;
}

/** For what floats above the bottom inset: it floats as far above the keyboard. */
export function RisingWithKeyboard(props: ViewProps): ReactNode {
  return <KeyboardStickyView {...props} offset={{ opened: useSafeAreaInsets().bottom }} />;
}

/** Android's Back puts the keyboard away and leaves the focus where it was. */
export function useIsKeyboardUp(): boolean {
  return useKeyboardState(({ isVisible }) => isVisible);
}

/** Under a field, for its hint or its error. */
const ROOM_BELOW = size.target;

/**
 * Keeps the focused field in view as the keyboard takes its room. The library's own scroll view
 * assumes that it stays where it is, under the keyboard, whereas a pane shrinks and a sheet rises.
 */
export function FormScrollView(props: ScrollViewProps): ReactNode {
  const view = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const offset = useRef(0);
  const reveal = (viewHeight: number) => {
    if (!content.current) return;
    // Null when nothing has the focus, whatever its type says.
    const field = TextInput.State.currentlyFocusedInput() as View | null;
    field?.measureLayout(
      content.current,
      (_x, top, _width, height) => {
        const y = Math.min(top, top + height + ROOM_BELOW - viewHeight);
        if (y > offset.current) view.current?.scrollTo({ y, animated: false });
      },
      // The field is in another form.
      () => undefined,
    );
  };
  return (
    <ScrollView
      {...props}
      ref={view}
      innerViewRef={content as RefObject<View>}
      keyboardShouldPersistTaps="handled"
      onScroll={({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => reveal(nativeEvent.layout.height)}
    />
  );
}
