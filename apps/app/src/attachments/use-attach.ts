import type { NewFile } from '@shn/core';
import type { Attachment } from '@shn/editor/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { GestureResponderEvent } from 'react-native';
import { useAttempt } from '../actions/use-attempt';
import { useCore } from '../core/hooks';
import { useMenu, type MenuItem } from '../dialogs/menu';
import { describeError } from '../i18n/describe-error';
import { log } from '../platform/log';
import { pickers } from '../platform/pickers';
import type { PickedFile } from '../platform/types';
import { useToast } from '../ui/toast';

/** A file that is being copied onto the device. */
export interface Copying {
  name: string;
  progress: number;
  cancel: () => void;
}

export interface Attaching {
  copying: Copying | null;
  /** Null if it was cancelled, or failed and the user has been told why. */
  store: (file: NewFile & Pick<PickedFile, 'discard'>) => Promise<Attachment | null>;
  /** Lets the user choose files, and passes each to `insert` once it is stored. */
  pick: (insert: (file: Attachment) => unknown, from?: GestureResponderEvent) => void;
}

const ICONS = { files: 'attachment', photos: 'photo', camera: 'camera' } as const;

export function useAttach(): Attaching {
  const { t } = useTranslation();
  const { attachments } = useCore();
  const toast = useToast();
  const menu = useMenu();
  const { attemptAlways } = useAttempt();
  const [copying, setCopying] = useState<Copying | null>(null);

  const store: Attaching['store'] = async (file) => {
    const controller = new AbortController();
    const onProgress = (bytes: number) => {
      if (controller.signal.aborted) throw new Error('Cancelled');
      // A file that is copied in one go needs no bar.
      if (file.size && bytes < file.size)
        setCopying({
          name: file.filename,
          progress: bytes / file.size,
          cancel: () => controller.abort(),
        });
    };
    try {
      const { id, filename, mime } = await attachments.add({ ...file, onProgress });
      return { id, name: filename, mime };
    } catch (error) {
      if (controller.signal.aborted) return null;
      log.failed('attaching a file')(error);
      toast({ message: describeError(t, error) });
      return null;
    } finally {
      setCopying(null);
      file.discard?.();
    }
  };

  const pick: Attaching['pick'] = (insert, from) => {
    const sources = (['camera', 'photos', 'files'] as const).flatMap((source): MenuItem[] => {
      const picker = pickers[source];
      const run = async () => {
        const files = (await picker?.()) ?? [];
        if (files === 'denied') toast({ message: t('attachments.cameraDenied') });
        else for (const file of files) await store(file).then((stored) => stored && insert(stored));
      };
      return picker ? [{ label: t(`attachments.${source}`), icon: ICONS[source], run }] : [];
    });
    if (sources.length > 1) menu(t('editor.tools.attachment'), sources, from);
    else attemptAlways(() => sources[0]?.run());
  };

  return { copying, store, pick };
}
