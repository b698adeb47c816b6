import { hasCode } from '@shn/core';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../i18n/describe-error';
import { log } from '../platform/log';
import { network } from '../platform/network';
import { useToast } from '../ui/toast';

interface Options {
  /** The caller shows `error` in place of a toast, as a sheet must, since it would hide one. */
  isInline?: boolean;
  /** Success leaves the screen, whose buttons must do nothing while it slides away. */
  endsScreen?: boolean;
}

interface Attempts {
  /**
   * For a press. Does nothing while the last press of that `button` is under way. Name buttons that
   * work side by side, such as each row's; those with no name exclude each other, as Keep and Discard.
   */
  attempt: (action: () => unknown, button?: string) => void;
  /** For what must never be dropped: typing, a new value for a setting, the app's own work. */
  attemptAlways: (action: () => unknown) => void;
  /** Whether a press is under way. */
  isBusy: boolean;
  /** With `isInline`, why the latest action failed. That the device is offline goes when it no longer is. */
  error: unknown;
}

/** Runs actions, and tells the user of each that fails. */
export function useAttempt({ isInline = false, endsScreen = false }: Options = {}): Attempts {
  const toast = useToast();
  const { t } = useTranslation();
  // Changed in place, since a second press may come before the next render.
  const [pressed] = useState(() => new Set<string>());
  const [isBusy, setBusy] = useState(false);
  const [error, setError] = useState<unknown>();
  useEffect(() => {
    if (hasCode(error, 'offline')) return network.onReconnect(() => setError(undefined));
    return undefined;
  }, [error]);

  async function succeeds(action: () => unknown) {
    if (isInline) setError(undefined);
    try {
      await action();
      return true;
    } catch (failure) {
      log.failed('doing what was asked')(failure);
      if (isInline) setError(failure);
      else toast({ message: describeError(t, failure) });
      return false;
    }
  }

  function attempt(action: () => unknown, button = '') {
    if (pressed.has(button)) return;
    pressed.add(button);
    setBusy(true);
    void succeeds(action).then((hasSucceeded) => {
      if (hasSucceeded && endsScreen) return;
      pressed.delete(button);
      setBusy(pressed.size > 0);
    });
  }

  return { attempt, attemptAlways: (action) => void succeeds(action), isBusy, error };
}
