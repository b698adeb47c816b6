// Stands where the native web view and its page do. The page's end of the bridge is the real
// one; the editor is a text field. The native behaviour is from react-native-webview's source.
import type { Attachment } from '@shn/editor/contract';
import type { DOMProps } from 'expo/dom';
import { WebView } from 'expo/dom/internal';
import {
  useImperativeHandle,
  useState,
  useSyncExternalStore,
  type ReactNode,
  type Ref,
} from 'react';
import { Dimensions, Platform, TextInput } from 'react-native';
import type { EditorPageProps, FileRelay } from '../../src/editor/page/bridge';
import { LinkToApp, type Handle } from '../../src/editor/page/link-to-app';
import { INBOX } from '../../src/editor/page/messages';

/** As the editor has it. The other pages take a part of this, and a few things more. */
export type Bridge = EditorPageProps & FileRelay;

/** Each call that has reached the editor's handle. */
export const editorCalls: unknown[][] = [];

const newRenderer = () => ({
  /** Pages load once this has settled. Until then, whatever the app sends them is lost. */
  loading: Promise.resolve(),
  /** While false, what a page says does not get out, as just before its renderer is ended. */
  isHeard: true,
});

/** The process that runs every page of the app. */
export const renderer = { ...newRenderer(), views: new Set<NativeView>() };

export function resetRenderer(): void {
  Object.assign(renderer, newRenderer());
  editorCalls.length = 0;
}

export function killRenderer(): void {
  for (const view of [...renderer.views]) view.die();
  renderer.isHeard = true;
}

/** Returns the function that lets pages load again. */
export function holdLoading(): () => void {
  let release: () => void;
  renderer.loading = new Promise((resolve) => (release = resolve));
  return () => release();
}

export class NativeView {
  /** Neither a script nor a reload brings a dead view back. */
  private isDead = false;
  private readonly window: Record<string, unknown> = {};
  private readonly link = new LinkToApp((data) => {
    if (!this.isDead && renderer.isHeard)
      this.settings.onMessage?.({ nativeEvent: { data } } as never);
  });
  private hasNativeFocus = false;
  private hasCursor = false;
  shown: { bridge: Bridge; body: string } | undefined;
  private redraw: (() => void) | undefined;

  constructor(private readonly settings: DOMProps) {}

  /** Keys go to the native view with the focus, and iOS shows them only for a gesture in the page. */
  get takesTyping(): boolean {
    const mayShowKeys =
      Platform.OS === 'android' || this.settings.keyboardDisplayRequiresUserAction === false;
    return this.hasCursor && this.hasNativeFocus && mayShowKeys;
  }

  /** Android scales a page's text by the system's setting, unless it is given a zoom. */
  get textSize(): number {
    const zoom = this.settings.textZoom ?? 100 * Dimensions.get('window').fontScale;
    return (this.bridge.options.fontSize * (Platform.OS === 'android' ? zoom : 100)) / 100;
  }

  /** Both systems want leave to show a file and, apart from that, to read one from a script. */
  get readsFiles(): boolean {
    const { allowFileAccess, allowingReadAccessToURL, allowFileAccessFromFileURLs } = this.settings;
    const showsFiles =
      Platform.OS === 'ios' ? allowingReadAccessToURL === 'file://' : allowFileAccess;
    return !!showsFiles && !!allowFileAccessFromFileURLs;
  }

  get hasFormBar(): boolean {
    return Platform.OS === 'ios' && !this.settings.hideKeyboardAccessoryView;
  }

  mayGoTo(url: string): boolean {
    return this.settings.onShouldStartLoadWithRequest?.({ url } as never) ?? true;
  }

  readonly handle = {
    injectJavaScript: (script: string): void =>
      queueMicrotask(() => {
        // eslint-disable-next-line @typescript-eslint/no-implied-eval -- Running scripts is its job.
        const run = new Function('window', script) as (window: object) => void;
        if (!this.isDead) run(this.window);
      }),
    requestFocus: (): void => void (this.hasNativeFocus = true),
    reload: (): void => undefined,
  };

  readonly mount = (redraw: () => void): (() => void) => {
    this.redraw = redraw;
    renderer.views.add(this);
    void renderer.loading.then(() => this.load());
    return () => {
      this.isDead = true;
      renderer.views.delete(this);
    };
  };

  die(): void {
    if (this.isDead) return;
    this.isDead = true;
    this.shown = undefined;
    this.redraw?.();
    if (Platform.OS === 'android') this.settings.onRenderProcessGone?.({} as never);
    else this.settings.onContentProcessDidTerminate?.({} as never);
  }

  readonly type = (body: string): void => {
    this.show(body);
    // In a live note, the app's own text stands for the editor's copy of the document.
    this.bridge.onChange(body);
  };

  /** As a tap in the text does. */
  readonly takeFocus = (): void => {
    this.hasCursor = this.hasNativeFocus = true;
    this.bridge.onTypingPlace('text');
  };

  private get bridge(): Bridge {
    const props = this.link.getProps() as unknown as Bridge;
    return {
      ...props,
      // These return nothing, as their types say: `act` would wait for the link's answer.
      openLink(target) {
        props.openLink(target);
      },
      onTypingPlace(place) {
        props.onTypingPlace(place);
      },
    };
  }

  private async load(): Promise<void> {
    this.window[INBOX] = this.link.receive;
    await new Promise<void>((resolve) => {
      this.link.subscribe(resolve);
      this.link.listen();
    });
    this.show(await this.bridge.load());
    this.link.subscribe(() => this.followProps());
    this.link.takeCalls(
      new Proxy<Handle>({}, { get: (_, method: string) => this.run.bind(this, method) }),
    );
    this.followProps();
  }

  private followProps(): void {
    const { offer } = this.bridge;
    const isTaken = offer && offer.replaces === this.shown?.body;
    this.show(isTaken ? offer.body : (this.shown?.body ?? ''));
    if (isTaken) this.bridge.onFollow(offer.id, offer.body);
  }

  private run(method: string, ...args: unknown[]): void {
    editorCalls.push([method, ...args]);
    if (method === 'focus' || method === 'run') this.hasCursor = true;
    if (method === 'blur') this.bridge.onTypingPlace(null);
    if (method === 'receive') void this.bridge.load().then((body) => this.show(body));
    if (method === 'insertAttachments')
      for (const { id, name } of args[0] as Attachment[])
        this.type(`${this.shown?.body ?? ''}[${name}](:/${id})\n`);
  }

  private show(body: string): void {
    if (this.isDead) return;
    this.shown = { bridge: this.bridge, body };
    this.redraw?.();
  }
}

/** What Expo's compiler makes of a DOM component. */
export default function PageWebView({ ref, dom }: { ref: Ref<object>; dom: DOMProps }): ReactNode {
  return <WebView ref={ref} dom={{ ...dom, overrideUri: 'file:///page.html' }} filePath="" />;
}

// Expo's wrapper is the real one. It chooses between these two, and adds settings of its own.
jest.mock('react-native-webview', () => ({
  WebView: (props: NativeProps) => mockWebView(props),
}));
jest.mock('@expo/dom-webview', () => ({
  WebView() {
    throw new Error("Expo's own web view lacks what the stand-in has");
  },
}));
type NativeProps = DOMProps & { ref: Ref<object> };
const mockWebView = (props: NativeProps) => <NativeWebView {...props} />;

/** Tests type in its field, and read what crossed from its `bridge` prop. */
function NativeWebView({ ref, ...settings }: NativeProps) {
  const [view] = useState(() => new NativeView(settings));
  useImperativeHandle(ref, () => view.handle, [view]);
  const shown = useSyncExternalStore(view.mount, () => view.shown);
  if (!shown) return null;
  const { bridge, body } = shown;
  return (
    <TextInput
      aria-label={LABELS[bridge.page]}
      value={body}
      onChangeText={view.type}
      onFocus={view.takeFocus}
      {...{ bridge, view }}
    />
  );
}

const LABELS = {
  editor: 'Note text',
  slides: 'Slides page',
  drawing: 'Drawing page',
  graph: 'Graph page',
};
