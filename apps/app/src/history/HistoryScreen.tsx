import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useServerData } from '../account/use-server-data';
import { useAttempt } from '../actions/use-attempt';
import { useCore, useLive } from '../core/hooks';
import { useMenu } from '../dialogs/menu';
import { DiffView } from '../diff/DiffView';
import { dateAndTime } from '../i18n/dates';
import { BackButton } from '../navigation/BackButton';
import { goBack, type Place } from '../navigation/places';
import { useNoteDetails, useNoteText } from '../note/queries';
import { useNames } from '../people/names';
import { isReadOnly } from '../sharing/is-read-only';
import { useTheme } from '../theme/theme';
import { Bar } from '../ui/Bar';
import { Button } from '../ui/Button';
import { Buttons } from '../ui/Buttons';
import { EmptyState } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { Pane } from '../ui/Pane';
import { useToast } from '../ui/toast';
import { FetchState } from './FetchState';
import { landmarksAmong } from './landmarks';
import { describeAuthor, Provenance } from './Provenance';

export function HistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const { history } = useCore();
  const { attempt } = useAttempt({ endsScreen: true });
  const menu = useMenu();
  const toast = useToast();
  const place = useLocalSearchParams<Place>();
  const noteId = place.id ?? '';
  const { colors } = useTheme();
  const names = useNames();
  const fetching = useServerData(`history ${noteId}`, () => history.fetch(noteId).then(() => true));
  const versions = useLive({
    key: ['history', noteId],
    topics: ['note', 'history'],
    read: () => history.list(noteId),
  });
  const [chosenId, choose] = useState<number>();
  const index = Math.max(0, versions?.findIndex(({ id }) => id === chosenId) ?? 0);
  const [newer, version, older] = [-1, 0, 1].map((step) => versions?.[index + step]);
  const past = useLive(
    { key: ['version', version?.id], topics: ['note'], read: () => history.read(version?.id ?? 0) },
    { keepPrevious: true },
  );
  const current = useNoteText(noteId);
  const note = useNoteDetails(noteId);

  const restore = async (id: number) => {
    await history.restore(id);
    toast({ message: t('history.restored') });
    goBack(place);
  };
  const everyVersion = landmarksAmong(versions ?? []).map((it) => ({
    label: dateAndTime(it.editedAt),
    detail: describeAuthor(t, it, names),
    isChecked: it.id === version?.id,
    run: () => choose(it.id),
  }));

  return (
    <Pane>
      <Bar title={t('history.title')} leading={<BackButton place={place} />}>
        {fetching.isPending && (
          <ActivityIndicator aria-label={t('history.fetching')} color={colors.muted} />
        )}
        {version && (
          <>
            <IconButton
              icon="previous"
              label={t('history.older')}
              disabled={!older}
              onPress={() => choose(older?.id)}
            />
            <IconButton
              icon="next"
              label={t('history.newer')}
              disabled={!newer}
              onPress={() => choose(newer?.id)}
            />
            <IconButton
              icon="history"
              label={t('history.all')}
              onPress={(event) => menu(t('history.all'), everyVersion, event)}
            />
          </>
        )}
      </Bar>
      <FetchState query={fetching} lacksRoom={!!versions?.some(({ hasNoRoom }) => hasNoRoom)} />
      {versions?.length === 0 && fetching.isSuccess && (
        <EmptyState icon="history" title={t('history.none')} advice={t('history.noneAdvice')} />
      )}
      {version && past && current && (
        <>
          <Provenance version={version} author={describeAuthor(t, version, names)} />
          <DiffView
            before={{ ...past, label: dateAndTime(version.editedAt) }}
            after={{ ...current, label: t('history.now') }}
          />
          {note && !isReadOnly(note) && (
            <Buttons isFooter>
              <Button
                kind="primary"
                label={t('history.restore')}
                onPress={() => attempt(() => restore(version.id))}
              />
            </Buttons>
          )}
        </>
      )}
    </Pane>
  );
}
