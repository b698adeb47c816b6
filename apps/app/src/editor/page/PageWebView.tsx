'use dom';

import type { DOMProps } from 'expo/dom';
import { useRef, useSyncExternalStore, type FC, type RefObject } from 'react';
import type { WebView } from 'react-native-webview';
import type { FileRelay, FileRelayHandle, PageProps } from './bridge';
import { LinkToApp, type Handle } from './link-to-app';
import { INBOX } from './messages';
import Page from './Page';
import './web-view-policy';

declare const ReactNativeWebView: Pick<WebView, 'postMessage'>;

const link = new LinkToApp((message) => ReactNativeWebView.postMessage(message));
Object.assign(window, {
  [INBOX]: link.receive,
  // Expo refuses to start without these. It reads them from an object that react-native-webview
  // gives an Android page only after the page's scripts have run. Nothing here uses their values.
  $$EXPO_DOM_HOST_OS: 'phone',
  $$EXPO_INITIAL_PROPS: { names: [], props: {} },
});
link.listen();

/** Those that were pasted or dropped, by their id. */
const files: File[] = [];

/** The web view's whole page. The app gives it only Expo's props: the rest come over the link. */
const PageWebView: FC<{ ref: RefObject<WebView | null>; dom: DOMProps }> = () => {
  const props = useSyncExternalStore(link.subscribe, link.getProps) as FileRelay | undefined;
  const page = useRef<Handle>(null);
  if (!props) return null;

  const sendPart: FileRelayHandle['sendPart'] = (id, offset, length) => {
    const reader = new FileReader();
    reader.onloadend = () =>
      props.onPart(
        id,
        typeof reader.result === 'string' ? reader.result.replace(/^data:([^,]*,)?/, '') : null,
      );
    reader.readAsDataURL(files[id]?.slice(offset, offset + length) ?? new Blob());
  };
  const attachFile = (file: File) =>
    props.onFile(files.push(file) - 1, { filename: file.name, mime: file.type, size: file.size });
  const onStart = () => link.takeCalls({ ...page.current, sendPart } as Handle);

  return <Page {...({ ...props, attachFile, onStart, ref: page } as unknown as PageProps)} />;
};

export default PageWebView;
