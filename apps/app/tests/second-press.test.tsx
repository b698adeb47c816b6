import { act, fireEvent, renderHook, screen, waitFor } from '@testing-library/react-native';
import { useAttempt } from '../src/actions/use-attempt';
import { find, press, pressTwice, startLocally, type, withCore } from './support/app';

describe('on the screens', () => {
  const allNotes = () => withCore(({ notes }) => notes.list({ scope: { kind: 'all' } }));

  beforeEach(startLocally);

  test('a double press on Create makes one notebook', async () => {
    await press('New notebook');
    await type('Name', 'Trips');
    await pressTwice('Create');
    await find('Trips', 'heading');
    expect(await withCore(({ notebooks }) => notebooks.list())).toHaveLength(1);
  });

  test('a double press on New note starts one note', async () => {
    await press(/^All notes, /);
    await pressTwice('New note');
    await screen.findByLabelText('Note text');
    expect(await allNotes()).toHaveLength(1);
  });

  test('two to-dos that are ticked at once are both done', async () => {
    await press(/^All notes, /);
    await withCore(async ({ notes }) => {
      for (const title of ['Oats', 'Milk']) await notes.create({ title, isTodo: true });
    });
    const boxes = [await find('Done: Oats', 'checkbox'), await find('Done: Milk', 'checkbox')];
    act(() => boxes.forEach((box) => fireEvent.press(box)));
    await waitFor(async () =>
      expect(await allNotes()).toMatchObject([{ todoDone: true }, { todoDone: true }]),
    );
  });

  test('two tags that are ticked at once are both added', async () => {
    await press(/^All notes, /);
    await withCore(({ notes }) => notes.create({ title: 'Skis', tags: ['snow', 'sport'] }));
    await press('New note');
    await type('Title', 'Sledge');
    await press('Note actions');
    await press('Edit tags', 'menuitem');
    const boxes = [await find('snow', 'checkbox'), await find('sport', 'checkbox')];
    act(() => boxes.forEach((box) => fireEvent.press(box)));
    await waitFor(() => expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2));
  });
});

describe('useAttempt', () => {
  const endless = () => jest.fn(() => new Promise(() => undefined));

  test('runs what is not a press, however much is under way', () => {
    const { attempt, attemptAlways } = renderHook(() => useAttempt()).result.current;
    const action = endless();
    act(() => [attempt, attemptAlways, attemptAlways].forEach((run) => run(action)));
    expect(action).toHaveBeenCalledTimes(3);
  });

  test.each([
    { endsScreen: false, fails: false, runs: 2 },
    { endsScreen: false, fails: true, runs: 2 },
    { endsScreen: true, fails: false, runs: 1 },
    { endsScreen: true, fails: true, runs: 2 },
  ])('a press after the first has ended: %j', async ({ endsScreen, fails, runs }) => {
    const { result } = renderHook(() => useAttempt({ endsScreen }));
    const action = jest.fn(() => (fails ? Promise.reject(new Error('Full')) : Promise.resolve()));
    const pressAndWait = () => act(() => Promise.resolve(action).then(result.current.attempt));
    await pressAndWait();
    await pressAndWait();
    expect(action).toHaveBeenCalledTimes(runs);
  });
});
