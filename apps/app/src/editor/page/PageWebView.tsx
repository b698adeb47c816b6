'use dom';

import { useDOMImperativeHandle, type DOMImperativeFactory, type DOMProps } from 'expo/dom';
import { useRef, useState, type ReactNode, type Ref } from 'react';
import { forwardingHandle, type FileRelay, type FileRelayHandle, type PageProps } from './bridge';
import Page from './Page';
import './web-view-policy';

type Props = FileRelay & { ref: Ref<DOMImperativeFactory>; dom?: DOMProps };

/** The web view's side of the bridge. Its other props are the page's. */
export default function PageWebView({ ref, onFile, onPart, ...props }: Props): ReactNode {
  const page = useRef<DOMImperativeFactory>(null);
  const [files] = useState<File[]>([]);

  const sendPart: FileRelayHandle['sendPart'] = (id, offset, length) => {
    const reader = new FileReader();
    reader.onloadend = () =>
      onPart(
        id,
        typeof reader.result === 'string' ? reader.result.replace(/^data:([^,]*,)?/, '') : null,
      );
    reader.readAsDataURL(files[id]?.slice(offset, offset + length) ?? new Blob());
  };
  const attachFile = (file: File) =>
    onFile(files.push(file) - 1, { filename: file.name, mime: file.type, size: file.size });

  useDOMImperativeHandle(
    ref,
    () => ({ ...forwardingHandle(page), sendPart }) as DOMImperativeFactory,
    [],
  );
  return <Page {...({ ...props, attachFile, ref: page } as unknown as PageProps)} />;
}
