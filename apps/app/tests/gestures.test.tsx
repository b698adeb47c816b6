import { act, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { scrollTo } from 'react-native-reanimated';
import { Direction } from '../src/i18n/direction';
import '../src/i18n/i18n';
import { speak } from '../src/i18n/speak';
import { size } from '../src/theme/tokens';
import { SteeredScrollView } from '../src/ui/motion/motion';
import type { SteeredScrollProps } from '../src/ui/motion/types';
import { Swipeable } from '../src/ui/motion/Swipeable';
import { onUiThread } from './native/ui-thread';
import { find, press, startLocally, startNote } from './support/app';
import { drag, putFingerOn } from './support/finger';

describe('a row', () => {
  const done: string[] = [];
  beforeEach(() => (done.length = 0));
  afterEach(() => act(() => speak('en')));
  const row = (id: string) => (
    <GestureHandlerRootView>
      <Direction>
        <Swipeable
          id={id}
          start={{ icon: 'pin', run: () => done.push(`pin ${id}`) }}
          end={{ icon: 'trash', run: () => done.push(`trash ${id}`) }}
        >
          {null}
        </Swipeable>
      </Direction>
    </GestureHandlerRootView>
  );

  test('acts when it is swiped far enough and let go', async () => {
    render(row('a'));

    await drag('swipe', -50, 0);
    await drag('swipe', -140, 0, { isCancelled: true });
    await drag('swipe', 140, 0);
    await drag('swipe', -140, 0);

    expect(done).toEqual(['pin a', 'trash a']);
  });

  test('has its ends the other way round in a language that is read from the right', async () => {
    await speak('ar');
    render(row('a'));

    await drag('swipe', 140, 0);

    expect(done).toEqual(['trash a']);
  });

  test('that is given another note during a swipe does nothing to it', async () => {
    render(row('a'));
    const finger = await putFingerOn('swipe');
    await finger.moveBy(-140, 0);

    screen.rerender(row('b'));
    await finger.lift();
    await drag('swipe', 140, 0);

    expect(done).toEqual(['pin b']);
  });
});

test('a card held at the edge scrolls the board, and lands in the column that comes under it', async () => {
  await startLocally();
  await press(/^All notes, /);
  const columns = '## A\n\n- One\n\n## B\n\n## C\n\n- Two\n';
  await startNote('Plan', `---\nkanban-plugin: board\n---\n\n${columns}`);
  await press('Back');
  await waitFor(async () => expect(await find(/^Plan/)).toHaveTextContent(/Two/));
  await press(/^Plan/);
  await find('Move One');
  const board = screen.getByTestId('board');
  (board.parent?.instance as { measure: jest.Mock }).measure.mockImplementation(
    (answer: (...box: number[]) => void) => answer(0, 0, 390, 700, 0, 100),
  );
  fireEvent(board, 'layout');
  const cardsIn = (name: string) => within(screen.getByLabelText(name)).queryAllByTestId('card');

  const finger = await putFingerOn('grip One', { x: 280, y: 100 + 1.5 * size.target });
  await finger.moveBy(105, -20);
  await waitFor(() => expect(jest.mocked(scrollTo).mock.calls.some(([, x]) => x > 0)).toBe(true));
  for (let frame = 0; frame < 30; frame++) await act(playFrame);
  await finger.lift();

  await waitFor(() => expect(cardsIn('A').length).toBe(0));
  expect(cardsIn('C')[0]).toHaveTextContent('One');
});

/** Each scroll view goes where it is steered, and reports that, as a native one would. */
async function playFrame() {
  for (const { props } of screen.UNSAFE_getAllByType(SteeredScrollView)) {
    const { isSteered, horizontal, steer, onScroll } = props as SteeredScrollProps;
    const offset = isSteered ? onUiThread(steer)() : null;
    if (offset === null) continue;
    const box = { width: 390, height: 700 };
    const contentOffset = horizontal ? { x: offset, y: 0 } : { x: 0, y: offset };
    onUiThread(onScroll)({ contentOffset, contentSize: box, layoutMeasurement: box } as never);
  }
  await Promise.resolve();
}
