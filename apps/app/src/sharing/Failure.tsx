import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../ui/Text';
import { describeSharingError } from './queries';

interface Props {
  error: unknown;
  /** Shown in the error's place. */
  message?: string;
}

export function Failure({ error, message }: Props): ReactNode {
  const { t } = useTranslation();
  if (!error && !message) return null;
  return (
    <Text variant="small" color="danger" role="alert">
      {message ?? describeSharingError(t, error)}
    </Text>
  );
}
