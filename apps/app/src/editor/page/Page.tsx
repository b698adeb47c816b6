import {
  createDrawing,
  createEditor,
  createGraph,
  createSlides,
  createViewer,
  type Editor,
} from '@shn/editor';
import type { PastSteps } from '@shn/editor/trail';
import {
  useEffect,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import type { EditorPageProps, PageProps } from './bridge';

// On the web the core takes this from here: see metro.config.js.
export { LiveDocument } from '@shn/core/live-document';

type Mounted = { destroy(): void; configure?(options: PageProps['options']): void } & Partial<
  Pick<Editor, 'offer' | 'receive'>
>;

/** Part of the app's own page on the web, and a web view's whole page on a phone. */
export default function Page({ ref, ...props }: PageProps): ReactNode {
  const container = useRef<HTMLDivElement>(null);
  const [mounted, setMounted] = useState<Mounted>();
  const latest = useRef(props);
  useLayoutEffect(() => {
    latest.current = props;
  });

  useEffect(() => {
    let created: Mounted | undefined;
    let isWanted = true;
    // What is mounted keeps one host, whose functions are always those of the latest render.
    const host = new Proxy({} as PageProps, {
      get: (_, name): unknown => Reflect.get(latest.current, name),
    });
    const isLive = host.page === 'editor' && host.isLive;
    void Promise.all([
      host.page === 'editor' ? host.loadPast() : null,
      isLive ? host.loadLive().then(({ update }) => update) : host.load(),
    ]).then(([past, text]) => {
      if (isWanted && container.current)
        setMounted((created = mount(container.current, text, host, past)));
    });
    return () => {
      isWanted = false;
      created?.destroy();
    };
  }, []);

  // Each render of the app makes new objects, so changes are told by value.
  const options = JSON.stringify(props.options);
  const offerId = props.page === 'editor' && props.offer?.id;
  useEffect(() => {
    mounted?.configure?.(latest.current.options);
  }, [mounted, options]);
  useEffect(() => {
    if (latest.current.page === 'editor' && latest.current.offer)
      mounted?.offer?.(latest.current.offer);
  }, [mounted, offerId]);
  // News that came while the editor was starting had no handle to go to.
  useEffect(() => {
    if (mounted && latest.current.page === 'editor' && latest.current.isLive)
      void latest.current.loadLive().then((news) => mounted.receive?.(news));
  }, [mounted]);
  useImperativeHandle(ref as Ref<unknown>, () => mounted, [mounted]);
  useLayoutEffect(() => {
    if (mounted) latest.current.onStart?.();
  }, [mounted]);

  // Each paragraph of a note finds its own direction, whatever the app's language.
  return <div ref={container} dir="ltr" style={{ position: 'absolute', inset: 0 }} />;
}

function mount(
  parent: HTMLElement,
  text: string,
  host: PageProps,
  past: PastSteps | null,
): Mounted {
  switch (host.page) {
    case 'editor':
      return mountEditor(parent, text, host, past);
    case 'slides':
      return createSlides(parent, text, host.options, host);
    case 'viewer':
      return createViewer(parent, host.options, host);
    case 'graph':
      return createGraph(parent, host.options, host);
    case 'drawing':
      return createDrawing(parent, text || null, host.options, host);
  }
}

function mountEditor(
  parent: HTMLElement,
  text: string,
  host: EditorPageProps,
  past: PastSteps | null,
) {
  const content = host.isLive ? { liveState: text } : text;
  const editor = createEditor(parent, content, host.options, host, past);
  if (host.heading) editor.reveal(host.heading);
  else if (host.position) editor.resume(host.position);
  return Object.assign(editor, {
    preparePrint(title: string) {
      editor.printable(title).then(
        (html) => host.onPrintable({ html }),
        (error: unknown) => host.onPrintable({ failure: String(error) }),
      );
    },
  });
}
