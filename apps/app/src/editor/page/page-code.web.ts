import { queryOptions } from '@tanstack/react-query';

/** The editor's code. `lazy` would hold back its first showing by 300 ms, even once it is fetched. */
export const pageCode = queryOptions({
  queryKey: ['page code'],
  queryFn: async () => ({ Page: (await import('./Page')).default }),
  gcTime: Infinity,
});
