import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../i18n/describe-error';
import { goBack } from '../navigation/places';
import { Screen } from '../navigation/Screen';
import { shareInbox } from '../platform/share-inbox';
import { EmptyState } from '../ui/EmptyState';
import { CaptureForm } from './CaptureForm';

/** What the share sheet has brought. It waits for a yes, since any app or page can send something. */
export function CaptureScreen(): ReactNode {
  const { t } = useTranslation();
  const { data: received, error } = useQuery({
    queryKey: ['received', useLocalSearchParams().share],
    queryFn: () => shareInbox.read(),
    gcTime: 0,
    throwOnError: false,
  });
  const hasContent = received && received.texts.length + received.files.length > 0;
  return (
    <Screen title={t('capture.title')}>
      {hasContent ? (
        <CaptureForm received={received} />
      ) : (
        (received ?? error) && (
          <EmptyState
            icon="import"
            title={t('capture.nothing')}
            advice={error ? describeError(t, error) : t('capture.nothingAdvice')}
            action={{ label: t('common.back'), onPress: () => goBack() }}
          />
        )
      )}
    </Screen>
  );
}
