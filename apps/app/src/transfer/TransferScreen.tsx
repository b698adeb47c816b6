import { localDate } from '@shn/core';
import type { Source } from '@shn/core/transfer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type GestureResponderEvent } from 'react-native';
import { useMenu } from '../dialogs/menu';
import { Screen } from '../navigation/Screen';
import { host } from '../platform/host';
import { log } from '../platform/log';
import { pickers } from '../platform/pickers';
import { size } from '../theme/tokens';
import { Column } from '../ui/Column';
import { Row } from '../ui/Row';
import { Rows } from '../ui/Rows';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { useToast } from '../ui/toast';
import { useTransfers } from './job';
import { JobView } from './JobView';
import { EXPORT_FORMATS } from './use-export-item';

const SOURCES: Source[] = ['joplin', 'obsidian', 'notion', 'evernote', 'keep'];

export function TransferScreen(): ReactNode {
  const { t } = useTranslation();
  const { job } = useTransfers();
  return (
    <Screen title={t('transfer.title')} isNested>
      {job ? <JobView job={job} /> : <Choices />}
    </Screen>
  );
}

function Choices() {
  const { t } = useTranslation();
  const transfers = useTransfers();
  const menu = useMenu();
  const toast = useToast();

  const importFrom = async (source: Source, kind: 'files' | 'folder') => {
    const files = await pickers[kind]().catch((error: unknown) => {
      log.failed('picking files')(error);
      toast({ message: t('transfer.denied') });
    });
    if (files?.length) transfers.startImport(files, source);
  };
  const choose = (source: Source, event: GestureResponderEvent) =>
    menu(
      t(`transfer.sources.${source}.label`),
      [
        { label: t('transfer.pickFiles'), icon: 'note', run: () => importFrom(source, 'files') },
        {
          label: t('transfer.pickFolder'),
          icon: 'notebook',
          run: () => importFrom(source, 'folder'),
        },
      ],
      event,
    );

  return (
    <Column width={size.settings}>
      <Section title={t('transfer.import')}>
        <Text variant="small" color="muted">
          {t('transfer.importHint')} {host.hasMouse && t('transfer.dropHint')}
        </Text>
        <Rows>
          {SOURCES.map((source) => (
            <Row
              key={source}
              icon="import"
              {...t(`transfer.sources.${source}`, { returnObjects: true })}
              onPress={(event) => choose(source, event)}
            />
          ))}
        </Rows>
      </Section>
      <Section title={t('transfer.exportAll')}>
        <Text variant="small" color="muted">
          {t('transfer.exportOne')}
        </Text>
        <Rows>
          {EXPORT_FORMATS.map((format) => (
            <Row
              key={format}
              icon="export"
              {...t(`transfer.formats.${format}`, { returnObjects: true })}
              onPress={() =>
                transfers.startExport(
                  format,
                  { kind: 'all' },
                  `${t('transfer.fileName')} ${localDate(new Date())}`,
                )
              }
            />
          ))}
        </Rows>
      </Section>
    </Column>
  );
}
