import { useEffect, useEffectEvent, useImperativeHandle, useState, type ReactNode } from 'react';
import { TextInput } from 'react-native';
import type { SurfaceProps } from '../../src/editor/bridge';

/** Each call that the app has made to the editor's handle. */
export const editorCalls: unknown[][] = [];

/**
 * Stands where the web view does, and keeps to the editor's side of the bridge. Tests type in its
 * field, and read what crossed from its `bridge` prop.
 */
export default function EditorWebView({ ref, ...bridge }: SurfaceProps): ReactNode {
  const [body, setBody] = useState<string>();
  const load = useEffectEvent(() => void bridge.loadBody().then(setBody));
  const follow = useEffectEvent(() => {
    if (!bridge.offer || bridge.offer.replaces !== body) return;
    setBody(bridge.offer.body);
    bridge.onFollow(bridge.offer.id);
  });
  useEffect(load, []);
  useEffect(follow, [bridge.offer, body]);
  useImperativeHandle(ref, () => recordingHandle, []);
  if (body === undefined) return null;

  const type = (text: string) => {
    setBody(text);
    bridge.onChange(text);
  };
  return (
    <TextInput
      aria-label={bridge.options.labels.body}
      value={body}
      onChangeText={type}
      {...{ bridge }}
    />
  );
}

const recordingHandle = new Proxy({} as never, {
  get:
    (_handle, method) =>
    (...args: unknown[]) =>
      editorCalls.push([method, ...args]),
});
