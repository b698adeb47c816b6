import { ENGLISH_LABELS } from '@shn/editor/contract';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { BridgeCheck } from '../src/editor/BridgeCheck';
import {
  editorCalls,
  holdLoading,
  killRenderer,
  renderer,
  resetRenderer,
  type Bridge,
} from './native/PageWebView';

// The settings and the theme need a whole app, and make no difference to the check.
const mockOptions = { mode: 'edit', labels: ENGLISH_LABELS };
jest.mock('../src/editor/use-editor-options', () => ({ useEditorOptions: () => mockOptions }));

const onResult = jest.fn<undefined, [Error | null]>();
const WITH_FONT = { html: '<style>src:url(data:font/woff2;base64,AA)</style>' };

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['queueMicrotask'] });
  onResult.mockClear();
  resetRenderer();
});
afterEach(() => jest.useRealTimers());

const start = () => render(<BridgeCheck onResult={onResult} />);
const askedToPrint = () => waitFor(() => expect(editorCalls.at(-1)?.[0]).toBe('preparePrint'));

async function print(result: Parameters<Bridge['onPrintable']>[0]) {
  await askedToPrint();
  const page = screen.getByLabelText('Note text', { includeHiddenElements: true });
  act(() => {
    (page.props.bridge as Bridge).onPrintable(result);
  });
}

/** Everything that has been reported by the time that any check must have ended. */
async function results() {
  await act(() => jest.advanceTimersByTimeAsync(60_000));
  expect(renderer.views.size).toBe(0);
  return onResult.mock.calls.map(([failure]) => failure?.message ?? null);
}

test('a page that works passes', async () => {
  start();
  await print(WITH_FONT);

  expect(await results()).toEqual([null]);
});

test('a page that cannot read a file fails', async () => {
  start();
  await print({ failure: 'Could not read vendor/katex.css' });

  expect(await results()).toEqual([expect.stringMatching(/could not read a file.*katex\.css/)]);
});

test('the check starts over in a new view if the renderer is killed', async () => {
  start();
  await askedToPrint();
  editorCalls.length = 0;
  act(killRenderer);
  await print(WITH_FONT);

  expect(await results()).toEqual([null]);
});

test('a renderer that does not come back fails in time', async () => {
  holdLoading();
  start();
  act(killRenderer);

  expect(await results()).toEqual(["The editor's page did not load within 20 seconds"]);
});
