import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useShowDialog } from '../dialogs/dialog-host';
import { DialogForm } from '../dialogs/DialogForm';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

/** Asks before removing notes that no server has just confirmed. Resolves to whether to go ahead. */
export function useWarnOfRemoval(): (cause?: string) => Promise<boolean> {
  const { t } = useTranslation();
  const show = useShowDialog();
  return async (cause) => {
    const title = t('account.removal.title');
    const answer = await show<'remove' | 'export'>({ title }, (close) => (
      <DialogForm
        submit={{
          kind: 'danger',
          label: t('account.removal.anyway'),
          onPress: () => close('remove'),
        }}
        onCancel={() => close()}
      >
        {!!cause && <Banner message={cause} />}
        <Text color="muted">{t('account.removal.warning')}</Text>
        <Button label={t('account.removal.export')} onPress={() => close('export')} />
      </DialogForm>
    ));
    if (answer === 'export') router.push('/transfer');
    return answer === 'remove';
  };
}
