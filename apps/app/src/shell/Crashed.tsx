import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { log } from '../platform/log';
import { NotOpen } from './NotOpen';

export function Crashed({ error, retry }: ErrorBoundaryProps): ReactNode {
  useEffect(() => log.failed('drawing the app')(error), [error]);
  return <NotOpen opening={{ phase: 'failed', error }} retry={() => void retry()} />;
}
