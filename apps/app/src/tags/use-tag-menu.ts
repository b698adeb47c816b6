import { parentsOf, type Reach, type Tag } from '@shn/core';
import { useGlobalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useCore } from '../core/hooks';
import { useMenu, type MenuItem } from '../dialogs/menu';
import { oneLine, usePrompt } from '../dialogs/prompt';
import { showList, type Place } from '../navigation/places';
import { groupsOf, useTag, useTags } from './queries';
import { useTagChanges } from './use-tag-changes';

export function useTagMenu(): (tag: Tag) => MenuItem[] {
  const { t } = useTranslation();
  const { tags } = useCore();
  const all = useTags() ?? [];
  const menu = useMenu();
  const prompt = usePrompt();
  const changes = useTagChanges();
  const shownId = useTag(useGlobalSearchParams<Place>().tag)?.id;

  return ({ id, title, group }) => {
    /** Keeps the list on the tag, which may have another id now, or have gone. */
    const follow = (tag?: string) => {
      if (id === shownId && tag !== id) showList({ tag });
    };
    /** Runs a change once it is settled whether it may edit other people's notes. */
    const withReach = (change: (reach: Reach) => unknown) => async () => {
      const reach = await changes.askReach({ id, title });
      if (reach) await change(reach);
    };
    const rename = async (name: string, reach: Reach) => {
      const renamed = await tags.rename(id, name, reach);
      follow(renamed.id);
      changes.announceRename(renamed, () => {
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
      .filter((other) => other.id !== id && !parentsOf(other.title).includes(title))
      .map((other): MenuItem => ({
        label: other.title,
        icon: 'tag',
        run: withReach((reach) => rename(other.title, reach)),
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
    const remove = withReach(async (reach) => {
      const restore = await tags.delete(id, reach);
      follow();
      changes.offerUndo(t('tags.deleted', { title }), restore);
    });

    const merge: MenuItem = {
      label: t('tags.merge'),
      icon: 'merge',
      run: () => menu(t('tags.merge'), merges),
    };
    return [
      {
        label: t('tags.rename'),
        icon: 'edit',
        run: withReach((reach) => ask(t('tags.rename'), (name) => rename(name, reach), title)),
      },
      { label: t('tags.group'), icon: 'board', run: () => menu(t('tags.group'), groups) },
      ...(merges.length > 0 ? [merge] : []),
      { label: t('tags.delete'), icon: 'trash', isDanger: true, run: remove },
    ];
  };
}
