import { useSession } from '../core/hooks';
import { log } from '../platform/log';
import { useHandler } from '../ui/use-handler';
import { useWorkspace } from './hooks';
import { isAmongSeveral } from './tabs';

/** Discards a new note that has been left blank, unless it is still open in one of several tabs. */
export function useDiscardBlank(): (id: string) => void {
  const { core, drafts } = useSession();
  const workspace = useWorkspace();
  const discard = async (id: string) => {
    if (!(await drafts.saveAll())) return;
    if (isAmongSeveral(workspace.layout.get().tabs, id)) return;
    await core.notes.discardIfBlank(id);
    await workspace.forgetIfGone([id]);
  };
  return useHandler((id: string) => void discard(id).catch(log.failed('discarding a blank note')));
}
