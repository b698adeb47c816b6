import { router } from 'expo-router';
import { useEffect } from 'react';
import { useConnection } from '../core/hooks';

/** Opens the sign-in screen once the server refuses this device. The notes stay within reach behind it. */
export function useReturnToSignIn(): void {
  const isExpired = useConnection()?.isExpired;
  useEffect(() => {
    if (isExpired) router.navigate('/connect');
  }, [isExpired]);
}
