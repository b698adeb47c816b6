import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSettings } from '../core/hooks';
import { deviceLock } from '../platform/device-lock';
import { host } from '../platform/host';
import { log } from '../platform/log';

const LONGEST_ABSENCE_MS = 5 * 60_000;

/** `closed` is before the first unlock, when no screen exists yet. */
export type LockState = 'closed' | 'open' | 'relocked';

/** Locks at the start and after five minutes out of sight. Also gives a way to ask again. */
export function useLock(): [LockState, () => void] {
  const { t } = useTranslation();
  const isOn = useSettings().appLock && deviceLock !== null;
  const [state, setState] = useState<LockState>(isOn ? 'closed' : 'open');

  const unlock = () =>
    void deviceLock?.ask(t('appLock.prompt')).then((answer) => {
      // Removing the passcode takes the passcode, and must not cost anyone their notes.
      if (answer !== 'refused') setState('open');
    }, log.failed('asking to unlock'));
  const ask = useEffectEvent(unlock);
  useEffect(() => {
    if (state !== 'open') ask();
  }, [state]);

  useEffect(() => {
    if (!isOn) return;
    let leftAt: number | null = null;
    const stops = [
      deviceLock?.hideFromSwitcher(),
      host.onLeave(() => (leftAt ??= Date.now())),
      host.onReturn(() => {
        const absence = leftAt === null ? 0 : Date.now() - leftAt;
        leftAt = null;
        // Setting the clock back is no way round it.
        if (absence < 0 || absence >= LONGEST_ABSENCE_MS)
          setState((now) => (now === 'open' ? 'relocked' : now));
      }),
    ];
    return () => stops.forEach((stop) => stop?.());
  }, [isOn]);

  return [state, unlock];
}
