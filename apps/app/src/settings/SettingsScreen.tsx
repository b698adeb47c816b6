import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAttempt } from '../actions/use-attempt';
import { AppLockSwitch } from '../app-lock/AppLockSwitch';
import { useCore, useSettings } from '../core/hooks';
import { CheckRow } from '../diagnostics/CheckRow';
import { ExportLogRow } from '../diagnostics/ExportLogRow';
import { useEncryptionStatus } from '../encryption/queries';
import { Screen } from '../navigation/Screen';
import { LinkRow } from '../setting-rows/LinkRow';
import { SettingSwitch } from '../setting-rows/SettingSwitch';
import { size } from '../theme/tokens';
import { Choice } from '../ui/Choice';
import { Column } from '../ui/Column';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { LanguageRow } from './LanguageRow';
import { ServerSection } from './ServerSection';
import { TextSection } from './TextSection';

const THEMES = ['system', 'light', 'dark'] as const;

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { settings } = useCore();
  const values = useSettings();
  const { attemptAlways } = useAttempt();
  const mode = useEncryptionStatus()?.mode;
  return (
    <Screen title={t('settings.title')} isNested>
      <Column width={size.settings}>
        <ServerSection />
        <Section title={t('settings.notes')}>
          <LinkRow
            icon="lock"
            label={t('encryption.title')}
            detail={mode && t(`encryption.modes.${mode}`)}
            to="/encryption"
          />
          <LinkRow
            icon="import"
            label={t('transfer.title')}
            detail={t('settings.transferDetail')}
            to="/transfer"
          />
          <AppLockSwitch />
        </Section>
        <Section title={t('settings.appearance')}>
          <Choice
            label={t('settings.theme')}
            options={THEMES.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
            value={values.theme}
            onChange={(theme) => attemptAlways(() => settings.update({ theme }))}
          />
          <LanguageRow />
        </Section>
        <TextSection />
        <Section title={t('settings.writing')}>
          <SettingSwitch name="plainSource" />
          <SettingSwitch name="spellCheck" />
          <SettingSwitch name="mergeEdits" />
        </Section>
        <Section title={t('settings.troubleshooting')}>
          <CheckRow />
          <ExportLogRow />
        </Section>
        <Section title={t('settings.about')}>
          <Text color="muted">
            {t('settings.aboutText', { version: Constants.expoConfig?.version ?? '' })}
          </Text>
          <LinkRow icon="licence" label={t('licences.title')} to="/licences" />
        </Section>
      </Column>
    </Screen>
  );
}
