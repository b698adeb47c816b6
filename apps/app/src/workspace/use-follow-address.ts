import { router } from 'expo-router';
import { useEffect, useEffectEvent, useLayoutEffect, useState } from 'react';
import { useCore } from '../core/hooks';
import { listOf, type Place } from '../navigation/places';
import { host } from '../platform/host';
import { log } from '../platform/log';
import { useIsWide } from '../theme/theme';
import { useWorkspace } from './hooks';
import { openNotes, visit } from './tabs';

/**
 * Keeps a wide window's tabs in step with the address, and takes an app that starts at its first
 * screen back to where it was left.
 */
export function useFollowAddress(pathname: string, place: Place): void {
  const core = useCore();
  const workspace = useWorkspace();
  const isWide = useIsWide();

  const [left] = useState(() => workspace.layout.get().place);
  const resume = useEffectEvent(() => {
    if (!isWide || pathname !== '/' || Object.keys(place).length > 0) return;
    const list = listOf(left);
    if (Object.keys(list).length > 0) router.setParams(list);
    if (left.id) router.push({ pathname: '/note', params: left });
  });
  useEffect(() => resume(), []);

  const id = pathname === '/note' ? place.id : undefined;
  const isFollowed = isWide && (!!id || pathname === '/');
  const list = JSON.stringify(listOf(place));
  useLayoutEffect(() => {
    if (!isFollowed) return;
    const { tabs } = workspace.layout.get();
    workspace.update({
      tabs: id ? visit(tabs, id) : tabs,
      place: { ...(JSON.parse(list) as Place), ...(id && { id }) },
    });
  }, [workspace, isFollowed, id, list]);

  useEffect(() => {
    const stops = [
      host.onLeave(() => void workspace.save()),
      // Signing out, or in to another account, can take the notes away.
      core.onChange(({ topics }) => {
        if (!topics.has('account')) return;
        const open = openNotes(workspace.layout.get().tabs);
        workspace.forgetIfGone(open).catch(log.failed('closing tabs'));
      }),
      () => void workspace.save(),
    ];
    return () => stops.forEach((stop) => stop());
  }, [core, workspace]);
}
