import type { ReactNode } from 'react';
import { Text } from '../ui/Text';

export function Failure({ message }: { message: string | null }): ReactNode {
  if (!message) return null;
  return (
    <Text variant="small" color="danger" role="alert">
      {message}
    </Text>
  );
}
