import { SYNC_INTERVAL_MINUTES } from '@shn/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAttempt } from '../actions/use-attempt';
import { useCore, useSettings } from '../core/hooks';
import { TextField } from '../ui/TextField';

const { min, max } = SYNC_INTERVAL_MINUTES;
const isValid = (text: string) => /^\d+$/.test(text) && Number(text) >= min && Number(text) <= max;

export function IntervalField(): ReactNode {
  const { t } = useTranslation();
  const { settings } = useCore();
  const { attemptAlways } = useAttempt();
  const [text, setText] = useState(String(useSettings().syncIntervalMinutes));
  return (
    <TextField
      label={t('settings.interval')}
      hint={t('settings.intervalHint')}
      error={isValid(text) ? undefined : t('settings.intervalInvalid', { min, max })}
      inputMode="numeric"
      value={text}
      onChangeText={(typed) => {
        setText(typed);
        if (isValid(typed))
          attemptAlways(() => settings.update({ syncIntervalMinutes: Number(typed) }));
      }}
    />
  );
}
