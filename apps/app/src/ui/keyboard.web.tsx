// A browser takes the keyboard's room from the window, and keeps the focused field in view itself.
export { Fragment as KeyboardRoot } from 'react';
export {
  View as ClearOfKeyboard,
  ScrollView as FormScrollView,
  View as RisingWithKeyboard,
} from 'react-native';

/** A page is not told of the keyboard, so the focus is all that there is to go by. */
export const useIsKeyboardUp = (): boolean => true;
