import type { Core, Topic } from '@shn/core';
import { QueryClient, type Query } from '@tanstack/react-query';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { topics: Topic[] };
  }
}

/** A cache whose entries are read again after each commit that touches one of their topics. */
export function createQueryClient(core: Core): QueryClient {
  // Everything is read from the device, so neither the network nor time makes it stale.
  const client = new QueryClient({
    defaultOptions: {
      queries: { staleTime: Infinity, networkMode: 'always', retry: false, throwOnError: true },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  core.onChange(({ topics }) => {
    const predicate = ({ meta }: Query) => meta?.topics.some((topic) => topics.has(topic)) ?? false;
    // A first read that is still under way would otherwise be taken as fresh.
    void client.cancelQueries({ predicate }).then(() => client.invalidateQueries({ predicate }));
  });
  return client;
}
