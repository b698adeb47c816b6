import { useEffectEvent, useLayoutEffect } from 'react';
import { interceptBack } from '../platform/back-button';

/** While `isActive`, Android's or the browser's Back runs `close` instead of leaving. */
export function useBackButton(isActive: boolean, close: () => void): void {
  const onBack = useEffectEvent(close);
  // What has left the screen must let go at once, or it would swallow a quick second Back.
  useLayoutEffect(() => (isActive ? interceptBack(() => onBack()) : undefined), [isActive]);
}
