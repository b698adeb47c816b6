import type { Resolution } from '@shn/core';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAttempt } from '../actions/use-attempt';
import { useCore, useLive } from '../core/hooks';
import { DiffView } from '../diff/DiffView';
import { BackButton } from '../navigation/BackButton';
import { listOf, showList, type Place } from '../navigation/places';
import { space } from '../theme/tokens';
import { Banner } from '../ui/Banner';
import { Bar } from '../ui/Bar';
import { Button } from '../ui/Button';
import { Buttons } from '../ui/Buttons';
import { EmptyState } from '../ui/EmptyState';
import { Pane } from '../ui/Pane';
import { useToast } from '../ui/toast';
import { TitleChoice } from './TitleChoice';

/** A conflict copy beside its note, and the ways to make one note of them. */
export function ConflictScreen(): ReactNode {
  const { t } = useTranslation();
  const { conflicts } = useCore();
  const { attempt } = useAttempt({ endsScreen: true });
  const toast = useToast();
  const place = useLocalSearchParams<Place>();
  const copyId = place.id ?? '';
  const conflict = useLive({
    key: ['conflict', copyId],
    topics: ['note'],
    read: () => conflicts.describe(copyId),
  });
  const [isMerging, setMerging] = useState(false);
  const [titleOf, setTitleOf] = useState<Resolution>('merged');

  const keep = (text: Resolution, title?: Resolution) => () =>
    attempt(async () => {
      await conflicts.resolve(copyId, text, title);
      toast({ message: t('conflict.resolved') });
      // The screen below may be the copy, which has just gone.
      showList(place);
      router.push({ pathname: '/note', params: { ...listOf(place), id: conflict?.noteId } });
    });

  return (
    <Pane>
      <Bar title={t('conflict.title')} leading={<BackButton place={place} />} />
      {conflict === null && (
        <EmptyState icon="conflict" title={t('conflict.none')} advice={t('conflict.noneAdvice')} />
      )}
      {conflict && (
        <>
          {isMerging && conflict.merged.overlaps && (
            <View style={styles.notice}>
              <Banner message={t('conflict.overlaps')} />
            </View>
          )}
          {isMerging && conflict.note.title !== conflict.copy.title && (
            <TitleChoice conflict={conflict} chosen={titleOf} onChoose={setTitleOf} />
          )}
          <DiffView
            before={{ ...conflict.note, label: t('conflict.sides.note') }}
            after={
              isMerging
                ? {
                    ...conflict.merged,
                    title: conflict[titleOf].title,
                    label: t('conflict.sides.merged'),
                  }
                : { ...conflict.copy, label: t('conflict.sides.copy') }
            }
          />
          {isMerging ? (
            <Buttons isFooter>
              <Button label={t('common.cancel')} onPress={() => setMerging(false)} />
              <Button
                kind="primary"
                label={t('conflict.keep.merged')}
                onPress={keep('merged', titleOf)}
              />
            </Buttons>
          ) : (
            <Buttons isFooter>
              <Button label={t('conflict.keep.note')} onPress={keep('note')} />
              <Button label={t('conflict.keep.copy')} onPress={keep('copy')} />
              <Button kind="primary" label={t('conflict.merge')} onPress={() => setMerging(true)} />
            </Buttons>
          )}
        </>
      )}
    </Pane>
  );
}

const styles = StyleSheet.create({ notice: { paddingHorizontal: space.lg } });
