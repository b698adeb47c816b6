import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAttempt } from '../actions/use-attempt';
import { log } from '../platform/log';
import { SettingRow } from '../setting-rows/SettingRow';
import { useToast } from '../ui/toast';
import { exportLog } from './export-log';

export function ExportLogRow(): ReactNode {
  const { t } = useTranslation();
  const { attempt } = useAttempt();
  const toast = useToast();
  return (
    <SettingRow
      icon="export"
      label={t('log.export')}
      detail={t('log.detail')}
      onPress={() => attempt(() => (log.read() ? exportLog() : toast({ message: t('log.empty') })))}
    />
  );
}
