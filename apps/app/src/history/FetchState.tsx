import { hasCode } from '@shn/core';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { describeError } from '../i18n/describe-error';
import { space } from '../theme/tokens';
import { Banner } from '../ui/Banner';

/** Says why the list of versions may differ from that on other devices, if it may. */
export function FetchState({
  query,
  lacksRoom,
}: {
  query: UseQueryResult;
  lacksRoom: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { error, isFetching } = query;
  if (!error && !lacksRoom) return null;
  const retry = {
    label: t('common.tryAgain'),
    isBusy: isFetching,
    onPress: () => void query.refetch(),
  };
  return (
    <View style={styles.state}>
      {error ? (
        <Banner
          message={
            hasCode(error, 'offline')
              ? t('history.offline')
              : t('history.notFetched', { reason: describeError(t, error) })
          }
          actions={[retry]}
        />
      ) : (
        <Banner message={t('history.noRoom')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { paddingHorizontal: space.lg, paddingTop: space.sm },
});
