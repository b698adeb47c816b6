import type { Connection, Core, SettingsValues, Topic } from '@shn/core';
import {
  keepPreviousData,
  usePrefetchQuery,
  useQuery,
  useSuspenseQuery,
} from '@tanstack/react-query';
import { createContext, use } from 'react';
import { IsContainedContext } from '../ui/Contained';
import type { Session } from './session';

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('The notes are not open');
  return session;
}

export function useCore(): Core {
  return useSession().core;
}

export interface LiveQuery<Data> {
  key: unknown[];
  /** It is read again after each commit that touches one of these. */
  topics: Topic[];
  read: (core: Core) => Promise<Data>;
}

function useOptions<Data>({ key, topics, read }: LiveQuery<Data>) {
  const core = useCore();
  return { queryKey: key, meta: { topics }, queryFn: () => read(core) };
}

/** Undefined until the first read. With `keepPrevious`, a new key shows the old data meanwhile. */
export function useLive<Data>(
  query: LiveQuery<Data>,
  { keepPrevious = false } = {},
): Data | undefined {
  return useQuery({
    ...useOptions(query),
    throwOnError: use(IsContainedContext),
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  }).data;
}

/** Has it ready for a `useLive` that may follow. */
export function useReadAhead<Data>(query: LiveQuery<Data>): void {
  usePrefetchQuery(useOptions(query));
}

/** For what every screen needs. The root waits for these, so nothing below it ever does. */
export function useEssential<Data>(query: LiveQuery<Data>): Data {
  return useSuspenseQuery(useOptions(query)).data;
}

export function useSettings(): SettingsValues {
  return useEssential({
    key: ['settings'],
    topics: ['settings'],
    read: (core) => core.settings.get(),
  });
}

export function useConnection(): Connection | null {
  return useEssential({
    key: ['account'],
    topics: ['account'],
    read: (core) => core.account.get(),
  });
}
