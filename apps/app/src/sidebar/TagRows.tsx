import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMenu } from '../dialogs/menu';
import { useDrawer } from '../shell/drawer';
import { showBoard } from '../shell/places';
import { groupsOf, useTags } from '../tags/queries';
import { useTagMenu } from '../tags/use-tag-menu';
import { IconButton } from '../ui/IconButton';
import { secondaryPress } from '../ui/secondary-press';
import { PlaceRow } from './PlaceRow';
import { SidebarHeading } from './SidebarHeading';

/** The tags that are in use, and then each group with all of its own. */
export function TagRows({ activeId }: { activeId?: string }): ReactNode {
  const [{ t }, menu, menuItems, setDrawer] = [
    useTranslation(),
    useMenu(),
    useTagMenu(),
    useDrawer(),
  ];
  const tags =
    useTags()?.filter((tag) => tag.noteCount > 0 || !!tag.group || tag.id === activeId) ?? [];
  const openBoard = (group: string) => {
    setDrawer(false);
    showBoard({ group });
  };

  return [null, ...groupsOf(tags)].map((group) => {
    const members = tags.filter((tag) => tag.group === group);
    if (members.length === 0) return null;
    return (
      <Fragment key={group ?? ''}>
        <SidebarHeading title={group ?? t('tags.heading')}>
          {group && (
            <IconButton
              icon="board"
              label={t('boards.ofGroup', { group })}
              onPress={() => openBoard(group)}
            />
          )}
        </SidebarHeading>
        {members.map((tag) => (
          <PlaceRow
            key={tag.id}
            to={{ tag: tag.id }}
            icon="tag"
            title={tag.title}
            count={tag.noteCount}
            isActive={tag.id === activeId}
            {...secondaryPress((event) => menu(tag.title, menuItems(tag), event))}
          />
        ))}
      </Fragment>
    );
  });
}
