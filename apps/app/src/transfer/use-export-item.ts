import type { ExportScope } from '@shn/core/transfer';
import { useTranslation } from 'react-i18next';
import { useMenu, type MenuItem } from '../dialogs/menu';
import { useTransfers } from './job';

export const EXPORT_FORMATS = ['markdown', 'jex'] as const;

/** The item that exports one notebook or note, to a file named after it. */
export function useExportItem(): (scope: ExportScope, name: string) => MenuItem {
  const { t } = useTranslation();
  const menu = useMenu();
  const transfers = useTransfers();
  return (scope, name) => ({
    label: t('transfer.export'),
    icon: 'export',
    run: () =>
      menu(
        t('transfer.export'),
        EXPORT_FORMATS.map((format) => ({
          label: t(`transfer.formats.${format}.label`),
          icon: 'export',
          run: () => transfers.startExport(format, scope, name),
        })),
      ),
  });
}
