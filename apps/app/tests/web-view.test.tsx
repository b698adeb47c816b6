import type { DrawingHost, SlidesHost } from '@shn/editor/contract';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { Dimensions } from 'react-native';
import { Attachments } from '../../../packages/core/src/features/attachments/attachments';
import { type as typeScale } from '../src/theme/tokens';
import {
  editorCalls,
  holdLoading,
  killRenderer,
  renderer,
  resetRenderer,
  type NativeView,
} from './native/PageWebView';
import { phone } from './native/phone';
import {
  appBecomes,
  bridge,
  chooseFrom,
  press,
  startLocally,
  startNote,
  tapInText,
  type,
} from './support/app';

beforeEach(async () => {
  resetRenderer();
  await startLocally();
  await press(/^All notes, /);
  await startNote('Trip', 'Go');
  await tapInText();
  editorCalls.length = 0;
});

const page = (label = 'Note text') => screen.findByLabelText(label);
const webView = () => screen.getByLabelText('Note text').props.view as NativeView;
const bridgeOf = async <Host,>(label: string) => (await page(label)).props.bridge as Host;
const ONE_PHOTO = /^Go\s*!?\[photo\.jpg\]\(:\/[\w-]+\)\s*$/;

/** Resolves once the photo is stored, which the app shows no sign of while it has no page. */
async function takePhoto(meanwhile?: () => void) {
  const path = join(phone.folder, 'photo.jpg');
  writeFileSync(path, 'pixels');
  phone.picked = [path];
  const add = jest.spyOn(Attachments.prototype, 'add');
  await press('Attachment');
  if (meanwhile) act(meanwhile);
  await press('Take a photo', 'menuitem');
  await waitFor(() => expect(add).toHaveBeenCalled());
  await act(() => add.mock.results[0]?.value as Promise<unknown>);
  add.mockRestore();
}

async function expectOnePhoto() {
  await screen.findByDisplayValue(ONE_PHOTO);
  act(killRenderer);
  await page();
  await type('Title', 'Trip');
  expect(await bridge().load()).toMatch(ONE_PHOTO);
}

describe('when the renderer is killed', () => {
  test('a new view has the unsaved text, and takes typing and commands', async () => {
    await type('Note text', 'Go west');
    act(killRenderer);

    expect(await page()).toHaveDisplayValue('Go west');
    await type('Note text', 'Go west now');
    await tapInText();
    await press('Heading');
    await waitFor(() => expect(editorCalls).toEqual([['run', 'heading']]));
    expect(await bridge().load()).toBe('Go west now');
  });

  test('behind the camera, the view comes back with the app, and links the photo', async () => {
    appBecomes('background');
    await takePhoto(killRenderer);
    expect(renderer.views.size).toBe(0);

    appBecomes('active');

    await expectOnePhoto();
  });

  test('a photo waits for a view that is loading, even if that one is killed too', async () => {
    const finishLoading = holdLoading();
    await takePhoto(killRenderer);
    act(killRenderer);
    finishLoading();

    await expectOnePhoto();
  });

  test('a photo whose link never left the page is linked by the next one', async () => {
    renderer.isHeard = false;
    await takePhoto();
    await screen.findByDisplayValue(ONE_PHOTO);
    act(killRenderer);

    await expectOnePhoto();
  });

  test('a photo is linked although the note is left before a view has loaded', async () => {
    const finishLoading = holdLoading();
    await takePhoto(killRenderer);
    await press('Back');
    finishLoading();
    await press(/^Trip/);

    await expectOnePhoto();
  });

  test('a paste that it cuts short fails with a message', async () => {
    void bridge().onFile(0, { filename: 'pasted.png', mime: 'image/png', size: 6 });
    await waitFor(() => expect(editorCalls[0]?.[0]).toBe('sendPart'));
    act(killRenderer);

    await screen.findByText(/could not be read|went wrong/);
    expect(await page()).toHaveDisplayValue('Go');
  });

  test('slides go on from the same slide', async () => {
    await chooseFrom('Note actions', 'Present');
    (await bridgeOf<SlidesHost>('Slides page')).onSlide(2);
    act(killRenderer);

    expect(await bridgeOf('Slides page')).toMatchObject({ options: { firstSlide: 2 } });
  });

  test('an unfinished drawing is kept', async () => {
    await press('Drawing');
    (await bridgeOf<DrawingHost>('Drawing page')).onDrawn('<svg>half</svg>');
    act(killRenderer);

    expect(await page('Drawing page')).toHaveDisplayValue('<svg>half</svg>');
    expect(await bridgeOf('Drawing page')).toMatchObject({ options: { isUnsaved: true } });
  });

  test('the graph is drawn again', async () => {
    await chooseFrom('Note actions', 'Local graph');
    await page('Graph page');
    act(killRenderer);

    expect(await bridgeOf('Graph page')).toMatchObject({ options: { nodes: [{}] } });
  });
});

test('Next on the title goes on in the text, also while that is loading', async () => {
  const finishLoading = holdLoading();
  act(killRenderer);
  const title = screen.getByLabelText('Title');
  // Any other behaviour hides the keyboard natively, before the app hears of the key.
  expect(title).toHaveProp('submitBehavior', 'submit');

  fireEvent(title, 'submitEditing');
  finishLoading();

  await waitFor(() => expect(webView().takesTyping).toBe(true));
  expect(webView().hasFormBar).toBe(false);
});

test('a new note starts in its text, and is listed by its first line', async () => {
  await press('Back');
  await press('New note');
  await page();
  await waitFor(() => expect(webView().takesTyping).toBe(true));
  expect(screen.getByLabelText('Title')).toHaveProp('autoFocus', false);

  await type('Note text', '# Buy *oats*\nand milk');
  await press('Back');

  await screen.findByText('Buy oats');
  expect(screen.getByText('and milk')).toBeOnTheScreen();
});

test("the system's text size is applied once", async () => {
  const window = Dimensions.get('window');
  act(() => Dimensions.set({ window: { ...window, width: 390, fontScale: 1.3 } }));

  await waitFor(() => expect(webView().textSize).toBeCloseTo((typeScale.body.fontSize + 1) * 1.3));
  act(() => Dimensions.set({ window }));
});

test('the web view reads files, and loads no page but its own', () => {
  const addresses = [
    'file:///android_asset/www.bundle/0a1b.html',
    'file:///private/var/containers/Bundle/Application/1/Notes.app/www.bundle/0a1b.html',
    'file:///data/user/0/notes/files/attached.html',
    'https://example.org/www.bundle/0a1b.html',
  ];

  expect(webView().readsFiles).toBe(true);
  expect(addresses.map((url) => webView().mayGoTo(url))).toEqual([true, true, false, false]);
});
