import type { NoteDetails, NoteDraft } from '@shn/core';
import { useSyncExternalStore, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAttempt } from '../actions/use-attempt';
import { describeError } from '../i18n/describe-error';
import { followToNote, showAboutNote, type Place } from '../navigation/places';
import { KeptNotes, useKeptNotes } from '../sharing/KeptNotes';
import { LostAccess, useLostAccess } from '../sharing/LostAccess';
import { useIsWide } from '../theme/theme';
import { space } from '../theme/tokens';
import { useTrashActions } from '../trash/use-trash-actions';
import { Banner } from '../ui/Banner';
import { useLeaveNote } from '../workspace/use-leave-note';

interface Props {
  note: NoteDetails;
  draft: NoteDraft;
  place: Place;
}

/** The most pressing thing to know about this note, if there is anything. */
export function NoteNotices(props: Props): ReactNode {
  const notice = useNotice(props);
  const aboutRights = useRightsNotice(props.note);
  const shown = notice ? <Banner {...notice} /> : aboutRights;
  return shown && <View style={styles.notice}>{shown}</View>;
}

function useRightsNotice({ id, spaceId }: NoteDetails): ReactNode {
  const [kept, lost] = [useKeptNotes(id), useLostAccess(spaceId ?? id)];
  // The list says it, and stands beside the note.
  if (useIsWide()) return null;
  if (kept.length > 0) return <KeptNotes onlyId={id} />;
  return lost.length > 0 && <LostAccess onlyId={spaceId ?? id} />;
}

function useNotice({ note, draft, place }: Props): ComponentProps<typeof Banner> | null {
  const { t } = useTranslation();
  const { attempt } = useAttempt();
  const leave = useLeaveNote(place);
  const trash = useTrashActions();
  const saveError = useSyncExternalStore(draft.subscribe, () => draft.getState().saveError);
  const compareOrOpen = (copyId: string, label: string, otherId: string) => [
    { label: t('conflict.compare'), onPress: () => showAboutNote('/conflict', place, copyId) },
    { label, onPress: () => followToNote(place, otherId) },
  ];

  const [copyId] = note.conflictCopyIds;

  if (saveError) {
    const message = t('note.saveFailed', { reason: describeError(t, saveError) });
    return {
      isError: true,
      message,
      actions: [{ label: t('common.tryAgain'), onPress: () => void draft.flush() }],
    };
  }
  if (note.deletedAt) {
    const items = trash.menuItems('note', [note], leave).filter((it) => !it.disabled);
    const actions = items.map(({ label, run }) => ({ label, onPress: () => attempt(run) }));
    return { icon: 'trash', message: t('trash.noteIsTrashed'), actions };
  }
  if (note.conflictOf) {
    return {
      icon: 'conflict',
      message: t('note.isConflictCopy'),
      actions: compareOrOpen(note.id, t('note.openOriginal'), note.conflictOf),
    };
  }
  if (copyId)
    return {
      icon: 'conflict',
      message: t('note.hasConflictCopy'),
      actions: compareOrOpen(copyId, t('note.openCopy'), copyId),
    };
  return null;
}

const styles = StyleSheet.create({ notice: { marginBottom: space.md } });
