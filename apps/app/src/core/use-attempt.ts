import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../dialogs/toast';
import { describeError } from '../i18n/describe-error';
import { log } from '../platform/log';

/** Runs something that the user asked for, and tells them if it fails. No failure is silent. */
export function useAttempt(): (action: () => unknown) => void {
  const toast = useToast();
  const { t } = useTranslation();
  return (action) => {
    new Promise((resolve) => resolve(action())).catch((error: unknown) => {
      log.failed('doing what was asked')(error);
      toast({ message: describeError(t, error) });
    });
  };
}

/** For an action that ends its screen: further presses do nothing, unless it has failed. */
export function useAttemptOnce(): (action: () => Promise<unknown>) => void {
  const attempt = useAttempt();
  const isBegun = useRef(false);
  return (action) => {
    if (isBegun.current) return;
    isBegun.current = true;
    attempt(() =>
      action().catch((error: unknown) => {
        isBegun.current = false;
        throw error;
      }),
    );
  };
}
