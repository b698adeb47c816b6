import type { SignedInDevice } from '@shn/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAttempt } from '../actions/use-attempt';
import { useConfirm } from '../dialogs/confirm';
import { shortDate } from '../i18n/dates';
import { IconButton } from '../ui/IconButton';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { useToast } from '../ui/toast';
import { Fact } from './Fact';
import { useRefresh } from './use-server-data';

interface Props {
  devices: SignedInDevice[];
  signOut: (id: string) => Promise<void>;
}

export function Devices({ devices, signOut }: Props): ReactNode {
  const { t } = useTranslation();
  const { attempt } = useAttempt();
  const toast = useToast();
  const confirm = useConfirm();
  const refresh = useRefresh();
  return (
    <Section title={t('security.devices')}>
      {devices.length === 0 && <Text color="muted">{t('security.noDevices')}</Text>}
      {devices.map(({ id, isCurrent, lastSeenAt, signedInAt, ...device }) => {
        const name = device.name ?? t('security.unnamedDevice');
        const times = { seen: shortDate(lastSeenAt), signedIn: shortDate(signedInAt) };
        const end = async () => {
          const isSure = await confirm({
            title: t('security.signOutQuestion', { name }),
            message: `${t('security.deviceTimes', times)}\n\n${t('security.signOutEffect')}`,
            action: t('settings.signOut'),
          });
          if (!isSure) return;
          await signOut(id).then(refresh);
          toast({ message: t('security.deviceSignedOut', { name }) });
        };
        return (
          <Fact
            key={id}
            label={name}
            detail={isCurrent ? t('security.thisDevice') : t('security.deviceTimes', times)}
          >
            {!isCurrent && (
              <IconButton
                icon="signOut"
                label={t('security.signOutDevice', { name })}
                onPress={() => attempt(end, id)}
              />
            )}
          </Fact>
        );
      })}
    </Section>
  );
}
