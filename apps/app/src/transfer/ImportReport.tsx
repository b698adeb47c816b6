import { FlashList } from '@shopify/flash-list';
import type { ImportSummary } from '@shn/core/transfer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { describeError } from '../i18n/describe-error';
import { showList } from '../navigation/places';
import { size, space } from '../theme/tokens';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Buttons } from '../ui/Buttons';
import { Text } from '../ui/Text';
import { useTransfers } from './job';

/** What came in, and each thing that did not with its reason. */
export function ImportReport({ summary }: { summary: ImportSummary }): ReactNode {
  const { t } = useTranslation();
  const transfers = useTransfers();
  const { status, imported, failure } = summary;
  // After a second import of one file, the few real problems would otherwise be lost in the crowd.
  const isKnown = ({ reason }: ImportSummary['skipped'][number]) => reason === 'already-imported';
  const skipped = [
    ...summary.skipped.filter((item) => !isKnown(item)),
    ...summary.skipped.filter(isKnown),
  ];

  const header = (
    <View style={styles.header}>
      {failure && (
        <Banner
          isError
          message={[failure.files, describeError(t, failure)].filter(Boolean).join('\n')}
        />
      )}
      {status === 'cancelled' && <Banner icon="close" message={t('transfer.cancelled')} />}
      {(!failure || imported > 0) && (
        <Text variant="heading" role="heading">
          {t('transfer.imported', { count: imported })}
        </Text>
      )}
      <Buttons>
        {imported > 0 && (
          <Button
            kind="primary"
            label={t('transfer.showNotes')}
            onPress={() => {
              transfers.dismiss();
              showList({});
            }}
          />
        )}
        <Button label={t('common.done')} onPress={() => transfers.dismiss()} />
      </Buttons>
      {skipped.length > 0 && (
        <Text variant="strong">{t('transfer.skipped', { count: skipped.length })}</Text>
      )}
    </View>
  );

  return (
    <View style={styles.report}>
      <FlashList
        data={skipped}
        ListHeaderComponent={header}
        contentContainerStyle={styles.content}
        renderItem={({ item: { item, reason } }) => (
          <View style={styles.item}>
            <Text variant="label" selectable>
              {item}
            </Text>
            <Text variant="small" color="muted">
              {t(`transfer.reasons.${reason}`)}
            </Text>
          </View>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  report: { flex: 1, width: '100%', maxWidth: size.settings + 2 * space.xl, alignSelf: 'center' },
  content: { padding: space.xl },
  header: { gap: space.lg },
  item: { paddingTop: space.md },
});
