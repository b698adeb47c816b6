import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { NotOpen } from './NotOpen';

export function Crashed({ error, retry }: ErrorBoundaryProps): ReactNode {
  return <NotOpen opening={{ phase: 'failed', error }} retry={() => void retry()} />;
}
