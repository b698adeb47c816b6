import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import type { ButtonProps } from '../ui/Button';
import { useToast } from '../ui/toast';
import { useAttempt } from './use-attempt';

/** A button that copies a key or a code which is on screen, and says whether it could. */
export function useCopyButton(text: string): ButtonProps {
  const { t } = useTranslation();
  const { attempt } = useAttempt();
  const toast = useToast();
  const copy = async () => {
    const isCopied = await setStringAsync(text);
    toast({ message: t(`encryption.recovery.${isCopied ? 'copied' : 'notCopied'}`) });
  };
  return { label: t('encryption.recovery.copy'), onPress: () => attempt(copy) };
}
