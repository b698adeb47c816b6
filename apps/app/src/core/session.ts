import { createCore, type Core } from '@shn/core';
import type { QueryClient } from '@tanstack/react-query';
import { speak } from '../i18n/speak';
import { host } from '../platform/host';
import { log } from '../platform/log';
import { tabs } from '../platform/tabs';
import type { AppPorts, FileAccess } from '../platform/types';
import { OpenDrafts } from './open-drafts';
import { createQueryClient } from './queries';

/** The open notes of this device, for as long as this tab or app holds them. */
export interface Session {
  core: Core;
  drafts: OpenDrafts;
  fileAccess: FileAccess;
  queryClient: QueryClient;
  /** Saves and closes. Refuses, with false, while some typed text cannot be stored. */
  end(): Promise<boolean>;
}

export async function startSession(ports: AppPorts): Promise<Session> {
  const core = await createCore(ports);
  const drafts = new OpenDrafts(core.notes);

  const stopRescuing = await tabs.saveRescued(async (edits) => {
    for (const edit of edits) await core.notes.saveText(edit);
  });

  // A translation that cannot be fetched must not keep anyone from their notes.
  const followLanguage = () =>
    core.settings
      .get()
      .then(({ language }) => speak(language))
      .catch(log.failed('loading a translation'));
  await followLanguage();

  const rescue = () => tabs.keepRescued(drafts.unsaved);
  // Out of sight, timers and sockets may be frozen, so neither can be left to start a sync.
  const syncNow = () => void core.sync.now().catch(log.failed('syncing'));
  const watchers = [
    stopRescuing,
    host.onReturn(syncNow),
    host.onReturn(() => void followLanguage()),
    host.onLeave(() => {
      // A closing tab ends the save half-way, so the text is first put somewhere quicker.
      void drafts.saveAll().then(rescue).catch(log.failed('saving on leaving')).finally(syncNow);
      rescue();
    }),
  ];
  core.startAutoSync();

  const queryClient = createQueryClient(core);
  return {
    core,
    drafts,
    fileAccess: ports.fileAccess,
    queryClient,
    async end() {
      if (!(await drafts.saveAll())) return false;
      for (const stop of watchers) stop();
      rescue();
      await core.close();
      queryClient.clear();
      return true;
    },
  };
}
