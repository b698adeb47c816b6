import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAttempt } from '../actions/use-attempt';
import { useCore } from '../core/hooks';
import { space } from '../theme/tokens';
import { Button } from '../ui/Button';
import { Column } from '../ui/Column';
import { Logo } from '../ui/Logo';
import { Pane } from '../ui/Pane';
import { Text } from '../ui/Text';

export function WelcomeScreen(): ReactNode {
  const { t } = useTranslation();
  const { settings } = useCore();
  const { attempt } = useAttempt();
  return (
    <Pane>
      <Column isCentred>
        <Logo size={64} />
        <Text variant="display" role="heading">
          {t('common.appName')}
        </Text>
        <Text color="muted">{t('welcome.tagline')}</Text>
        <View style={styles.choices}>
          <Button
            kind="primary"
            label={t('welcome.useLocally')}
            onPress={() => attempt(() => settings.update({ isWelcomed: true }))}
          />
          <Button label={t('welcome.connect')} onPress={() => router.push('/connect')} />
        </View>
        <Text variant="small" color="muted">
          {t('welcome.reassurance')}
        </Text>
      </Column>
    </Pane>
  );
}

const styles = StyleSheet.create({ choices: { gap: space.md, marginTop: space.xl } });
