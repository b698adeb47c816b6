import { useEffect, useState } from 'react';
import { useCore, useSettings } from '../core/hooks';
import { showList } from '../navigation/places';

/** After signing in: leaves Welcome behind, and shows the notes as soon as their screens exist. */
export function useEnterApp(): () => Promise<void> {
  const { settings } = useCore();
  const { isWelcomed } = useSettings();
  const [isSignedIn, setSignedIn] = useState(false);
  useEffect(() => {
    if (isSignedIn && isWelcomed) showList({});
  }, [isSignedIn, isWelcomed]);

  return async () => {
    await settings.update({ isWelcomed: true });
    setSignedIn(true);
  };
}
