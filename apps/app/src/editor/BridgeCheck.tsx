import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useHandler } from '../ui/use-handler';
import type { EditorHandle } from './page/bridge';
import { SCRATCH } from './page/scratch';
import { Surface } from './page/Surface';
import { Unseen } from './Unseen';
import { useEditorOptions } from './use-editor-options';

const TIME_LIMIT_MS = 20_000;

const ignore = () => undefined;
const NO_NOTE = {
  offer: null,
  isLive: false,
  loadLive: () => Promise.resolve({ update: '' }),
  loadPast: () => Promise.resolve(null),
  resolve: () => Promise.resolve(null),
  attach: () => Promise.resolve(null),
  findNotes: () => Promise.resolve([]),
  findTags: () => Promise.resolve([]),
  nameBlock: () => Promise.resolve(),
  createNote: () => Promise.resolve(),
  onFollow: ignore,
  onLiveUpdate: ignore,
  onCursor: ignore,
  onOverview: ignore,
  onScrolledAway: ignore,
  onTypingPlace: ignore,
  onPosition: ignore,
  openLink: ignore,
  insert: ignore,
  setFoldsTicked: ignore,
  editDrawing: ignore,
  view: ignore,
};

/**
 * Runs the editor's page out of sight on scratch text. It must load, send a command back as a
 * change, and read a formula's fonts from a file. Reports once.
 */
export function BridgeCheck({
  onResult,
}: {
  onResult: (failure: Error | null) => void;
}): ReactNode {
  const options = useEditorOptions('edit', false);
  const editor = useRef<EditorHandle>(null);
  /** What the page has yet to do, or null once the result is in. */
  const awaited = useRef<string | null>('load');
  const [isDone, setDone] = useState(false);

  const finish = useHandler((fault: string | null) => {
    if (awaited.current === null) return;
    awaited.current = null;
    setDone(true);
    onResult(fault === null ? null : new Error(`The editor's page ${fault}`));
  });
  useEffect(() => {
    const timer = setTimeout(
      () => finish(`did not ${awaited.current ?? ''} within ${TIME_LIMIT_MS / 1000} seconds`),
      TIME_LIMIT_MS,
    );
    return () => clearTimeout(timer);
  }, [finish]);
  const expect = (step: string) => (awaited.current &&= step);

  if (isDone) return null;
  return (
    <Unseen>
      <Surface
        page="editor"
        ref={editor}
        options={options}
        {...NO_NOTE}
        // Unlike the toolbar's commands, this does not bring up the keyboard.
        onStart={() => editor.current?.insertAttachments([SCRATCH.file])}
        load={() => {
          expect('answer a command');
          return Promise.resolve(SCRATCH.text);
        }}
        onChange={(body) => {
          expect('read a file');
          if (body === SCRATCH.linkedText) editor.current?.preparePrint('');
          else finish(`sent back the wrong text: ${JSON.stringify(body)}`);
        }}
        onPrintable={(result) => {
          if ('failure' in result) finish(`could not read a file: ${result.failure}`);
          else finish(result.html.includes(SCRATCH.font) ? null : "found no formula's font");
        }}
      />
    </Unseen>
  );
}
