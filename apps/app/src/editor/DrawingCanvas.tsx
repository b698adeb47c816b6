import type { Attachment } from '@shn/editor/contract';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCore } from '../core/hooks';
import { FullScreen } from './FullScreen';
import type { DrawingHandle } from './page/bridge';
import { Surface } from './page/Surface';
import { useContentOptions } from './use-editor-options';

interface Props {
  /** Empty for a new drawing. */
  svg: string;
  onSaved: (attachment: Attachment) => void;
  close: () => void;
}

export function DrawingCanvas({ svg, onSaved, close }: Props): ReactNode {
  const { t } = useTranslation();
  const { attachments } = useCore();
  const options = useContentOptions();
  const canvas = useRef<DrawingHandle>(null);
  // Kept here in case the phone ends the page.
  const [unsaved, setUnsaved] = useState<string>();
  return (
    <FullScreen label={t('editor.tools.drawing')} onBack={() => canvas.current?.requestClose()}>
      <Surface
        page="drawing"
        ref={canvas}
        options={{ ...options, isUnsaved: unsaved !== undefined }}
        load={() => Promise.resolve(unsaved ?? svg)}
        onDrawn={setUnsaved}
        close={close}
        save={async ({ name, mime, svg: drawn }) => {
          const { id } = await attachments.add({
            filename: name,
            mime,
            content: [new TextEncoder().encode(drawn)],
          });
          onSaved({ id, name, mime });
          close();
        }}
      />
    </FullScreen>
  );
}
