import { useEffect, useEffectEvent, useImperativeHandle, useState, type ReactNode } from 'react';
import { TextInput } from 'react-native';
import type { EditorPageProps, FileRelay } from '../../src/editor/page/bridge';

/** As the editor has it. The other pages take a part of this, and a few things more. */
export type Bridge = EditorPageProps & FileRelay;

/** Each call that the app has made to the editor's handle. */
export const editorCalls: unknown[][] = [];

/**
 * Stands where the web view does, and keeps to the editor's side of the bridge. Tests type in its
 * field, and read what crossed from its `bridge` prop.
 */
export default function PageWebView({ ref, ...bridge }: Bridge): ReactNode {
  const [body, setBody] = useState<string>();
  const load = useEffectEvent(() => void bridge.load().then(setBody));
  const follow = useEffectEvent(() => {
    if (!bridge.offer || bridge.offer.replaces !== body) return;
    setBody(bridge.offer.body);
    bridge.onFollow(bridge.offer.id);
  });
  useEffect(load, []);
  useEffect(follow, [bridge.offer, body]);
  // In a live note, the app's own text stands for the editor's copy of the document.
  const [loadBody] = useState(() => () => bridge.load());
  useImperativeHandle(ref, () => recordingHandle(() => void loadBody().then(setBody)), [loadBody]);
  if (body === undefined) return null;

  const type = (text: string) => {
    setBody(text);
    bridge.onChange(text);
  };
  return (
    <TextInput aria-label={LABELS[bridge.page]} value={body} onChangeText={type} {...{ bridge }} />
  );
}

const LABELS = {
  editor: 'Note text',
  slides: 'Slides page',
  drawing: 'Drawing page',
  graph: 'Graph page',
};

const recordingHandle = (onNews: () => void) =>
  new Proxy({} as never, {
    get:
      (_handle, method) =>
      (...args: unknown[]) => {
        editorCalls.push([method, ...args]);
        if (method === 'receive') onNews();
      },
  });
