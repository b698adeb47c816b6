import type { DOMImperativeFactory } from 'expo/dom';
import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { Buffer } from 'react-native-quick-crypto';
import { forwardingHandle, type FileRelay, type SurfaceProps } from './bridge';
import PageWebView from './PageWebView';

const WEB_VIEW = {
  style: { flex: 1 },
  scrollEnabled: false,
  contentInsetAdjustmentBehavior: 'never',
} as const;

/** The phone's side of the bridge. */
export function Surface({ ref, ...props }: SurfaceProps): ReactNode {
  const webView = useRef<DOMImperativeFactory>(null);
  const [awaitedParts] = useState(() => new Map<number, (base64: string | null) => void>());

  // The web view has its methods only once it has loaded; a call before that has nothing to act on.
  useImperativeHandle(ref as Ref<unknown>, () => forwardingHandle(webView), []);

  const readPart = async (id: number, offset: number, length: number) => {
    const base64 = await new Promise<string | null>((resolve) => {
      awaitedParts.set(id, resolve);
      webView.current?.sendPart?.(id, offset, length);
    });
    if (base64 === null) throw new Error('The file could not be read');
    return Buffer.from(base64, 'base64');
  };
  const relay: FileRelay = {
    onFile: async (id, file) =>
      props.page === 'editor'
        ? props.attach({ ...file, content: (offset, length) => readPart(id, offset, length) })
        : null,
    onPart: (id, base64) => awaitedParts.get(id)?.(base64),
  };
  return <PageWebView {...props} {...relay} ref={webView} dom={WEB_VIEW} />;
}
