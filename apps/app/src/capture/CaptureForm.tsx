import { LIMITS } from '@shn/protocol';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAttempt } from '../actions/use-attempt';
import { useForm } from '../actions/use-form';
import { useAttach } from '../attachments/use-attach';
import { useCore } from '../core/hooks';
import { describeError } from '../i18n/describe-error';
import { fileSize } from '../i18n/numbers';
import { goBack } from '../navigation/places';
import { shareInbox } from '../platform/share-inbox';
import type { Received } from '../platform/types';
import { size } from '../theme/tokens';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Buttons } from '../ui/Buttons';
import { Column } from '../ui/Column';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { suggestTitle } from './suggest-title';

export function CaptureForm({ received }: { received: Received }): ReactNode {
  const { t } = useTranslation();
  const { notes } = useCore();
  const { attempt } = useAttempt();
  const { store, copying } = useAttach();
  const body = received.texts.join('\n\n');
  const form = useForm({
    initial: { title: suggestTitle(received) },
    async submit({ title }) {
      const id = await notes.create({ title, body });
      for (const file of received.files) {
        const stored = await store(file);
        if (stored) await notes.linkFile(id, stored.id);
      }
      await shareInbox.clear();
      router.replace({ pathname: '/note', params: { id } });
    },
    explain: (error) => ({ form: describeError(t, error) }),
  });

  return (
    <Column width={size.settings}>
      <TextField label={t('note.title')} maxLength={LIMITS.titleLength} {...form.field('title')} />
      {!!body && (
        <Text color="muted" numberOfLines={8}>
          {body}
        </Text>
      )}
      {received.files.map(({ filename, size: bytes }, index) => (
        <Banner
          key={index}
          icon="attachment"
          message={`${filename} · ${fileSize(bytes)}`}
          progress={copying?.name === filename ? copying.progress : undefined}
        />
      ))}
      {!!form.error && <Banner isError message={form.error} />}
      <Buttons>
        <Button
          kind="primary"
          label={t('capture.save')}
          isBusy={form.isBusy}
          onPress={form.submit}
        />
        <Button
          label={t('common.cancel')}
          disabled={form.isBusy}
          onPress={() => attempt(() => shareInbox.clear().then(() => goBack()))}
        />
      </Buttons>
    </Column>
  );
}
