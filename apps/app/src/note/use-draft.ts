import { hasCode, type NoteDraft } from '@shn/core';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAttempt } from '../actions/use-attempt';
import { useSession } from '../core/hooks';
import { describeError } from '../i18n/describe-error';
import { log } from '../platform/log';
import { useToast } from '../ui/toast';

/**
 * Opens a note for as long as the component lives, and saves it on the way out. Null if there is
 * no such note.
 */
export function useDraft(id: string): NoteDraft | null | undefined {
  const { drafts } = useSession();
  const { t } = useTranslation();
  const toast = useToast();
  const { attemptAlways } = useAttempt();
  const [draft, setDraft] = useState<NoteDraft | null>();

  const leave = useEffectEvent((open: NoteDraft) =>
    attemptAlways(async () => {
      const isSaved = await drafts.release(open);
      if (!isSaved)
        toast({ message: t('note.leftUnsaved', { title: open.getState().text.title }) });
    }),
  );
  const fail = useEffectEvent((error: unknown) => {
    setDraft(null);
    if (hasCode(error, 'note-not-found')) return;
    log.failed('opening a note')(error);
    toast({ message: describeError(t, error) });
  });

  useEffect(() => {
    const opening = drafts.open(id);
    opening.then(setDraft, fail);
    return () => void opening.then(leave).catch(log.failed('leaving a note'));
  }, [drafts, id]);
  return draft;
}
