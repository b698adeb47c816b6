import type { Tag } from '@shn/core';
import { useGlobalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useAttempt } from '../actions/use-attempt';
import { useCore } from '../core/hooks';
import { useMenu, type MenuItem } from '../dialogs/menu';
import { oneLine, usePrompt } from '../dialogs/prompt';
import { showList, type Place } from '../navigation/places';
import { useToast } from '../ui/toast';
import { groupsOf, useTags } from './queries';
import { useAnnounceMerge } from './use-announce-merge';

export function useTagMenu(): (tag: Tag) => MenuItem[] {
  const { t } = useTranslation();
  const { tags } = useCore();
  const all = useTags() ?? [];
  const menu = useMenu();
  const prompt = usePrompt();
  const toast = useToast();
  const { attemptAlways } = useAttempt();
  const announceMerge = useAnnounceMerge();
  const shownId = useGlobalSearchParams<Place>().tag;

  return ({ id, title, group }) => {
    /** Keeps the list on the tag, which may have another id now, or have gone. */
    const follow = (tag?: string) => {
      if (id === shownId && tag !== id) showList({ tag });
    };
    const rename = async (name: string) => {
      const renamed = await tags.rename(id, name);
      follow(renamed.id);
      announceMerge(renamed.merge, () => {
        if (id === shownId) showList({ tag: id });
      });
    };
    const ask = (heading: string, submit: (name: string) => Promise<void>, initial?: string) =>
      prompt({
        title: heading,
        action: t('common.save'),
        fields: oneLine(t, initial),
        submit: ({ text }) => submit(text),
      });

    const merges = all
      .filter((other) => other.id !== id)
      .map((other): MenuItem => ({
        label: other.title,
        icon: 'tag',
        run: () => rename(other.title),
      }));
    const groups: MenuItem[] = [
      ...[null, ...groupsOf(all)].map((name) => ({
        label: name ?? t('tags.noGroup'),
        isChecked: name === group,
        run: () => tags.setGroup(id, name),
      })),
      {
        label: t('tags.newGroup'),
        run: () => ask(t('tags.newGroup'), (name) => tags.setGroup(id, name)),
      },
    ];
    const remove = async () => {
      const restore = await tags.delete(id);
      follow();
      const action = { label: t('common.undo'), onPress: () => attemptAlways(restore) };
      toast({ message: t('tags.deleted', { title }), action });
    };

    const merge: MenuItem = {
      label: t('tags.merge'),
      icon: 'merge',
      run: () => menu(t('tags.merge'), merges),
    };
    return [
      { label: t('tags.rename'), icon: 'edit', run: () => ask(t('tags.rename'), rename, title) },
      { label: t('tags.group'), icon: 'board', run: () => menu(t('tags.group'), groups) },
      ...(merges.length > 0 ? [merge] : []),
      { label: t('tags.delete'), icon: 'trash', isDanger: true, run: remove },
    ];
  };
}
