import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useMemo,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import { AppState } from 'react-native';
import type { WebView } from 'react-native-webview';
import { log } from '../../platform/log';
import { useHandler } from '../../ui/use-handler';
import { HANDLE_METHODS, type FileRelay, type SurfaceProps } from './bridge';
import { LinkToPage } from './link-to-page';
import PageWebView from './PageWebView';
import { PastedFiles } from './pasted-files';
import { WEB_VIEW_SETTINGS } from './web-view-settings';

/**
 * A page in a web view. A phone that needs memory, as for its camera, ends the view's renderer. On
 * Android such a view can never be used again, so a new one takes its place.
 */
export function Surface(props: SurfaceProps): ReactNode {
  const [view, setView] = useState({ serial: 0, isWanted: true });
  // In the background, a new renderer would be the next thing to be ended.
  const replace = () =>
    setView({ serial: view.serial + 1, isWanted: AppState.currentState !== 'background' });
  useEffect(() => {
    const listening = AppState.addEventListener('change', (state) => {
      if (state === 'active') setView((it) => (it.isWanted ? it : { ...it, isWanted: true }));
    });
    return () => listening.remove();
  }, []);
  return view.isWanted && <LivingPage key={view.serial} {...props} onGone={replace} />;
}

function LivingPage({ ref, onStart, onGone, ...props }: SurfaceProps & { onGone: () => void }) {
  const reportGone = useHandler(onGone);
  const [{ webView, link, files, close, dom }] = useState(() => connect(reportGone));

  const relay: FileRelay = {
    onFile: async (id, file) =>
      props.page === 'editor' ? props.attach({ ...file, content: files.contentOf(id) }) : null,
    onPart: files.onPart,
  };
  useLayoutEffect(() => link.setProps({ ...props, ...relay }));
  useImperativeHandle(ref as Ref<unknown>, () => handleFor(link), [link]);
  const start = useEffectEvent(() => onStart?.());
  useLayoutEffect(() => {
    start();
    return close;
  }, [close]);

  // Expo sends the page a message whenever this renders.
  return useMemo(() => <PageWebView ref={webView} dom={dom} />, [webView, dom]);
}

/** Everything that lasts as long as one web view does. */
function connect(onGone: () => void) {
  const webView: { current: WebView | null } = { current: null };
  const link = new LinkToPage({
    injectJavaScript: (script) => webView.current?.injectJavaScript(script),
    requestFocus: () => webView.current?.requestFocus(),
    onRestarted: end,
    onFailure: log.failed('answering the editor'),
  });
  const files = new PastedFiles((...args) => link.call('sendPart', args));

  function close() {
    link.close();
    files.close();
  }
  function end() {
    close();
    onGone();
  }

  const dom: typeof WEB_VIEW_SETTINGS = {
    ...WEB_VIEW_SETTINGS,
    onMessage: ({ nativeEvent }) => link.receive(nativeEvent.data),
    onRenderProcessGone: end,
    onContentProcessDidTerminate: end,
  };
  return { webView, link, files, close, dom };
}

const handleFor = (link: LinkToPage) =>
  Object.fromEntries(
    HANDLE_METHODS.map((method) => [method, (...args: unknown[]) => link.call(method, args)]),
  );
