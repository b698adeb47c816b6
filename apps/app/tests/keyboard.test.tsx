import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView, StyleSheet, TextInput, type ViewStyle } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { Column } from '../src/ui/Column';
import { KeyboardRoot } from '../src/ui/keyboard';
import { Pane } from '../src/ui/Pane';
import { keyboardHeight } from './native/keyboard-controller';
import {
  chooseFrom,
  find,
  KEYBOARD_HEIGHT,
  press,
  startLocally,
  startNote,
  tapInText,
} from './support/app';

type Element = ReturnType<typeof screen.getByTestId>;

/** A row that a keyboard may add to itself. */
const SUGGESTIONS = 44;

/** The padding that the views around it put under it. The safe area's is native, and not in here. */
function liftOf(element: Element | null): number {
  if (!element) return 0;
  const style = StyleSheet.flatten([element.props.style as ViewStyle, {}]);
  const own = typeof element.type === 'string' ? Number(style.paddingBottom ?? 0) : 0;
  return own + liftOf(element.parent);
}

test('the toolbar and a sheet rise with the keyboard, though no field of ours has the focus', async () => {
  await startLocally();
  await press(/^All notes, /);
  await startNote('Title', 'Text');
  await tapInText();
  const bold = await find('Bold');
  await chooseFrom('Note actions', 'Edit tags');
  const sheet = await screen.findByTestId('sheet');
  const before = [liftOf(bold), liftOf(sheet)];

  act(() => keyboardHeight.set(KEYBOARD_HEIGHT + SUGGESTIONS));

  expect([liftOf(bold), liftOf(sheet)]).toEqual(before.map((lift) => lift + SUGGESTIONS));
});

test('the bottom inset, which the keyboard covers, leaves no gap above it', () => {
  const insets = { top: 47, left: 0, right: 0, bottom: 34 };
  render(
    <SafeAreaInsetsContext value={insets}>
      <KeyboardRoot>
        <Pane>
          <TextInput testID="field" />
        </Pane>
      </KeyboardRoot>
    </SafeAreaInsetsContext>,
  );

  act(() => keyboardHeight.set(KEYBOARD_HEIGHT));

  expect(liftOf(screen.getByTestId('field')) + insets.bottom).toBe(KEYBOARD_HEIGHT);
});

test('a form that the keyboard shortens scrolls to its focused field, and no sooner', () => {
  const field = { top: 500, height: 44 };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_to: unknown, answer: (...box: number[]) => void) =>
      answer(0, field.top, 300, field.height),
  } as never);
  render(<Column>{null}</Column>);
  const form = screen.UNSAFE_getByType(ScrollView);
  (form.props.innerViewRef as { current: object }).current = {};
  const { scrollTo } = form.instance as { scrollTo: jest.Mock<void, [{ y: number }]> };
  const resize = (height: number) =>
    fireEvent(form, 'layout', { nativeEvent: { layout: { height } } });

  resize(700);
  expect(scrollTo).not.toHaveBeenCalled();
  resize(400);

  const y = scrollTo.mock.lastCall?.[0].y ?? 0;
  expect([y <= field.top, y + 400 >= field.top + field.height]).toEqual([true, true]);
});
