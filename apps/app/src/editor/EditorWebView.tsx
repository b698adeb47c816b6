'use dom';

import { useDOMImperativeHandle, type DOMImperativeFactory, type DOMProps } from 'expo/dom';
import { useRef, type ReactNode, type Ref } from 'react';
import type { EditorHandle, SurfaceProps } from './bridge';
import EditorPage from './EditorPage';
import './web-view-policy';

export default function EditorWebView({
  ref,
  ...props
}: SurfaceProps & { dom?: DOMProps }): ReactNode {
  const editor = useRef<EditorHandle>(null);
  useDOMImperativeHandle(
    ref as Ref<DOMImperativeFactory>,
    () => ({ focus: () => editor.current?.focus() }),
    [],
  );
  return <EditorPage {...props} ref={editor} />;
}
