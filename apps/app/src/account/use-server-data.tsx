import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { describeError } from '../i18n/describe-error';
import { useTheme } from '../theme/theme';
import { Banner } from '../ui/Banner';

const KEY = 'server';

/** Unlike the notes, this is read from the server: it can fail, and is not kept once off screen. */
export function useServerData<Data>(
  name: string,
  read: () => Promise<Data>,
  refetchInterval?: number,
): UseQueryResult<Data> {
  return useQuery({
    queryKey: [KEY, name],
    queryFn: read,
    gcTime: 0,
    throwOnError: false,
    refetchInterval,
  });
}

/** Reads all of that again, after a change. */
export function useRefresh(): () => Promise<void> {
  const client = useQueryClient();
  return () => client.invalidateQueries({ queryKey: [KEY] });
}

/** Shows that a read is under way or has failed, and otherwise nothing. */
export function ReadState({ query }: { query: UseQueryResult }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (!query.error)
    return (
      query.isPending && <ActivityIndicator aria-label={t('common.loading')} color={colors.muted} />
    );
  const retry = { label: t('common.tryAgain'), onPress: () => void query.refetch() };
  return <Banner isError message={describeError(t, query.error)} actions={[retry]} />;
}
