import type { Core, Topic } from '@shn/core';
import { QueryCache, QueryClient, type Query } from '@tanstack/react-query';
import { log } from '../platform/log';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { topics: Topic[] };
  }
}

/** After a commit of this many items more are on their way: it is an import, or a first sync. */
const BULK_ITEMS = 100;
/** Drawing every one of those would take longer than the work itself. */
const BULK_PAUSE_MS = 1500;

/** A cache whose entries are read again after each commit that touches one of their topics. */
export function createQueryClient(core: Core): QueryClient {
  // Everything is read from the device, so neither the network nor time makes it stale.
  const client = new QueryClient({
    queryCache: new QueryCache({ onError: log.failed('reading for a screen') }),
    defaultOptions: {
      queries: { staleTime: Infinity, networkMode: 'always', retry: false, throwOnError: true },
    },
  });

  let changed = new Set<Topic>();
  let pause: ReturnType<typeof setTimeout> | undefined;

  function refresh() {
    const topics = changed;
    changed = new Set();
    const predicate = ({ meta }: Query) => meta?.topics.some((topic) => topics.has(topic)) ?? false;
    // A first read that is still under way would otherwise be taken as fresh.
    void client.cancelQueries({ predicate }).then(() => client.invalidateQueries({ predicate }));
  }

  core.onChange(({ topics, itemIds }) => {
    for (const topic of topics) changed.add(topic);
    const isBulk = itemIds.size >= BULK_ITEMS;
    if (isBulk && pause) return;
    refresh();
    if (!isBulk) return;
    pause = setTimeout(() => {
      pause = undefined;
      refresh();
    }, BULK_PAUSE_MS);
  });
  return client;
}
