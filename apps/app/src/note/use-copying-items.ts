import { linkTo, type NoteSummary } from '@shn/core';
import { setStringAsync } from 'expo-clipboard';
import { useNavigationContainerRef } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useSession } from '../core/hooks';
import type { MenuItem } from '../dialogs/menu';
import { listOf, useShowNote, type Place } from '../navigation/places';
import { useToast } from '../ui/toast';

/** The menu items that copy a note, or a link to it. */
export function useCopyingItems(): (note: NoteSummary) => MenuItem[] {
  const { t } = useTranslation();
  const { core, drafts } = useSession();
  const toast = useToast();
  const showNote = useShowNote();
  const navigation = useNavigationContainerRef() as {
    getCurrentRoute(): { params?: Place } | undefined;
  };

  async function duplicate(noteId: string) {
    await drafts.saveAll();
    const id = await core.notes.duplicate(noteId, ` ${t('note.copySuffix')}`);
    const open = () => showNote({ ...listOf(navigation.getCurrentRoute()?.params ?? {}), id });
    toast({ message: t('note.duplicated'), action: { label: t('common.open'), onPress: open } });
  }

  /** By id, so that it outlasts a new title, and is not taken by a namesake. */
  async function copyLink({ id, name }: NoteSummary) {
    await setStringAsync(linkTo(name || t('note.untitled'), id));
    toast({ message: t('note.linkCopied') });
  }

  return (note) => {
    const items: MenuItem[] = [
      { label: t('note.copyLink'), icon: 'link', run: () => copyLink(note) },
    ];
    if (note.role === 'owner' || (note.role === 'edit' && note.spaceId))
      items.push({ label: t('note.duplicate'), icon: 'duplicate', run: () => duplicate(note.id) });
    return items;
  };
}
