import type { Attachment, DrawingHost } from '@shn/editor/contract';
import { act, screen, waitFor } from '@testing-library/react-native';
import { readFileSync, truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { keyboardHeight } from './native/keyboard-controller';
import { editorCalls } from './native/PageWebView';
import { phone } from './native/phone';
import { bridge, chooseFrom, press, startLocally, startNote, tapInText } from './support/app';

beforeEach(async () => {
  await startLocally();
  await press(/^All notes, /);
  await startNote('Trip: day 1/2', 'Go');
  await tapInText();
  editorCalls.length = 0;
});

function offerFile(name: string, content: string): string {
  const path = join(phone.folder, name);
  writeFileSync(path, content);
  phone.picked = [path];
  return path;
}

const callTo = (method: string) =>
  waitFor(() => {
    const call = editorCalls.find(([name]) => name === method);
    if (!call) throw new Error(`No call to ${method}`);
    return call.slice(1);
  });
const inserted = async () => ((await callTo('insertAttachments')) as [[Attachment]])[0][0];
const contentOf = (uri = '') => readFileSync(fileURLToPath(uri), 'utf8');

async function storedContent({ id }: Attachment) {
  const file = await bridge().resolve({ kind: 'id', id });
  return contentOf(file && 'url' in file ? file.url : undefined);
}

test('the toolbar sends its commands to the editor', async () => {
  for (const tool of ['Heading', 'Table', 'Link to note', 'Indent']) await press(tool);

  await waitFor(() =>
    expect(editorCalls).toEqual(
      ['heading', 'table', 'noteLink', 'indent'].map((command) => ['run', command]),
    ),
  );
});

test('the toolbar offers what fits the block, and goes with the keyboard', async () => {
  const has = (name: string) => screen.queryByRole('button', { name }) !== null;
  act(() => bridge().onTypingPlace('code'));
  await waitFor(() => expect(['Indent', 'Bold'].map(has)).toEqual([true, false]));

  act(() => keyboardHeight.set(0));
  expect(has('Undo typing')).toBe(false);

  await tapInText();
  await press('Hide keyboard');
  await waitFor(() => expect(has('Undo typing')).toBe(false));
});

test('a chosen file is stored and linked, and opens in another app under its own name', async () => {
  offerFile('ticket.txt', 'Seat 12');
  await chooseFrom('Attachment', 'Choose files');
  const file = await inserted();

  bridge().openLink({ kind: 'id', id: file.id });

  await waitFor(() => expect(phone.shared[0]?.uri).toMatch(/\/ticket\.txt$/));
  expect(contentOf(phone.shared[0]?.uri)).toBe('Seat 12');
});

test('a file over 200 MB is refused with a message', async () => {
  truncateSync(offerFile('film.mov', ''), 201 * 2 ** 20);
  await chooseFrom('Attachment', 'Choose files');

  await screen.findByText(/may be up to 200 MB/);
  expect(editorCalls).toEqual([]);
});

test('a photo is taken once the camera is allowed', async () => {
  offerFile('photo.jpg', 'pixels');
  phone.allowsCamera = false;
  await chooseFrom('Attachment', 'Take a photo');
  await screen.findByText(/camera is turned off/);

  phone.allowsCamera = true;
  await chooseFrom('Attachment', 'Take a photo');

  expect(await inserted()).toMatchObject({ name: 'photo.jpg', mime: 'image/jpeg' });
  expect(await storedContent(await inserted())).toBe('pixels');
});

test('a pasted file is pulled out of the web view in parts', async () => {
  const storing = bridge().onFile(0, { filename: 'pasted.png', mime: 'image/png', size: 6 });
  for (const part of ['pix', 'els', '']) {
    await callTo('sendPart');
    editorCalls.length = 0;
    bridge().onPart(0, btoa(part));
  }

  expect(await storedContent((await storing) as Attachment)).toBe('pixels');
});

test('a drawing is saved as an SVG attachment and linked', async () => {
  await press('Drawing');
  const canvas = (await screen.findByLabelText('Drawing page')).props.bridge as DrawingHost;

  await act(() => canvas.save({ name: 'Drawing.svg', mime: 'image/svg+xml', svg: '<svg>é</svg>' }));

  expect(screen.queryByLabelText('Drawing page')).toBeNull();
  expect(await storedContent(await inserted())).toBe('<svg>é</svg>');
});

test('slides show the text as typed, saved or not', async () => {
  await chooseFrom('Note actions', 'Present');

  expect(await screen.findByLabelText('Slides page')).toHaveDisplayValue('Go');
});

test("the PDF is made from the editor's page and shared under a safe name", async () => {
  await chooseFrom('Note actions', 'Export as PDF');
  expect(await callTo('preparePrint')).toEqual(['Trip: day 1/2']);

  bridge().onPrintable({ html: '<p>Go</p>' });

  await waitFor(() => expect(phone.shared).toMatchObject([{ mimeType: 'application/pdf' }]));
  expect([phone.shared[0]?.uri.split('/').pop(), contentOf(phone.shared[0]?.uri)]).toEqual([
    encodeURI('Trip day 12.pdf'),
    '<p>Go</p>',
  ]);
});

test('a link to a note that does not exist offers to start it, and Back returns', async () => {
  act(() => bridge().openLink({ kind: 'title', title: 'Packing' }));
  await press('Create note');
  await screen.findByDisplayValue('Packing');

  await press('Back');

  await screen.findByDisplayValue('Go');
  expect(await bridge().findNotes('pack')).toMatchObject([{ title: 'Packing' }]);
});
