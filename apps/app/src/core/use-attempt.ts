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
