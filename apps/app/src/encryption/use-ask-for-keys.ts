import { router } from 'expo-router';
import { useEffect } from 'react';
import { useEncryptionStatus } from './queries';

/** Opens the encryption screen once each time that sync comes to wait for the user there. */
export function useAskForKeys(): void {
  const mode = useEncryptionStatus()?.mode;
  useEffect(() => {
    if (mode === 'locked' || mode === 'decrypt-requested') router.navigate('/encryption');
  }, [mode]);
}
