import { localDate } from '@shn/core';
import type { Source } from '@shn/core/transfer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { useMenu } from '../dialogs/menu';
import { useToast } from '../dialogs/toast';
import { pickers } from '../platform/pickers';
import { Section } from '../settings/Section';
import { BackButton } from '../shell/BackButton';
import { size, space } from '../theme/tokens';
import { Bar } from '../ui/Bar';
import { Column } from '../ui/Column';
import { Pane } from '../ui/Pane';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { useTransfers } from './job';
import { JobView } from './JobView';
import { EXPORT_FORMATS } from './use-export-item';

const SOURCES: Source[] = ['joplin', 'obsidian', 'notion', 'evernote', 'keep'];

export function TransferScreen(): ReactNode {
  const [{ t }, { job }] = [useTranslation(), useTransfers()];
  return (
    <Pane>
      <Bar title={t('transfer.title')} leading={<BackButton />} />
      {job ? <JobView job={job} /> : <Choices />}
    </Pane>
  );
}

function Choices() {
  const [{ t }, transfers, menu, toast] = [useTranslation(), useTransfers(), useMenu(), useToast()];

  const importFrom = async (source: Source, kind: 'files' | 'folder') => {
    const files = await pickers[kind]().catch(() => toast({ message: t('transfer.denied') }));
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
          {t('transfer.importHint')} {pickers.onDrop && t('transfer.dropHint')}
        </Text>
        <View style={styles.rows}>
          {SOURCES.map((source) => (
            <Row
              key={source}
              icon="import"
              {...t(`transfer.sources.${source}`, { returnObjects: true })}
              onPress={(event) => choose(source, event)}
            />
          ))}
        </View>
      </Section>
      <Section title={t('transfer.exportAll')}>
        <View style={styles.rows}>
          {EXPORT_FORMATS.map((format) => (
            <Row
              key={format}
              icon="export"
              {...t(`transfer.formats.${format}`, { returnObjects: true })}
              onPress={() =>
                transfers.startExport(
                  format,
                  { kind: 'all' },
                  t('transfer.fileName', { date: localDate(new Date()) }),
                )
              }
            />
          ))}
        </View>
      </Section>
    </Column>
  );
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -space.md } });
