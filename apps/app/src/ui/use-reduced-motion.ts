import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { log } from '../platform/log';

export function useIsMotionReduced(): boolean {
  const [isReduced, setReduced] = useState(false);
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setReduced, log.failed('asking about motion'));
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setReduced);
    return () => subscription.remove();
  }, []);
  return isReduced;
}
