import { createEditor, type Editor } from '@shn/editor';
import {
  useEffect,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import type { EditorHandle, SurfaceProps } from './bridge';

/** The editor as DOM: part of the page on the web, and a web view's whole page on a phone. */
export default function EditorPage({ ref, ...props }: SurfaceProps): ReactNode {
  const container = useRef<HTMLDivElement>(null);
  const [editor, setEditor] = useState<Editor>();
  const latest = useRef(props);
  useLayoutEffect(() => {
    latest.current = props;
  });

  useEffect(() => {
    let created: Editor | undefined;
    let isWanted = true;
    void latest.current.loadBody().then((body) => {
      if (!isWanted || !container.current) return;
      // The editor keeps one host, whose functions are those of the latest render.
      const host = new Proxy(latest.current, {
        get: (_first, name): unknown => Reflect.get(latest.current, name),
      });
      created = createEditor(container.current, body, latest.current.options, host);
      setEditor(created);
    });
    return () => {
      isWanted = false;
      created?.destroy();
    };
  }, []);

  // Each crossing of the bridge makes new objects, so changes are told by value.
  const [options, offerId] = [JSON.stringify(props.options), props.offer?.id];
  useEffect(() => editor?.configure(latest.current.options), [editor, options]);
  useEffect(() => {
    if (latest.current.offer) editor?.offer(latest.current.offer);
  }, [editor, offerId]);
  useImperativeHandle<EditorHandle | undefined, Editor | undefined>(ref, () => editor, [editor]);

  return <div ref={container} style={{ position: 'absolute', inset: 0 }} />;
}
