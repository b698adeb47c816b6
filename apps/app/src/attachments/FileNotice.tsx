import { hasCode, type NoteDetails } from '@shn/core';
import { useSyncExternalStore, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAttempt } from '../actions/use-attempt';
import { useCore, useLive } from '../core/hooks';
import { space } from '../theme/tokens';
import { Banner } from '../ui/Banner';
import type { Copying } from './use-attach';

/** Anything smaller is over before a bar could be read. */
const WORTH_A_BAR_BYTES = 2 * 1024 * 1024;

interface Props {
  note: NoteDetails;
  copying: Copying | null;
}

/** Under a note's text: whichever of its files is on the move, or stuck. */
export function FileNotice(props: Props): ReactNode {
  const notice = useNotice(props);
  return (
    notice && (
      <View style={styles.notice}>
        <Banner icon="attachment" {...notice} />
      </View>
    )
  );
}

function useNotice({ note, copying }: Props): Omit<ComponentProps<typeof Banner>, 'icon'> | null {
  const { t } = useTranslation();
  const { attachments } = useCore();
  const { attempt } = useAttempt();
  const { moved, error } = useSyncExternalStore(attachments.subscribe, attachments.getActivity);
  const ids = note.files.map(({ id }) => id);
  const files =
    useLive({
      key: ['files', ids],
      topics: ['files', 'account'],
      read: () => attachments.describe(ids),
    }) ?? [];

  if (copying) {
    const actions = [{ label: t('common.cancel'), onPress: copying.cancel }];
    return {
      message: t('attachments.adding', { name: copying.name }),
      progress: copying.progress,
      actions,
    };
  }
  for (const { id, filename: name, size, state } of files) {
    const bytes = moved[id];
    if (bytes !== undefined && size >= WORTH_A_BAR_BYTES) {
      return {
        message: t(state === 'to-upload' ? 'attachments.uploading' : 'attachments.downloading', {
          name,
        }),
        progress: bytes / size,
      };
    }
    if (state === 'too-large' || state === 'damaged' || state === 'missing') {
      const actions = [
        { label: t('common.tryAgain'), onPress: () => attempt(() => attachments.retry(id), id) },
      ];
      return {
        isError: true,
        message: t(`attachments.${state === 'too-large' ? 'tooLarge' : state}`, { name }),
        actions,
      };
    }
    if (state === 'to-upload' && error) {
      const isFull = hasCode(error, 'quota-exceeded');
      return { message: t(isFull ? 'attachments.noRoom' : 'attachments.paused', { name }) };
    }
  }
  return null;
}

const styles = StyleSheet.create({ notice: { padding: space.sm } });
