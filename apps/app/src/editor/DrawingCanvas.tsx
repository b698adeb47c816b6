import type { Attachment } from '@shn/editor/contract';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCore } from '../core/hooks';
import { log } from '../platform/log';
import { FullScreen } from './FullScreen';
import type { DrawingHandle } from './page/bridge';
import { Surface } from './page/Surface';
import type { OpenDrawing } from './use-drawing';
import { useContentOptions } from './use-editor-options';

interface Props {
  noteId: string;
  drawing: OpenDrawing;
  onSaved: (attachment: Attachment) => void;
  onClosed: () => void;
}

/** What is drawn is kept on the device until it is saved or discarded, in case the app ends first. */
export function DrawingCanvas({ noteId, drawing, onSaved, onClosed }: Props): ReactNode {
  const { t } = useTranslation();
  const { attachments, notes } = useCore();
  const options = useContentOptions();
  const canvas = useRef<DrawingHandle>(null);
  // Kept here in case the phone ends the page.
  const [unsaved, setUnsaved] = useState(drawing.isUnsaved ? drawing.svg : null);
  const isClosed = useRef(false);

  const keep = (svg: string | null) => {
    if (isClosed.current) return;
    setUnsaved(svg);
    notes
      .setUnfinishedDrawing(noteId, svg === null ? null : { svg, replaces: drawing.replaces })
      .catch(log.failed('keeping an unfinished drawing'));
  };
  const close = () => {
    keep(null);
    isClosed.current = true;
    onClosed();
  };

  return (
    <FullScreen label={t('editor.tools.drawing')} onBack={() => canvas.current?.requestClose()}>
      <Surface
        page="drawing"
        ref={canvas}
        options={{ ...options, isUnsaved: unsaved !== null }}
        load={() => Promise.resolve(unsaved ?? drawing.svg)}
        onDrawn={keep}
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
