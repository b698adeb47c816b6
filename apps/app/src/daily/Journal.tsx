import { FlashList } from '@shopify/flash-list';
import type { DailyNote } from '@shn/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { monthOf } from '../calendar/Calendar';
import { monthInWords } from '../i18n/dates';
import { GroupHeading } from '../note-row/GroupHeading';
import { space } from '../theme/tokens';
import { EmptyState } from '../ui/EmptyState';
import { JournalEntry } from './JournalEntry';

const NO_ANCHOR = { disabled: true };

interface Props {
  /** Latest first. Undefined while they load. */
  days: DailyNote[] | undefined;
  header?: ReactElement;
}

/** The days as a feed. Only those in view read their text. */
export function Journal({ days, header }: Props): ReactNode {
  const { t } = useTranslation();
  const renderDay = ({ item, index }: { item: DailyNote; index: number }) => (
    <>
      {monthOf(item.day) !== monthOf(days?.[index - 1]?.day ?? '') && (
        <GroupHeading title={monthInWords(monthOf(item.day))} isFirst={index === 0} />
      )}
      <JournalEntry {...item} />
    </>
  );
  return (
    <FlashList
      testID="journal"
      data={days}
      keyExtractor={({ id }) => id}
      renderItem={renderDay}
      ListHeaderComponent={header}
      ListEmptyComponent={
        days && <EmptyState icon="today" title={t('daily.empty')} advice={t('daily.emptyAdvice')} />
      }
      maintainVisibleContentPosition={NO_ANCHOR}
      contentContainerStyle={styles.days}
    />
  );
}

const styles = StyleSheet.create({ days: { paddingTop: space.sm, paddingBottom: space.xxl } });
