import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAttempt } from '../actions/use-attempt';
import { useCore } from '../core/hooks';
import { host } from '../platform/host';
import { themedStyles } from '../theme/theme';
import { space } from '../theme/tokens';
import { Banner } from '../ui/Banner';
import { Button, type ButtonProps } from '../ui/Button';
import { Column } from '../ui/Column';
import { Logo } from '../ui/Logo';
import { Pane } from '../ui/Pane';
import { Text } from '../ui/Text';
import { SignInFields } from './SignInFields';
import { useSignInForm } from './use-sign-in-form';

export function WelcomeScreen(): ReactNode {
  const { t } = useTranslation();
  const { settings } = useCore();
  const { attempt } = useAttempt();
  const url = host.ownServerUrl;
  const locally = {
    label: t('welcome.useLocally'),
    onPress: () => attempt(() => settings.update({ isWelcomed: true })),
  };
  return (
    <Pane>
      <Column isCentred>
        <Logo size={64} />
        <Text variant="display" role="heading">
          {t('common.appName')}
        </Text>
        {url ? <SignInFirst url={url} locally={locally} /> : <LocallyFirst locally={locally} />}
      </Column>
    </Pane>
  );
}

/** Whoever has opened a server's address has most likely come for their notes on it. */
function SignInFirst({ url, locally }: { url: string; locally: ButtonProps }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const form = useSignInForm({ url, isUrlFixed: true });
  return (
    <>
      <Text color="muted">{t('welcome.signInTo', { server: url.replace(/^\w+:\/\//, '') })}</Text>
      <SignInFields field={form.field} />
      {!!form.error && <Banner isError message={form.error} />}
      <Button
        kind="primary"
        label={t('account.connect.submit')}
        isBusy={form.isBusy}
        onPress={form.submit}
      />
      <View style={styles.otherwise}>
        <Button {...locally} disabled={form.isBusy} />
        <Text variant="small" color="muted">
          {t('welcome.inThisBrowser')}
        </Text>
      </View>
    </>
  );
}

function LocallyFirst({ locally }: { locally: ButtonProps }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <>
      <Text color="muted">{t('welcome.tagline')}</Text>
      <View style={styles.choices}>
        <Button kind="primary" {...locally} />
        <Button label={t('welcome.connect')} onPress={() => router.push('/connect')} />
      </View>
      <Text variant="small" color="muted">
        {t('welcome.reassurance')}
      </Text>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  choices: { gap: space.md, marginTop: space.xl },
  otherwise: {
    gap: space.md,
    marginTop: space.sm,
    paddingTop: space.xl,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
}));
