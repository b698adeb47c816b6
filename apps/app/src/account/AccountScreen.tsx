import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCore } from '../core/hooks';
import { usePrompt } from '../dialogs/prompt';
import { Screen } from '../navigation/Screen';
import { size } from '../theme/tokens';
import { Button } from '../ui/Button';
import { Column } from '../ui/Column';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { useToast } from '../ui/toast';
import { BlockedPeople } from './BlockedPeople';
import { Devices } from './Devices';
import { DisplayName } from './DisplayName';
import { Fact } from './Fact';
import { currentPasswordField, newPasswordFields } from './fields';
import { Storage } from './Storage';
import { TwoStep } from './TwoStep';
import { ReadState, useRefresh, useServerData } from './use-server-data';

export function AccountScreen(): ReactNode {
  const { t } = useTranslation();
  const { security } = useCore().account;
  const prompt = usePrompt();
  const refresh = useRefresh();
  const toast = useToast();
  const query = useServerData('account', () => security.summary());
  const account = query.data;

  const changePassword = () =>
    void prompt({
      title: t('security.changePassword'),
      action: t('security.changePassword'),
      intro: <Text color="muted">{t('security.passwordEffect')}</Text>,
      fields: { password: currentPasswordField(t), ...newPasswordFields(t) },
      async submit({ password, newPassword }) {
        await security.changePassword(password, newPassword);
        toast({ message: t('security.passwordChanged') });
      },
    }).then(refresh);

  return (
    <Screen title={t('security.title')} isNested>
      <Column width={size.settings}>
        <ReadState query={query} />
        {account && (
          <>
            <DisplayName name={account.name} />
            <Section title={t('security.signingIn')}>
              <Fact label={account.email}>
                <Button label={t('security.changePassword')} onPress={changePassword} />
              </Fact>
              <TwoStep account={account} />
            </Section>
            <Devices devices={account.devices} signOut={(id) => security.signOutDevice(id)} />
            <BlockedPeople />
            <Storage account={account} />
          </>
        )}
      </Column>
    </Screen>
  );
}
