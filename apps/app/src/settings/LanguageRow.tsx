import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCore, useSettings } from '../core/hooks';
import { LANGUAGES } from '../i18n/languages';
import { speak } from '../i18n/speak';
import { MenuRow } from '../setting-rows/MenuRow';

export function LanguageRow(): ReactNode {
  const { t } = useTranslation();
  const { settings } = useCore();
  return (
    <MenuRow
      icon="language"
      label={t('settings.language')}
      options={[
        { value: 'system', label: t('settings.themes.system') },
        ...Object.entries(LANGUAGES).map(([value, { name }]) => ({ value, label: name })),
      ]}
      value={useSettings().language}
      onChange={async (language) => {
        await settings.update({ language });
        await speak(language, { mayRestart: true });
      }}
    />
  );
}
