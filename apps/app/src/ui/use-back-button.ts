import { useEffect, useEffectEvent } from 'react';
import { interceptBack } from '../platform/back-button';

/** While `isActive`, Android's or the browser's Back runs `close` instead of leaving. */
export function useBackButton(isActive: boolean, close: () => void): void {
  const onBack = useEffectEvent(close);
  useEffect(() => (isActive ? interceptBack(() => onBack()) : undefined), [isActive]);
}
