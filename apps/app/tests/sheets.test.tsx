import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { DialogHost, useShowDialog, type ShowDialog } from '../src/dialogs/dialog-host';
import { useMenu, type OpenMenu } from '../src/dialogs/menu';
import '../src/i18n/i18n';
import { Button } from '../src/ui/Button';
import { present } from './native/view-controllers';
import { chooseFrom, find, press, startLocally, startNote, type } from './support/app';
import { drag, putFingerOn } from './support/finger';

const HEIGHT = 300;
const allowMotion = () =>
  jest.mocked(AccessibilityInfo).isReduceMotionEnabled.mockResolvedValue(false);
const sunk = () =>
  (getAnimatedStyle(screen.getByTestId('sheet')) as { transform: [{ translateY: number }] })
    .transform[0].translateY;
const untilGone = () => waitFor(() => expect(screen.queryAllByTestId('sheet').length).toBe(0));

async function renderHost() {
  const host = {} as { show: ShowDialog; menu: OpenMenu };
  function Caller() {
    Object.assign(host, { show: useShowDialog(), menu: useMenu() });
    return null;
  }
  const frame = { x: 0, y: 0, width: 390, height: 844 };
  render(
    <SafeAreaProvider initialMetrics={{ frame, insets: { top: 0, left: 0, right: 0, bottom: 0 } }}>
      <DialogHost>
        <Caller />
      </DialogHost>
    </SafeAreaProvider>,
  );
  // The setting for motion is read.
  await act(() => Promise.resolve());
  return host;
}

describe.each([
  ['that slides', allowMotion],
  ['with reduced motion', () => undefined],
])('after a sheet %s', (_name, setMotion) => {
  beforeEach(() => void setMotion());

  test('a picker that its menu opens answers, and only once for a double press', async () => {
    const { menu } = await renderHost();
    const answers: string[] = [];
    const run = async () => answers.push(await present(() => Promise.resolve('photo.jpg')));
    act(() => menu('Attach', [{ label: 'Photos', run }]));

    const item = await find('Photos', 'menuitem');
    act(() => {
      fireEvent.press(item);
      fireEvent.press(item);
    });

    await waitFor(() => expect(answers).toEqual(['photo.jpg']));
  });

  test('a share sheet that waits for its answer opens', async () => {
    const { show } = await renderHost();
    const shared = show<string>({ title: 'Export' }, (close) => (
      <Button label="Zip" onPress={() => close('notes.zip')} />
    )).then((name) => present(() => Promise.resolve(name)));

    await press('Zip');

    expect(await shared).toBe('notes.zip');
  });

  test('a dialog that was asked for while it left appears', async () => {
    const { menu } = await renderHost();
    act(() => menu('First', [{ label: 'One', run: () => undefined }]));
    fireEvent.press(await find('Close'));

    act(() => menu('Second', [{ label: 'Two', run: () => undefined }]));

    expect(await find('Two', 'menuitem')).toBeOnTheScreen();
    await waitFor(() => expect(sunk()).toBe(0));
  });
});

test('Present, which is a Modal too, opens from a menu', async () => {
  await startLocally();
  await press(/^All notes, /);
  await startNote('Talk', 'Hello');

  await chooseFrom('Note actions', 'Present');

  expect(await screen.findByLabelText('Slides page')).toBeOnTheScreen();
});

test('with reduced motion a sheet is in place from the start', async () => {
  const { menu } = await renderHost();

  act(() => menu('Menu', []));

  expect(sunk()).toBe(0);
});

test('a sheet slides in, follows its head, and goes when dragged far or flung', async () => {
  allowMotion();
  const { menu } = await renderHost();
  const open = async () => {
    act(() => menu('Menu', []));
    expect(sunk()).toBeGreaterThan(0);
    fireEvent(screen.getByTestId('sheet'), 'layout', {
      nativeEvent: { layout: { height: HEIGHT } },
    });
    await waitFor(() => expect(sunk()).toBe(0));
  };
  await open();

  const finger = await putFingerOn('sheet head');
  await finger.moveBy(0, 60);
  await waitFor(() => expect(sunk()).toBe(60));
  await finger.lift();
  await waitFor(() => expect(sunk()).toBe(0));

  await drag('sheet head', 0, HEIGHT / 2);
  await untilGone();
  await open();
  await drag('sheet head', 0, 30, { downwardSpeed: 2000 });
  await untilGone();
});

test('a drag that the system interrupts leaves the sheet and its text', async () => {
  await startLocally();
  await press('New notebook');
  await type('Name', 'Recipes');

  await drag('sheet head', 0, 800, { isCancelled: true });

  await waitFor(() => expect(sunk()).toBe(0));
  await press('Create');
  expect(await find('Recipes', 'heading')).toBeOnTheScreen();
});

test('a dialog whose place is taken answers as dismissed, which frees the button that awaits it', async () => {
  const { show } = await renderHost();
  const onAnswer = jest.fn();
  act(() => void show({ title: 'First' }, () => null).then(onAnswer));
  act(() => void show({ title: 'Second' }, () => null));
  await waitFor(() => expect(onAnswer).toHaveBeenCalledWith(undefined));
});
